import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { addDays, listDates, type LocalDate } from '@/domain/dates/localDate';
import { fromMillicelsius } from '@/domain/units/temperature';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useRecord } from '@/storage/readHooks';
import { Card } from '@/ui/Card';
import { Column, Grid } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { joinLabels } from '@/ui/Touchable';

const RECENT_DAY_COUNT = 5;

function RecentReading({ date }: { date: LocalDate }): ReactElement {
  const { t } = useLingui();
  const { formatDate, formatNumber, formatTemperature, temperatureUnit } = useFormats();
  const millicelsius = useRecord('dayLogs', date)?.temperatureMillicelsius;
  const spokenValue = millicelsius === undefined ? t`No reading` : formatTemperature(millicelsius);
  return (
    <Column accessible aria-label={joinLabels(formatDate(date, 'weekday'), spokenValue)} gap={0} align="center">
      <Text variant="caption" color="textMuted">
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="bodyStrong">
        {millicelsius === undefined ? '–' : formatNumber(fromMillicelsius(millicelsius, temperatureUnit), 2, 2)}
      </Text>
    </Column>
  );
}

export function RecentReadingsCard(): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const dates = listDates({ startDate: addDays(today, -RECENT_DAY_COUNT), endDate: addDays(today, -1) });
  return (
    <Card title={t`Recent mornings`}>
      <Grid minimumItemWidth={46} gap={4}>
        {dates.map((date) => (
          <RecentReading key={date} date={date} />
        ))}
      </Grid>
    </Card>
  );
}
