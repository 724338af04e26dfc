import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Activity from 'lucide-react-native/icons/activity';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import Sun from 'lucide-react-native/icons/sun';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useState } from 'react';

import { MAXIMUM_ENERGY, MAXIMUM_PAIN } from '@/domain/dayLog/dayLog';
import { summarizeByCycleDay } from '@/domain/insights/summarizeByCycleDay';
import { LevelCard } from '@/features/insights/LevelCard';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { TileGroup, type TileOption } from '@/ui/forms/TileGroup';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

import { FrequencyCard } from './FrequencyCard';
import { useInsightCycles } from './insightHooks';

const TOPIC_ICONS = { symptoms: Activity, mood: Smile, pain: Zap, energy: Sun };

type Topic = keyof typeof TOPIC_ICONS;

export function CycleDaySection(): ReactElement {
  const { t } = useLingui();
  const { usualPeriodLengthDays } = useCycleAnalysis();
  const cycles = useInsightCycles();
  const [topic, setTopic] = useState<Topic>('symptoms');
  const cycleCount = cycles.length;
  if (cycleCount === 0) {
    return (
      <ListRow
        icon={ChartNoAxesColumn}
        title={t`By cycle day`}
        subtitle={t`Appears after one completed cycle with symptoms, mood, pain or energy logged.`}
      />
    );
  }
  const { dayCount, symptomRows, moodRows, meanPain, meanEnergy } = summarizeByCycleDay(cycles);
  const titles = { symptoms: t`Symptoms`, mood: t`Mood`, pain: t`Pain`, energy: t`Energy` };
  const title = titles[topic];
  const options = (Object.keys(TOPIC_ICONS) as Topic[]).map((value): TileOption<Topic> => ({
    value,
    label: titles[value],
    renderGlyph: (color) => <Icon icon={TOPIC_ICONS[value]} color={color} />,
  }));
  return (
    <Section
      title={t`By cycle day`}
      subtitle={t({
        message: plural(cycleCount, {
          one: 'From # cycle.',
          other: 'The average of # cycles, with the last week of each lined up.',
        }),
      })}
    >
      <TileGroup
        label={t`By cycle day`}
        tone="accent"
        options={options}
        value={topic}
        onChange={(value) => setTopic(value ?? topic)}
      />
      {topic === 'symptoms' && <FrequencyCard title={title} rows={symptomRows} dayCount={dayCount} />}
      {topic === 'mood' && <FrequencyCard title={title} rows={moodRows} dayCount={dayCount} />}
      {topic === 'pain' && (
        <LevelCard title={title} levels={meanPain} maximumLevel={MAXIMUM_PAIN} periodDayCount={usualPeriodLengthDays} />
      )}
      {topic === 'energy' && (
        <LevelCard
          title={title}
          levels={meanEnergy}
          maximumLevel={MAXIMUM_ENERGY}
          periodDayCount={usualPeriodLengthDays}
        />
      )}
    </Section>
  );
}
