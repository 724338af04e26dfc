import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';

import { MAXIMUM_ENERGY, MAXIMUM_PAIN } from '@/domain/dayLog/dayLog';
import { summarizeByCycleDay } from '@/domain/insights/summarizeByCycleDay';
import { LevelCard } from '@/features/insights/LevelCard';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

import { FrequencyCard } from './FrequencyCard';
import { useInsightCycles } from './insightHooks';

export function CycleDaySection(): ReactElement {
  const { t } = useLingui();
  const { usualPeriodLengthDays } = useCycleAnalysis();
  const cycles = useInsightCycles();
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
      <FrequencyCard title={t`Symptoms`} rows={symptomRows} dayCount={dayCount} />
      <FrequencyCard title={t`Mood`} rows={moodRows} dayCount={dayCount} />
      <LevelCard title={t`Pain`} levels={meanPain} maximumLevel={MAXIMUM_PAIN} periodDayCount={usualPeriodLengthDays} />
      <LevelCard
        title={t`Energy`}
        levels={meanEnergy}
        maximumLevel={MAXIMUM_ENERGY}
        periodDayCount={usualPeriodLengthDays}
      />
    </Section>
  );
}
