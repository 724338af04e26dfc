import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { MILK_TYPES, type MilkType, type Sex, SEXES } from '@/domain/baby/baby';
import { MILK_TYPE_LABELS, SEX_LABELS } from '@/i18n/babyLabels';
import { ChipGroup } from '@/ui/forms/Chip';

type ChipsProps<Value> = { value: Value | undefined; onChange: (value: Value | undefined) => unknown };

export function MilkTypeChips(props: ChipsProps<MilkType>): ReactElement {
  const { t, i18n } = useLingui();
  const options = MILK_TYPES.map((value) => ({ value, label: i18n._(MILK_TYPE_LABELS[value]) }));
  return <ChipGroup label={t`Milk`} options={options} {...props} />;
}

export function SexChips(props: ChipsProps<Sex>): ReactElement {
  const { t, i18n } = useLingui();
  const options = SEXES.map((value) => ({ value, label: i18n._(SEX_LABELS[value]) }));
  return <ChipGroup label={t`Sex, for growth curves (optional)`} options={options} {...props} />;
}
