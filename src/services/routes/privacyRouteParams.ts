import type { DeletionStep } from '@/services/DataDeletionContext';

export type PrivacyRouteParams = {
  LockSettings: undefined;
  PinSetup: undefined;
  DiscreetMode: undefined;
  Privacy: undefined;
  Backup: undefined;
  Restore: undefined;
  DeleteData: undefined;
  DeletionReport: { failedSteps: DeletionStep[]; calendarId?: string };
};
