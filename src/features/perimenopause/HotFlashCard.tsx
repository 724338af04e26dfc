import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { buildSymptomTrends } from '@/domain/perimenopause/buildSymptomTrends';
import { findHotFlashTrend } from '@/domain/perimenopause/findHotFlashTrend';
import { useToday } from '@/services/TodayProvider';
import { useRecord, useRecords } from '@/storage/readHooks';
import { useUpdateDayLogs } from '@/storage/useUpdateDayLogs';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Tag } from '@/ui/Tag';

import { HotFlashChart } from './HotFlashChart';

const TREND_TAGS = {
  decreasing: { label: msg`Fewer lately`, icon: TrendingDown, tone: 'fertile' },
  stable: { label: msg`About the same`, icon: Equal, tone: 'neutral' },
  increasing: { label: msg`More lately`, icon: TrendingUp, tone: 'warning' },
} as const;

export function HotFlashCard(): ReactElement {
  const { t, i18n } = useLingui();
  const today = useToday();
  const dayLogs = useRecords('dayLogs');
  const hotFlashCount = useRecord('dayLogs', today)?.hotFlashCount;
  const updateDayLogs = useUpdateDayLogs();
  const trends = buildSymptomTrends(dayLogs, 'fourWeeks', today);
  const trend = findHotFlashTrend(dayLogs, today);
  const hasCounts = trends.meanHotFlashCount !== null;

  function logZeroCount(): Promise<boolean> {
    return updateDayLogs([today], (dayLog) => ({ ...dayLog, hotFlashCount: 0 }), { undoMessage: t`Log saved` });
  }

  return (
    <Card
      title={
        hotFlashCount === undefined
          ? t`Hot flashes`
          : t({ message: plural(hotFlashCount, { one: '# hot flash today', other: '# hot flashes today' }) })
      }
      subtitle={hasCounts ? t`Last 4 weeks` : t`Tap the button above for each one, and your pattern appears here.`}
      accessory={trend && <Tag {...TREND_TAGS[trend]} label={i18n._(TREND_TAGS[trend].label)} />}
      gap={8}
    >
      {hasCounts && <HotFlashChart trends={trends} />}
      {hotFlashCount === undefined && (
        <Button label={t`No hot flashes today`} variant="soft" tone="neutral" size="small" onPress={logZeroCount} />
      )}
    </Card>
  );
}
