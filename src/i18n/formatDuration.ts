import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { MILLISECONDS_PER_MINUTE, MILLISECONDS_PER_SECOND } from '@/domain/dates/instant';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** `0:42`, `7:12` or `1:05:09`. A negative duration is shown as 0. */
export function formatTimer(durationMilliseconds: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMilliseconds / MILLISECONDS_PER_SECOND));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const secondsText = padNumber(totalSeconds % 60);
  return hours === 0 ? `${minutes}:${secondsText}` : `${hours}:${padNumber(minutes)}:${secondsText}`;
}

/** `25 min`, `2 h` or `1 h 30 min`. A negative duration is shown as 0. */
export function formatDuration(i18n: I18n, durationMilliseconds: number): string {
  const totalMinutes = Math.max(0, Math.round(durationMilliseconds / MILLISECONDS_PER_MINUTE));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n._(msg`${minutes} min`);
  }
  return i18n._(minutes === 0 ? msg`${hours} h` : msg`${hours} h ${minutes} min`);
}
