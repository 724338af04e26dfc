import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { listPeriodGaps, LONG_GAP_DAYS } from '@/domain/perimenopause/listPeriodGaps';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { DayCountBar } from './DayCountBar';

export function PeriodGapsCard(): ReactElement | null {
  const { t } = useLingui();
  const { formatDate } = useFormats();
  const gaps = listPeriodGaps(useCycleAnalysis().cycles, useToday());
  if (gaps.length === 0) {
    return null;
  }
  const longestDayCount = Math.max(...gaps.map(({ dayCount }) => dayCount));
  return (
    <Card title={t`Gaps between periods`} subtitle={t`From the start of one to the start of the next`}>
      {gaps.map(({ startDate, dayCount, isOngoing }) => {
        const date = formatDate(startDate, 'shortWithYear');
        return (
          <DayCountBar
            key={startDate}
            label={isOngoing ? t`${date} until today` : date}
            dayCount={dayCount}
            scaleDayCount={Math.max(LONG_GAP_DAYS, longestDayCount)}
            color={dayCount >= LONG_GAP_DAYS ? 'accent' : 'luteal'}
          />
        );
      })}
      {longestDayCount >= LONG_GAP_DAYS && (
        <Text
          variant="caption"
          color="textMuted"
        >{t`Gaps of 60 days or more are typical of later perimenopause.`}</Text>
      )}
    </Card>
  );
}
