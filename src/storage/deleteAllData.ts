import type { DeletionStep } from '@/services/DataDeletionContext';
import { awaitDeviceCall, DeviceError } from '@/services/DeviceError';
import type { Services } from '@/services/Services';

import { eraseStore } from './eraseStore';
import type { RecordStore } from './RecordStore';

type DeletionFailure = { step: DeletionStep; cause: unknown };

/**
 * Runs every step, also after one has thrown, and resolves to the steps that the device rejected. After the last step
 * it rejects with the first programming error, if any.
 */
export async function deleteAllData(
  { recordRepository, reminderScheduler, deviceCalendar, analytics, temporaryFiles }: Services,
  store: RecordStore,
  calendarId: string | undefined,
): Promise<DeletionFailure[]> {
  // The database is first, so that no synchronizer derives reminders or calendar events from it again.
  const steps: [DeletionStep, () => Promise<void> | undefined][] = [
    ['database', () => eraseStore(store, recordRepository)],
    ['calendar', () => (calendarId ? awaitDeviceCall(deviceCalendar.deleteCalendar(calendarId)) : undefined)],
    ['reminders', () => awaitDeviceCall(reminderScheduler.cancelAllReminders())],
    ['analyticsQueue', () => awaitDeviceCall(analytics.clearQueue())],
    ['temporaryFiles', () => awaitDeviceCall(temporaryFiles.deleteAllFiles())],
  ];
  const failures: DeletionFailure[] = [];
  const programmingErrors: unknown[] = [];
  for (const [step, runStep] of steps) {
    try {
      await runStep();
    } catch (error) {
      if (error instanceof DeviceError) {
        failures.push({ step, cause: error.cause });
      } else {
        programmingErrors.push(error);
      }
    }
  }
  if (programmingErrors.length > 0) {
    throw programmingErrors[0];
  }
  return failures;
}
