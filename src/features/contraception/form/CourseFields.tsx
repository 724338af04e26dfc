import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { isDeviceMethod, isHormonalMethod } from '@/domain/contraception/contraception';
import { SUGGESTED_LIFETIME_YEARS } from '@/domain/contraception/courseDraft';
import { INJECTION_INTERVAL_DAY_LIMITS } from '@/domain/contraception/courseLimits';
import { getInjectionIntervalDays } from '@/domain/contraception/doseSchedule';
import { DAYS_PER_WEEK } from '@/domain/dates/localDate';
import { METHOD_LABELS } from '@/i18n/contraceptionLabels';
import { Card } from '@/ui/Card';
import { Stepper } from '@/ui/forms/Stepper';
import { Column, Row } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import type { CourseFieldsProps } from './CourseFieldsProps';
import { DateFields } from './DateFields';
import { DeviceFields } from './DeviceFields';
import { PillFields } from './PillFields';
import { ReminderFields } from './ReminderFields';
import { getInjectionIntervalMessage } from '../courseLabels';
import { MethodIllustration } from '../pictures/MethodIllustration';

/** The schedule editor of every method, for its own screen and for onboarding. */
export function CourseFields({ draft, errors, onChange }: CourseFieldsProps): ReactElement {
  const { t, i18n } = useLingui();
  const { method } = draft;
  const isOngoing = draft.endDate === undefined;
  return (
    <>
      <Card tone="accent">
        <Row>
          <MethodIllustration method={method} size={64} />
          <Column gap={2} isFlexible>
            <Text variant="heading" role="heading">
              {i18n._(METHOD_LABELS[method])}
            </Text>
            <Text variant="caption" color="textMuted">
              {isHormonalMethod(method)
                ? t`Cycles on hormones stay out of your statistics.`
                : t`It has no hormones, so your predictions stay as they are.`}
            </Text>
          </Column>
        </Row>
      </Card>
      {draft.pill && <PillFields pill={draft.pill} onChange={(pill) => onChange({ ...draft, pill })} />}
      <DateFields draft={draft} errors={errors} onChange={onChange} />
      {isOngoing && method === 'injection' && (
        <Stepper
          {...INJECTION_INTERVAL_DAY_LIMITS}
          step={DAYS_PER_WEEK}
          label={t`Schedule`}
          description={t`Counted from the last injection. Use the interval your clinic gave you.`}
          value={getInjectionIntervalDays(draft)}
          valueText={i18n._(getInjectionIntervalMessage(draft))}
          onChange={(injectionIntervalDays) => onChange({ ...draft, injectionIntervalDays })}
        />
      )}
      {isOngoing && isDeviceMethod(method) && (
        <DeviceFields
          draft={draft}
          errors={errors}
          onChange={onChange}
          suggestedYearCounts={SUGGESTED_LIFETIME_YEARS[method]}
        />
      )}
      {isOngoing && (
        <Section title={t`Reminder`}>
          <ReminderFields draft={draft} onChange={onChange} />
        </Section>
      )}
    </>
  );
}
