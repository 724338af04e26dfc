import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { addDays, listDates, type LocalDate } from '@/domain/dates/localDate';
import { fromMillicelsius } from '@/domain/units/temperature';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useRecords } from '@/storage/readHooks';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';

import { TemperatureSparkline } from './TemperatureSparkline';

const PREVIOUS_DAY_COUNT = 4;

type Reading = { date: LocalDate; millicelsius: number | undefined };

function ReadingLabel({ date, millicelsius }: Reading): ReactElement {
  const { t } = useLingui();
  const { formatDate, formatNumber, formatTemperature, temperatureUnit } = useFormats();
  const spokenValue = millicelsius === undefined ? t`No reading` : formatTemperature(millicelsius);
  return (
    <Column
      accessible
      aria-label={joinLabels(formatDate(date, 'weekday'), spokenValue)}
      gap={0}
      align="center"
      isFlexible
    >
      <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {millicelsius === undefined ? '–' : formatNumber(fromMillicelsius(millicelsius, temperatureUnit), 2, 2)}
      </Text>
      <Text variant="footnote" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatDate(date, 'weekdayShort')}
      </Text>
    </Column>
  );
}

/** The stored readings of the previous days, followed by the unsaved `todayMillicelsius`. */
export function RecentReadingsCard({
  todayMillicelsius,
}: {
  todayMillicelsius: number | undefined;
}): ReactElement | null {
  const { t } = useLingui();
  const today = useToday();
  const startDate = addDays(today, -PREVIOUS_DAY_COUNT);
  const dayLogs = useRecords('dayLogs').filter(({ date }) => date >= startDate);
  const previousReadings = listDates({ startDate, endDate: addDays(today, -1) }).map((date): Reading => ({
    date,
    millicelsius: dayLogs.find((dayLog) => dayLog.date === date)?.temperatureMillicelsius,
  }));
  if (previousReadings.every(({ millicelsius }) => millicelsius === undefined)) {
    return null;
  }
  const readings = [...previousReadings, { date: today, millicelsius: todayMillicelsius }];
  return (
    <Card title={t`Recent mornings`} gap={4}>
      <TemperatureSparkline readingsMillicelsius={readings.map(({ millicelsius }) => millicelsius)} />
      <Row gap={0}>
        {readings.map((reading) => (
          <ReadingLabel key={reading.date} {...reading} />
        ))}
      </Row>
    </Card>
  );
}
