import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { type ReactElement, useState } from 'react';

import { MAXIMUM_ENERGY, MAXIMUM_PAIN } from '@/domain/dayLog/dayLog';
import { summarizeByCycleDay } from '@/domain/insights/summarizeByCycleDay';
import { LevelCard } from '@/features/insights/LevelCard';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { FrequencyCard } from './FrequencyCard';
import { useInsightCycles } from './insightHooks';

const TOPICS = ['symptoms', 'mood', 'pain', 'energy'] as const;

export function CycleDaySection(): ReactElement {
  const { t } = useLingui();
  const { usualPeriodLengthDays } = useCycleAnalysis();
  const cycles = useInsightCycles();
  const [topic, setTopic] = useState<(typeof TOPICS)[number]>('symptoms');
  const cycleCount = cycles.length;
  if (cycleCount === 0) {
    return (
      <ListRow
        icon={ChartNoAxesColumn}
        title={t`By cycle day`}
        subtitle={t`Appears after one complete cycle with symptoms, mood, pain or energy logged.`}
      />
    );
  }
  const { dayCount, symptomRows, moodRows, meanPain, meanEnergy } = summarizeByCycleDay(cycles);
  const titles = { symptoms: t`Symptoms`, mood: t`Mood`, pain: t`Pain`, energy: t`Energy` };
  const title = titles[topic];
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
      <SegmentedControl
        label={t`By cycle day`}
        options={TOPICS.map((value) => ({ value, label: titles[value] }))}
        value={topic}
        onChange={setTopic}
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
