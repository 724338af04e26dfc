import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Droplet from 'lucide-react-native/icons/droplet';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { LocalDate } from '@/domain/dates/localDate';
import { getMonthRange, getYear, getYearRange } from '@/domain/dates/months';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { Button } from '@/ui/Button';
import { SegmentedControl } from '@/ui/forms/SegmentedControl';
import { ListRow } from '@/ui/ListRow';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';

import { DaySummaryCard } from './DaySummaryCard';
import { ForecastLimitRow } from './ForecastLimitRow';
import { MonthView } from './MonthView';
import { YearView } from './YearView';

/** `renderDayDetails` adds what other features know about the selected day. */
export function CalendarScreen({
  renderDayDetails,
}: {
  renderDayDetails: (date: LocalDate) => ReactNode;
}): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { formatDateTitle } = useFormats();
  const { cycles } = useCycleAnalysis();
  const today = useToday();
  const [view, setView] = useState<'month' | 'year'>('month');
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const selectedDate = chosenDate ?? today;
  const year = getYear(selectedDate);
  const periodCount = cycles.filter((cycle) => getYear(cycle.startDate) === year).length;

  /** Today is stored as null, so that the selection follows it past midnight. */
  function selectDate(date: LocalDate): void {
    setChosenDate(date === today ? null : date);
  }

  function openMonth(date: LocalDate): void {
    selectDate(date);
    setView('month');
  }

  const viewControl = (
    <SegmentedControl
      isInline
      label={t`Calendar view`}
      options={[
        { value: 'month', label: t`Month` },
        { value: 'year', label: t`Year` },
      ]}
      value={view}
      onChange={setView}
    />
  );
  if (view === 'year') {
    return (
      <Screen>
        <PageTitle
          overline={t({ message: plural(periodCount, { one: '# period logged', other: '# periods logged' }) })}
          title={String(year)}
          accessory={viewControl}
        />
        <YearView selectedDate={selectedDate} onSelect={selectDate} onOpenMonth={openMonth} />
        <ListRow
          icon={CalendarRange}
          title={t`Next 12 months`}
          subtitle={t`See what is ahead and plan a trip`}
          onPress={() => navigation.navigate('Forecast')}
        />
        <ForecastLimitRow endDate={getYearRange(year).endDate} />
      </Screen>
    );
  }
  return (
    <Screen>
      <PageTitle overline={String(year)} title={formatDateTitle(selectedDate, 'month')} accessory={viewControl} />
      <MonthView selectedDate={selectedDate} onSelect={selectDate} />
      <DaySummaryCard date={selectedDate} />
      {renderDayDetails(selectedDate)}
      <Button
        label={t`Edit period dates`}
        icon={Droplet}
        variant="soft"
        onPress={() => navigation.navigate('EditPeriodDates', { date: selectedDate })}
      />
      <ForecastLimitRow endDate={getMonthRange(selectedDate).endDate} />
    </Screen>
  );
}
