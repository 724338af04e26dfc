import type { ReactElement } from 'react';

import { sliceByDateRange } from '@/domain/collections/binarySearch';
import type { CourseLog } from '@/domain/contraception/doseSchedule';
import { findPackCell } from '@/domain/contraception/listPackCells';
import type { LocalDate } from '@/domain/dates/localDate';
import { getMonthRange } from '@/domain/dates/months';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';

import { EventRow } from './EventRow';
import { PillMonth } from './pictures/PillMonth';

/** A pill that the calendar shows as taken on time needs no row. Every other event has one. */
export function CourseLogMonth({ log, monthStart }: { log: CourseLog; monthStart: LocalDate }): ReactElement {
  const { formatDateTitle } = useFormats();
  const today = useToday();
  const isPill = log.course.method === 'pill';
  const rowEvents = sliceByDateRange(log.events, getMonthRange(monthStart))
    .filter(({ courseId }) => courseId === log.course.id)
    .filter(({ date }) => !isPill || findPackCell(log, date, today)?.state !== 'taken')
    .reverse();
  return (
    <Section title={formatDateTitle(monthStart, 'monthWithYear')}>
      {isPill && <PillMonth log={log} monthStart={monthStart} />}
      {rowEvents.length > 0 && (
        <ListGroup>
          {rowEvents.map((event) => (
            <EventRow key={event.id} event={event} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
