import type { ContraceptionEvent } from '@/domain/contraception/contraception';
import type { CycleAnalysis, CycleHistory } from '@/domain/cycle/cycleAnalysis';
import type { Instant } from '@/domain/dates/instant';
import type { Appointment, KickSession } from '@/domain/pregnancy/pregnancy';

import type { ReminderSettings, ReminderState } from './reminderSettings';

/** Every list is in ascending date order. */
export type ReminderPlanInput = {
  history: CycleHistory;
  analysis: CycleAnalysis;
  contraceptionEvents: readonly ContraceptionEvent[];
  appointments: readonly Appointment[];
  kickSessions: readonly KickSession[];
  settings: ReminderSettings;
  snooze: ReminderState['snooze'];
  now: Instant;
  timeZone: string;
};
