import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { PillRegimen } from '@/domain/contraception/contraception';
import {
  findRegimenPreset,
  getDefaultRegimen,
  REGIMEN_PRESETS,
  type RegimenPreset,
} from '@/domain/contraception/courseDraft';
import { ACTIVE_DAY_LIMITS, BREAK_DAY_LIMITS } from '@/domain/contraception/courseLimits';
import { getDayCountMessage } from '@/i18n/cycleLabels';
import { ChipGroup } from '@/ui/forms/Chip';
import type { Option } from '@/ui/forms/option';
import { SegmentedControl } from '@/ui/forms/SegmentedControl';
import { Stepper } from '@/ui/forms/Stepper';
import { Section } from '@/ui/Section';

type PillFieldsProps = { pill: PillRegimen; onChange: (pill: PillRegimen) => void };

export function PillFields({ pill, onChange }: PillFieldsProps): ReactElement {
  const { t, i18n } = useLingui();
  const [isCustom, setIsCustom] = useState(findRegimenPreset(pill) === undefined);
  const regimenOptions: Option<RegimenPreset | 'custom'>[] = [
    ...(['21/7', '24/4', '84/7'] as const).map((value) => {
      const { activeDayCount, breakDayCount } = REGIMEN_PRESETS[value];
      return { value, label: value, spokenLabel: t`${activeDayCount} days on, ${breakDayCount} off` };
    }),
    { value: 'continuous', label: t`No break` },
    { value: 'custom', label: t({ message: 'Custom', context: 'pill schedule' }) },
  ];

  function selectType(type: PillRegimen['type']): void {
    if (type !== pill.type) {
      setIsCustom(false);
      onChange(getDefaultRegimen(type));
    }
  }

  function selectRegimen(value: RegimenPreset | 'custom' | undefined): void {
    if (value !== undefined) {
      setIsCustom(value === 'custom');
      onChange(value === 'custom' ? pill : { ...pill, ...REGIMEN_PRESETS[value] });
    }
  }

  return (
    <>
      <Section title={t`Type of pill`}>
        <SegmentedControl
          label={t`Type of pill`}
          options={[
            { value: 'combined', label: t`Combined` },
            { value: 'progestinOnly', label: t`Progestin-only` },
          ]}
          value={pill.type}
          onChange={selectType}
        />
      </Section>
      <Section title={t`Schedule`} subtitle={t`Hormone days, then days with inactive pills or none`}>
        <ChipGroup
          label={t`Schedule`}
          options={regimenOptions}
          value={isCustom ? 'custom' : findRegimenPreset(pill)}
          onChange={selectRegimen}
        />
        {isCustom && (
          <>
            <Stepper
              {...ACTIVE_DAY_LIMITS}
              label={t`Hormone days`}
              value={pill.activeDayCount}
              valueText={i18n._(getDayCountMessage(pill.activeDayCount))}
              onChange={(activeDayCount) => onChange({ ...pill, activeDayCount })}
            />
            <Stepper
              {...BREAK_DAY_LIMITS}
              label={t`Break days`}
              value={pill.breakDayCount}
              valueText={i18n._(getDayCountMessage(pill.breakDayCount))}
              onChange={(breakDayCount) => onChange({ ...pill, breakDayCount })}
            />
          </>
        )}
      </Section>
    </>
  );
}
