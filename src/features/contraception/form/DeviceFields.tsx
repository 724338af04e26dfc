import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { findLifetimeYears, getReplacementDate } from '@/domain/contraception/courseDraft';
import { ChipGroup } from '@/ui/forms/Chip';
import { DateField } from '@/ui/forms/PickerFields';
import { InlineAction } from '@/ui/InlineAction';
import { Section } from '@/ui/Section';

import type { CourseFieldsProps } from './CourseFieldsProps';
import { getYearCountMessage } from '../courseLabels';

type DeviceFieldsProps = CourseFieldsProps & { suggestedYearCounts: readonly number[] };

export function DeviceFields({ draft, errors, onChange, suggestedYearCounts }: DeviceFieldsProps): ReactElement {
  const { t, i18n } = useLingui();

  function selectLifetime(yearCount: number | undefined): void {
    onChange({ ...draft, replacementDate: yearCount ? getReplacementDate(draft.startDate, yearCount) : undefined });
  }

  return (
    <>
      <Section
        title={t`Replacement`}
        subtitle={t`It depends on the product and the country. Check the card from your clinic.`}
      >
        <ChipGroup
          label={t`Replacement`}
          options={suggestedYearCounts.map((value) => ({ value, label: i18n._(getYearCountMessage(value)) }))}
          value={findLifetimeYears(draft)}
          onChange={selectLifetime}
        />
        <DateField
          label={t`Replace by`}
          value={draft.replacementDate}
          error={errors.replacementDate}
          onChange={(replacementDate) => onChange({ ...draft, replacementDate })}
        />
      </Section>
      <Section
        title={t({ message: 'Checkup', context: 'IUD or implant' })}
        accessory={
          draft.checkDate && (
            <InlineAction
              label={t`Remove`}
              spokenLabel={t`Remove the checkup date`}
              onPress={() => onChange({ ...draft, checkDate: undefined })}
            />
          )
        }
      >
        <DateField
          label={t`Next checkup`}
          value={draft.checkDate}
          error={errors.checkDate}
          onChange={(checkDate) => onChange({ ...draft, checkDate })}
        />
      </Section>
    </>
  );
}
