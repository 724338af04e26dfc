import { useLingui } from '@lingui/react/macro';
import Droplets from 'lucide-react-native/icons/droplets';
import Heart from 'lucide-react-native/icons/heart';
import TestTube from 'lucide-react-native/icons/test-tube-diagonal';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';

import { MUCUS_TYPES, type MucusType, TEST_RESULTS, type TestResult } from '@/domain/dayLog/dayLog';
import { MUCUS_LABELS, TEST_RESULT_LABELS } from '@/i18n/dayLogLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { type DraftFieldsProps, TemperatureFields } from '@/ui/dayLog/TemperatureFields';
import { ChipGroup } from '@/ui/forms/Chip';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { TileGroup, type TileOption } from '@/ui/forms/TileGroup';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { TopicCard } from '@/ui/TopicCard';

import { MucusGlyph } from './glyphs';

export function TemperatureSection(props: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  return (
    <TopicCard icon={Thermometer} title={t`Temperature`}>
      <TemperatureFields {...props} />
    </TopicCard>
  );
}

export function MucusSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t, i18n } = useLingui();
  const options = MUCUS_TYPES.map((mucus): TileOption<MucusType> => ({
    value: mucus,
    label: i18n._(MUCUS_LABELS[mucus]),
    renderGlyph: (color) => <MucusGlyph mucus={mucus} color={color} />,
  }));
  return (
    <TopicCard icon={Droplets} tone="fertile" title={t`Cervical mucus`}>
      <TileGroup
        label={t`Cervical mucus`}
        tone="fertile"
        options={options}
        value={draft.mucus}
        onChange={(mucus) => onChange({ mucus })}
      />
    </TopicCard>
  );
}

type TestResultRowProps = {
  title: string;
  value: TestResult | undefined;
  onChange: (result: TestResult | undefined) => void;
};

function TestResultRow({ title, value, onChange }: TestResultRowProps): ReactElement {
  const { i18n } = useLingui();
  const options = TEST_RESULTS.map((result) => {
    const label = i18n._(TEST_RESULT_LABELS[result]);
    return { value: result, label, spokenLabel: joinLabels(title, label) };
  });
  return (
    <Row isWrapping justify="space-between" gap={6}>
      <Text variant="bodyStrong" aria-hidden>
        {title}
      </Text>
      <ChipGroup label={title} options={options} value={value} onChange={onChange} />
    </Row>
  );
}

export function TestsSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  return (
    <TopicCard icon={TestTube} tone="fertile" title={t`Tests`}>
      <TestResultRow
        title={t`Pregnancy test`}
        value={draft.pregnancyTest}
        onChange={(pregnancyTest) => onChange({ pregnancyTest })}
      />
      <TestResultRow
        title={t`Ovulation test`}
        value={draft.ovulationTest}
        onChange={(ovulationTest) => onChange({ ovulationTest })}
      />
    </TopicCard>
  );
}

export function IntercourseSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  return (
    <SwitchRow
      icon={Heart}
      tone="period"
      title={t`Intercourse`}
      isOn={draft.hadIntercourse === true}
      onChange={(isOn) => onChange({ hadIntercourse: isOn ? true : undefined })}
    />
  );
}
