import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { DAYS_PER_WEEK } from '@/domain/dates/localDate';
import { DATING_METHODS, EMBRYO_AGES_DAYS } from '@/domain/pregnancy/dating';
import { getDueGestationalDay } from '@/domain/pregnancy/gestation';
import { BABY_COUNTS } from '@/domain/pregnancy/pregnancy';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/forms/Chip';
import { FieldError } from '@/ui/forms/FieldError';
import { LabeledControl } from '@/ui/forms/LabeledControl';
import { DateField } from '@/ui/forms/PickerFields';
import { SegmentedControl } from '@/ui/forms/SegmentedControl';
import { PageTitle } from '@/ui/screen/PageTitle';

import { DATING_ERROR_MESSAGES, DATING_METHOD_TEXTS } from './datingMethods';
import { DueDatePreview } from './DueDatePreview';
import { ScanAgeFields } from './ScanAgeFields';
import type { PregnancyForm } from './usePregnancyForm';

export function PregnancyFields({ form }: { form: PregnancyForm }): ReactElement {
  const { t, i18n } = useLingui();
  const { language } = useFormats();
  const today = useToday();
  const { draft, dating, error, updateDraft } = form;
  const [isTermChoiceShown] = useState(language === 'fr' || draft.isDueAt41Weeks);
  return (
    <>
      <PageTitle
        title={form.isEditing ? t`Correct the dates` : t`How far along are you?`}
        description={t`If your care team gave you a due date, use that one. You can change it at any time.`}
      />
      <LabeledControl label={t`Count from`}>
        <ChipGroup
          label={t`Count from`}
          options={DATING_METHODS.map((value) => ({
            value,
            label: i18n._(DATING_METHOD_TEXTS[value].name),
            icon: DATING_METHOD_TEXTS[value].icon,
          }))}
          value={draft.method}
          onChange={(method) => method && form.selectMethod(method)}
        />
      </LabeledControl>
      <DateField
        label={i18n._(DATING_METHOD_TEXTS[draft.method].dateLabel)}
        value={draft.knownDate}
        maximumDate={draft.method === 'dueDate' ? undefined : today}
        onChange={(knownDate) => updateDraft({ knownDate })}
      />
      {error && <FieldError message={i18n._(DATING_ERROR_MESSAGES[error])} />}
      {draft.method === 'scan' && (
        <ScanAgeFields scanAgeDays={draft.scanAgeDays} onChange={(scanAgeDays) => updateDraft({ scanAgeDays })} />
      )}
      {draft.method === 'embryoTransfer' && (
        <NumberChoice
          label={t`Embryo’s age in days`}
          values={EMBRYO_AGES_DAYS}
          value={draft.embryoAgeDays}
          onChange={(embryoAgeDays) => updateDraft({ embryoAgeDays })}
        />
      )}
      {isTermChoiceShown && (
        <NumberChoice
          label={t`At how many weeks is your due date set?`}
          description={t`France uses 41 weeks. Most other countries use 40.`}
          values={[40, 41]}
          value={getDueGestationalDay(draft) / DAYS_PER_WEEK}
          onChange={(weekCount) => updateDraft({ isDueAt41Weeks: weekCount === 41 })}
        />
      )}
      {dating && <DueDatePreview dating={dating} />}
      <NumberChoice
        label={t`Number of babies`}
        values={BABY_COUNTS}
        value={draft.babyCount}
        onChange={(babyCount) => updateDraft({ babyCount })}
      />
    </>
  );
}

type NumberChoiceProps = {
  label: string;
  description?: string;
  values: number[];
  value: number;
  onChange: (value: number) => void;
};

function NumberChoice({ description, values, ...control }: NumberChoiceProps): ReactElement {
  return (
    <Card title={control.label} subtitle={description}>
      <SegmentedControl
        {...control}
        options={values.map((value) => ({
          value,
          label: String(value),
          spokenLabel: joinLabels(control.label, String(value)),
        }))}
      />
    </Card>
  );
}
