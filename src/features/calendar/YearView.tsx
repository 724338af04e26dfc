import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { DayMark } from '@/domain/cycle/buildDayMarks';
import type { LocalDate } from '@/domain/dates/localDate';
import { addMonths, getYear, getYearRange, isSameMonth, MONTHS_PER_YEAR } from '@/domain/dates/months';
import { useToday } from '@/services/TodayProvider';
import { Row } from '@/ui/layout';

import { CalendarLegend } from './CalendarLegend';
import { CalendarPager } from './CalendarPager';
import { MiniMonth } from './MiniMonth';
import { useDayMarks } from './useDayMarks';

const YEAR_LEGEND_MARKS: DayMark[] = ['period', 'withdrawalBleed', 'predicted', 'fertile'];

type YearViewProps = {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
  onOpenMonth: (date: LocalDate) => void;
};

export function YearView({ selectedDate, onSelect, onOpenMonth }: YearViewProps): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const year = getYear(selectedDate);
  const range = getYearRange(year);
  const marks = useDayMarks(range);
  const presentMarks = new Set(marks.values());
  const monthStartDates = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(range.startDate, index));
  return (
    <CalendarPager
      previous={{ label: String(year - 1), spokenLabel: t`Previous year` }}
      next={{ label: String(year + 1), spokenLabel: t`Next year` }}
      isTodayVisible={getYear(today) === year}
      onMove={(step) => onSelect(addMonths(selectedDate, step * MONTHS_PER_YEAR))}
      onShowToday={() => onSelect(today)}
    >
      <Row isWrapping gap={0} align="flex-start">
        {monthStartDates.map((date) => (
          <MiniMonth
            key={date}
            monthStartDate={date}
            marks={marks}
            onPress={() => onOpenMonth(isSameMonth(date, today) ? today : date)}
          />
        ))}
      </Row>
      <CalendarLegend marks={YEAR_LEGEND_MARKS.filter((mark) => presentMarks.has(mark))} />
    </CalendarPager>
  );
}
