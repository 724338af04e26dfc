import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { MILLISECONDS_PER_MINUTE, toLocalDate } from '@/domain/dates/instant';
import type { LocalDate } from '@/domain/dates/localDate';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';
import { subscribeToClockTicks } from './subscribeToClockTicks';

const [TodayContext, useToday] = createRequiredContext<LocalDate>('TodayContext');
const [TimeZoneContext, useTimeZone] = createRequiredContext<string>('TimeZoneContext');

export { useTimeZone, useToday };

/** Provides the local date and time zone, and updates them at midnight, after a zone change and on resume. */
export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [timeZone, setTimeZone] = useState(() => services.clock.getTimeZone());
  const [today, setToday] = useState(() => toLocalDate(services.clock.getNow(), timeZone));

  useEffect(
    () =>
      subscribeToClockTicks(services, MILLISECONDS_PER_MINUTE, (now) => {
        const currentTimeZone = services.clock.getTimeZone();
        setTimeZone(currentTimeZone);
        setToday(toLocalDate(now, currentTimeZone));
      }),
    [services],
  );

  return (
    <TimeZoneContext value={timeZone}>
      <TodayContext value={today}>{children}</TodayContext>
    </TimeZoneContext>
  );
}
