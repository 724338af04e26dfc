import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { buildSymptomTrends, type TrendSpan } from '@/domain/perimenopause/buildSymptomTrends';
import { useToday } from '@/services/TodayProvider';
import { useRecords } from '@/storage/readHooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import type { Option } from '@/ui/forms/option';
import { SegmentedControl } from '@/ui/forms/SegmentedControl';

import { PeriodGapsCard } from './PeriodGapsCard';
import { HotFlashTrendCard, MoodTrendCard, SleepTrendCard, SymptomFrequencyCard } from './trendCards';

export function PerimenopauseInsights(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  const [span, setSpan] = useState<TrendSpan>('fourWeeks');
  const trends = buildSymptomTrends(useRecords('dayLogs'), span, today);
  const isEmpty = (trends.meanHotFlashCount ?? trends.meanSleepQuality ?? trends.pleasantMoodFraction) === null;
  const options: Option<TrendSpan>[] = [
    { value: 'fourWeeks', label: t`4 weeks` },
    { value: 'twelveMonths', label: t`12 months` },
  ];
  return (
    <>
      <SegmentedControl label={t`Time span`} options={options} value={span} onChange={setSpan} />
      {isEmpty ? (
        <EmptyState
          icon={Flame}
          tone="period"
          title={t`Nothing logged yet`}
          message={t`Log hot flashes, sleep or mood for a few days to see how they change.`}
        >
          <Button
            label={t`Log today`}
            icon={Plus}
            variant="soft"
            onPress={() => navigation.navigate('DayLog', { date: today })}
          />
        </EmptyState>
      ) : (
        <>
          <HotFlashTrendCard trends={trends} />
          <SleepTrendCard trends={trends} />
          <MoodTrendCard trends={trends} />
        </>
      )}
      <SymptomFrequencyCard trends={trends} />
      <PeriodGapsCard />
    </>
  );
}
