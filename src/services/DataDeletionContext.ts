import { createRequiredContext } from './createRequiredContext';

export type DeletionStep = 'database' | 'reminders' | 'calendar' | 'analyticsQueue' | 'temporaryFiles';

type DataDeletion = {
  isDeleting: boolean;
  /**
   * Deletes without asking, reports the outcome, and resolves to whether every step succeeded. A retry passes
   * `calendarId`, which is no longer stored.
   */
  startDeletion: (calendarId?: string) => Promise<boolean>;
};

export const [DataDeletionContext, useDataDeletion] = createRequiredContext<DataDeletion>('DataDeletionContext');
