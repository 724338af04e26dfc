import { type Instant, toLocalDate, toLocalTime } from '@/domain/dates/instant';
import { useTimeZone } from '@/services/TodayProvider';

import { useFormats } from './LocaleProvider';

type InstantFormats = { formatDay: (instant: Instant) => string; formatClockTime: (instant: Instant) => string };

/** Formats an instant as "Fri 14 May" and "10:30", in the device's time zone. */
export function useInstantFormats(): InstantFormats {
  const { formatDate, formatTime } = useFormats();
  const timeZone = useTimeZone();
  return {
    formatDay: (instant) => formatDate(toLocalDate(instant, timeZone), 'shortWithWeekday'),
    formatClockTime: (instant) => formatTime(toLocalTime(instant, timeZone)),
  };
}
