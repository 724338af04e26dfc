import { useLingui } from '@lingui/react/macro';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { MUCUS_TYPES, TEST_RESULTS, type TestResult } from '@/domain/dayLog/dayLog';
import { MUCUS_LABELS, TEST_RESULT_LABELS } from '@/i18n/dayLogLabels';
import { ChipGroup } from '@/ui/Chip';
import { type DraftFieldsProps, TemperatureFields } from '@/ui/dayLog/TemperatureFields';
import { Column } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { joinLabels } from '@/ui/Touchable';

export function TemperatureSection(props: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  return (
    <Section title={t`Temperature`}>
      <TemperatureFields {...props} />
    </Section>
  );
}

export function MucusSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t, i18n } = useLingui();
  const options = MUCUS_TYPES.map((value) => ({ value, label: i18n._(MUCUS_LABELS[value]) }));
  return (
    <Section title={t`Cervical mucus`}>
      <ChipGroup
        label={t`Cervical mucus`}
        options={options}
        value={draft.mucus}
        onChange={(mucus) => onChange({ mucus })}
      />
    </Section>
  );
}

type TestSectionProps = {
  title: string;
  value: TestResult | undefined;
  onChange: (result: TestResult | undefined) => void;
};

function TestSection({ title, value, onChange }: TestSectionProps): ReactElement {
  const { i18n } = useLingui();
  const options = TEST_RESULTS.map((result) => {
    const label = i18n._(TEST_RESULT_LABELS[result]);
    return { value: result, label, spokenLabel: joinLabels(title, label) };
  });
  return (
    <Section title={title}>
      <ChipGroup label={title} options={options} value={value} onChange={onChange} />
    </Section>
  );
}

export function OvulationTestSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  return (
    <TestSection
      title={t`Ovulation test`}
      value={draft.ovulationTest}
      onChange={(ovulationTest) => onChange({ ovulationTest })}
    />
  );
}

export function PregnancyTestSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  return (
    <TestSection
      title={t`Pregnancy test`}
      value={draft.pregnancyTest}
      onChange={(pregnancyTest) => onChange({ pregnancyTest })}
    />
  );
}

export function IntercourseSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  return (
    <Column style={{ marginTop: 8 }}>
      <SwitchRow
        icon={Heart}
        tone="period"
        title={t`Intercourse`}
        isOn={draft.hadIntercourse === true}
        onChange={(isOn) => onChange({ hadIntercourse: isOn ? true : undefined })}
      />
    </Column>
  );
}
