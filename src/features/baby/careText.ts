import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { CareCategory } from '@/domain/baby/baby';
import { getCareTotals } from '@/domain/baby/careTotals';
import type { CareDay } from '@/domain/baby/describeCareDay';
import { type Instant, MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import type { Formats } from '@/i18n/createFormats';
import { getDaysAgoMessage } from '@/i18n/cycleLabels';
import { formatDuration } from '@/i18n/formatDuration';
import { joinDetails } from '@/i18n/joinDetails';

export function formatTimeSince(i18n: I18n, instant: Instant, now: Instant): string {
  const elapsedMilliseconds = now - instant;
  if (elapsedMilliseconds < MILLISECONDS_PER_MINUTE) {
    return i18n._(msg`just now`);
  }
  const dayCount = Math.floor(elapsedMilliseconds / MILLISECONDS_PER_DAY);
  const duration = formatDuration(i18n, elapsedMilliseconds);
  return dayCount === 0 ? i18n._(msg`${duration} ago`) : i18n._(getDaysAgoMessage(dayCount));
}

export function formatDayTotals(
  i18n: I18n,
  formats: Formats,
  day: CareDay,
  category: CareCategory,
): string | undefined {
  if (day[category].length === 0) {
    return i18n._(msg`Nothing logged yet`);
  }
  const { feedCount, breastMilliseconds, bottleMilliliters, diaperCount, wetCount, dirtyCount, sleepMilliseconds } =
    getCareTotals(day);
  switch (category) {
    case 'feeds':
      return joinDetails(
        i18n._(msg({ message: plural(feedCount, { one: '# feed', other: '# feeds' }) })),
        breastMilliseconds > 0 && formatDuration(i18n, breastMilliseconds),
        bottleMilliliters > 0 && formats.formatVolume(bottleMilliliters),
      );
    case 'diapers':
      return joinDetails(
        i18n._(msg({ message: plural(diaperCount, { one: '# diaper', other: '# diapers' }) })),
        wetCount > 0 && i18n._(msg({ message: plural(wetCount, { one: '# wet', other: '# wet' }) })),
        dirtyCount > 0 && i18n._(msg({ message: plural(dirtyCount, { one: '# dirty', other: '# dirty' }) })),
      );
    case 'sleeps': {
      const duration = formatDuration(i18n, sleepMilliseconds);
      return i18n._(msg`${duration} of sleep`);
    }
  }
}
