import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { MILLISECONDS_PER_MINUTE, toLocalDate } from '@/domain/dates/instant';
import { listCompletedDurations } from '@/domain/pregnancy/kickSession';
import type { KickSession } from '@/domain/pregnancy/pregnancy';
import { getMedian } from '@/domain/statistics/descriptiveStatistics';
import { formatDuration } from '@/i18n/formatDuration';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useTimeZone } from '@/services/TodayProvider';
import { Card } from '@/ui/Card';
import { Chart } from '@/ui/charts/Chart';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeContext';

const MINIMUM_SESSION_COUNT = 2;
const MAXIMUM_SESSION_COUNT = 10;

type KickDurationCardProps = { sessions: readonly KickSession[]; isAdviceShown: boolean };

/** A chart of the latest sessions that reached 10 kicks. Renders nothing below two of them. */
export function KickDurationCard({ sessions, isAdviceShown }: KickDurationCardProps): ReactElement | null {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const { formatDate } = useFormats();
  const timeZone = useTimeZone();
  const results = listCompletedDurations(sessions).slice(-MAXIMUM_SESSION_COUNT);
  if (results.length < MINIMUM_SESSION_COUNT) {
    return null;
  }
  const durations = results.map((result) => result.durationMilliseconds);
  const usualDuration = formatDuration(i18n, getMedian(durations));
  const title = t`Minutes to 10 kicks`;
  return (
    <Card title={title} accessory={t`Usually ${usualDuration}`}>
      <Chart
        label={joinLabels(title, ...durations.map((duration) => formatDuration(i18n, duration)))}
        height={150}
        option={{
          grid: { left: 8, right: 8, top: 22, bottom: 24 },
          xAxis: {
            type: 'category',
            data: results.map(({ startedAt }) => formatDate(toLocalDate(startedAt, timeZone), 'short')),
          },
          yAxis: { type: 'value', show: false, max: 'dataMax' },
          series: {
            type: 'bar',
            barMaxWidth: 18,
            itemStyle: { color: colors.fertile, borderRadius: 9 },
            label: { show: true, position: 'top', color: colors.text },
            data: durations.map((duration) => Math.round(duration / MILLISECONDS_PER_MINUTE)),
          },
        }}
      />
      {isAdviceShown && (
        <Text
          variant="caption"
          color="textMuted"
        >{t`Less movement than usual? Call your maternity unit now, whatever the count.`}</Text>
      )}
    </Card>
  );
}
