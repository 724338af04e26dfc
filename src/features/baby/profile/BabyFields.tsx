import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { type Baby, MAXIMUM_BABY_NAME_LENGTH } from '@/domain/baby/baby';
import type { LocalDate } from '@/domain/dates/localDate';
import { SexChips } from '@/features/baby/optionChips';
import { useToday } from '@/services/TodayProvider';
import { FieldError } from '@/ui/forms/FieldError';
import { LabeledControl } from '@/ui/forms/LabeledControl';
import { DateField } from '@/ui/forms/PickerFields';
import { TextField } from '@/ui/forms/TextField';
import { Column } from '@/ui/layout';

export type BabyDraft = Omit<Baby, 'birthDate'>;

export function BabyFields({ baby, onChange }: { baby: BabyDraft; onChange: (baby: BabyDraft) => void }): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <TextField
        label={t`Name (optional)`}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAXIMUM_BABY_NAME_LENGTH}
        value={baby.name}
        onChangeText={(name) => onChange({ ...baby, name })}
      />
      <LabeledControl label={t`Sex, for growth curves (optional)`}>
        <SexChips value={baby.sex} onChange={(sex) => onChange({ ...baby, sex })} />
      </LabeledControl>
    </>
  );
}

type BirthDateFieldProps = { value: LocalDate | undefined; isSubmitted: boolean; onChange: (date: LocalDate) => void };

export function BirthDateField({ value, isSubmitted, onChange }: BirthDateFieldProps): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  return (
    <Column gap={6}>
      <DateField label={t`Date of birth`} value={value} maximumDate={today} onChange={onChange} />
      {isSubmitted && value === undefined && <FieldError message={t`Choose the date of birth.`} />}
    </Column>
  );
}
