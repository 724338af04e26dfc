import { APP_NAME } from '@/domain/appName';
import type { Instant } from '@/domain/dates/instant';
import { type LocalDate, MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';

import type { BackupStatus } from './privacySettings';

export const MINIMUM_PASSPHRASE_LENGTH = 8;

const SUGGESTION_DELAY_MILLISECONDS = 30 * MILLISECONDS_PER_DAY;

/** Keyboards differ in how they compose accents, and some append a space to a word. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFC').trim();
}

/** Counts code points, so an emoji is one character. */
export function isPassphraseLongEnough(passphrase: string): boolean {
  return Array.from(normalizePassphrase(passphrase)).length >= MINIMUM_PASSPHRASE_LENGTH;
}

export function isBackupSuggested({ firstChangeAt, suggestionDismissedAt = 0 }: BackupStatus, now: Instant): boolean {
  return (
    firstChangeAt !== undefined && now - Math.max(firstChangeAt, suggestionDismissedAt) >= SUGGESTION_DELAY_MILLISECONDS
  );
}

export function getBackupFileName(date: LocalDate, isDiscreet: boolean): string {
  return `${isDiscreet ? 'notes' : APP_NAME.toLowerCase()}-${date}.backup`;
}
