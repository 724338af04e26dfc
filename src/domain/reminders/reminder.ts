import type { Dose } from '@/domain/contraception/dose';
import type { Instant } from '@/domain/dates/instant';
import type { LocalDate } from '@/domain/dates/localDate';

export type DoseReminderContent = { type: 'dose' | 'doseRepeat' | 'doseSnooze' | 'doseAdvance'; dose: Dose };

export type ReminderContent =
  | DoseReminderContent
  | { type: 'periodSoon' | 'periodLate'; startDate: LocalDate; marginDays: number; isWithdrawalBleed: boolean }
  | { type: 'appointment'; title: string; startsAt: Instant }
  // `scheduleEnd` asks the user to open the app, so that further reminders can be scheduled.
  | { type: 'fertileWindow' | 'dailyLog' | 'temperature' | 'kickAdvice' | 'scheduleEnd' };

/** `key` is unique among the reminders of one type. For a dose it is the date of the dose. */
export type Reminder = ReminderContent & { key: string; firesAt: Instant };

export type ReminderType = Reminder['type'];

// The operating system stores ids unencrypted, so an id holds a code instead of the name of its type.
const TYPE_CODES: Record<ReminderType, string> = {
  dose: 'a',
  doseRepeat: 'b',
  doseSnooze: 'c',
  doseAdvance: 'd',
  periodSoon: 'e',
  periodLate: 'f',
  fertileWindow: 'g',
  dailyLog: 'h',
  temperature: 'i',
  appointment: 'j',
  kickAdvice: 'k',
  scheduleEnd: 'l',
};

export function getReminderId({ type, key }: Reminder): string {
  return `${TYPE_CODES[type]}/${key}`;
}

/** Null when `reminderId` has no known type code. */
export function parseReminderId(reminderId: string): Pick<Reminder, 'type' | 'key'> | null {
  const [typeCode, ...keyParts] = reminderId.split('/');
  const type = (Object.keys(TYPE_CODES) as ReminderType[]).find((candidate) => TYPE_CODES[candidate] === typeCode);
  return type ? { type, key: keyParts.join('/') } : null;
}

export function sortReminders(reminders: readonly Reminder[]): Reminder[] {
  return [...reminders].sort((first, second) => first.firesAt - second.firesAt);
}
