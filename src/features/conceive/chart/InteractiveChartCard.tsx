import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import type { ChartDay, TemperatureChart } from '@/domain/conceive/buildTemperatureChart';
import { addDays, type LocalDate } from '@/domain/dates/localDate';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { Button } from '@/ui/Button';
import { DayLogSummary } from '@/ui/dayLog/DayLogSummary';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { CONTROL_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

import { ChartLegend } from './ChartLegend';
import { StepNavigator } from './StepNavigator';
import { TemperatureChartCard } from './TemperatureChartCard';

/** The chart with the values of one selected day, which defaults to the chart's last day up to today. */
export function InteractiveChartCard({ chart }: { chart: TemperatureChart }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatDate, formatTemperature } = useFormats();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const pastDays = chart.days.filter(({ date }) => date <= today);
  const selectedDay = (pastDays.find(({ date }) => date === selectedDate) ?? pastDays.at(-1)) as ChartDay;
  const { date, cycleDay, reading } = selectedDay;
  const { flow, mucus, ovulationTest, pregnancyTest, hadIntercourse } = selectedDay.dayLog;
  return (
    <TemperatureChartCard chart={chart} selection={{ selectedDate: date, onSelect: setSelectedDate }}>
      <Column
        gap={10}
        style={{ backgroundColor: colors.background, borderRadius: CONTROL_RADIUS, padding: 12, paddingBottom: 2 }}
      >
        <StepNavigator
          title={reading ? formatTemperature(reading.millicelsius) : t`No reading`}
          caption={`${formatDate(date, 'shortWithWeekday')} · ${t`Cycle day ${cycleDay}`}`}
          previousLabel={t`Previous day`}
          nextLabel={t`Next day`}
          hasPrevious={selectedDay !== pastDays[0]}
          hasNext={selectedDay !== pastDays.at(-1)}
          onStep={(step) => setSelectedDate(addDays(date, step))}
        />
        <Column gap={4}>
          {reading?.type === 'disturbed' && (
            <Text variant="caption" color="warning">{t`Disturbed, so it doesn’t count toward a rise`}</Text>
          )}
          <DayLogSummary dayLog={{ date, flow, mucus, ovulationTest, pregnancyTest, hadIntercourse }} />
          <Row>
            <Button
              label={t`Edit this day`}
              icon={Pencil}
              variant="text"
              size="small"
              onPress={() => navigation.navigate('DayLog', { date, leadingSection: 'temperature' })}
            />
          </Row>
        </Column>
      </Column>
      <ChartLegend chart={chart} />
    </TemperatureChartCard>
  );
}
