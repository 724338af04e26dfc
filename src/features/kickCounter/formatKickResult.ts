import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import type { KickSessionState } from '@/domain/pregnancy/kickSession';
import { formatDuration } from '@/i18n/formatDuration';

/** "10 kicks in 18 min". */
export function formatKickResult(i18n: I18n, { kickCount, elapsedMilliseconds }: KickSessionState): string {
  const duration = formatDuration(i18n, Math.max(elapsedMilliseconds, MILLISECONDS_PER_MINUTE));
  return i18n._(msg`${plural(kickCount, { one: '# kick', other: '# kicks' })} in ${duration}`);
}
