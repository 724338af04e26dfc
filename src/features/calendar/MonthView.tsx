import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { toLocalDate } from '@/domain/dates/instant';
import { addDays, DAYS_PER_WEEK, isDateInRange, type LocalDate } from '@/domain/dates/localDate';
import { addMonths, getMonthRange, getWeekStart, isSameMonth } from '@/domain/dates/months';
import { useFormats } from '@/i18n/LocaleProvider';
import { useTimeZone, useToday } from '@/services/TodayProvider';
import { useOngoingPregnancy } from '@/storage/pregnancyHooks';
import { useRecords } from '@/storage/readHooks';
import { MonthGrid } from '@/ui/calendar/MonthGrid';
import type { ColorRole } from '@/ui/theme/palette';

import { CalendarDay } from './CalendarDay';
import { CalendarLegend } from './CalendarLegend';
import { CalendarPager } from './CalendarPager';
import { DAY_MARK_STYLES } from './dayMarkStyles';
import { useDayMarks } from './useDayMarks';

function useAppointmentDates(): LocalDate[] {
  const timeZone = useTimeZone();
  const pregnancy = useOngoingPregnancy();
  return useRecords('appointments')
    .filter((appointment) => appointment.pregnancyId === pregnancy?.id)
    .map((appointment) => toLocalDate(appointment.startsAt, timeZone));
}

export function MonthView({
  selectedDate,
  onSelect,
}: {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}): ReactElement {
  const { t } = useLingui();
  const { formatDateTitle, firstWeekdayIndex } = useFormats();
  const today = useToday();
  const month = getMonthRange(selectedDate);
  const visibleRange = {
    startDate: getWeekStart(month.startDate, firstWeekdayIndex),
    endDate: addDays(getWeekStart(month.endDate, firstWeekdayIndex), DAYS_PER_WEEK - 1),
  };
  const marks = useDayMarks(visibleRange);
  const appointmentDates = useAppointmentDates().filter((date) => isDateInRange(date, visibleRange));

  function getBandColor(date: LocalDate): ColorRole | undefined {
    const mark = marks.get(date);
    return mark && DAY_MARK_STYLES[mark].bandColor;
  }

  return (
    <CalendarPager
      previous={{ label: formatDateTitle(addMonths(selectedDate, -1), 'monthShort'), spokenLabel: t`Previous month` }}
      next={{ label: formatDateTitle(addMonths(selectedDate, 1), 'monthShort'), spokenLabel: t`Next month` }}
      isTodayVisible={isSameMonth(today, selectedDate)}
      onMove={(step) => onSelect(addMonths(selectedDate, step))}
      onShowToday={() => onSelect(today)}
    >
      <MonthGrid
        month={month.startDate}
        renderDay={(date, columnIndex) => (
          <CalendarDay
            date={date}
            mark={marks.get(date)}
            isBandStart={columnIndex === 0 || getBandColor(addDays(date, -1)) !== getBandColor(date)}
            isBandEnd={columnIndex === DAYS_PER_WEEK - 1 || getBandColor(addDays(date, 1)) !== getBandColor(date)}
            isInMonth={isDateInRange(date, month)}
            isSelected={date === selectedDate}
            hasAppointment={appointmentDates.includes(date)}
            onSelect={onSelect}
          />
        )}
      />
      <CalendarLegend marks={[...marks.values()]} hasAppointments={appointmentDates.length > 0} />
    </CalendarPager>
  );
}
