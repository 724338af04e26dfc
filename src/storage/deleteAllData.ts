import type { DeletionStep } from '@/services/DataDeletionContext';
import type { Services } from '@/services/Services';

import { eraseStore } from './eraseStore';
import type { RecordStore } from './RecordStore';

/** Runs every step, also after one has failed, and resolves to the steps that failed. */
export async function deleteAllData(
  { recordRepository, reminderScheduler, deviceCalendar, analytics, temporaryFiles }: Services,
  store: RecordStore,
  calendarId: string | undefined,
): Promise<DeletionStep[]> {
  // The database is first, so that no synchronizer derives reminders or calendar events from it again.
  const steps: [DeletionStep, () => Promise<unknown> | undefined][] = [
    ['database', () => eraseStore(store, recordRepository)],
    ['calendar', () => (calendarId === undefined ? undefined : deviceCalendar.deleteCalendar(calendarId))],
    ['reminders', () => reminderScheduler.cancelAllReminders()],
    ['analyticsQueue', () => analytics.clearQueue()],
    ['temporaryFiles', () => temporaryFiles.deleteAllFiles()],
  ];
  const failedSteps: DeletionStep[] = [];
  for (const [step, runStep] of steps) {
    try {
      await runStep();
    } catch {
      failedSteps.push(step);
    }
  }
  return failedSteps;
}
