import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { DataDeletionContext } from '@/services/DataDeletionContext';
import type { RouteParams } from '@/services/routes/routeTypes';
import { useServices } from '@/services/ServicesContext';
import { useShowToast } from '@/services/ToastProvider';
import { deleteAllData } from '@/storage/deleteAllData';
import { useDatabaseState, useStore } from '@/storage/StoreProvider';

/** Runs above the navigator, because erasing the database closes every route before the other steps finish. */
export function DataDeletionProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const services = useServices();
  const store = useStore();
  const { reopenDatabase } = useDatabaseState();
  const showToast = useShowToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const [report, setReport] = useState<RouteParams['DeletionReport'] | null>(null);

  async function startDeletion(retriedCalendarId?: string): Promise<boolean> {
    const calendarId = retriedCalendarId ?? store.getSettings('calendarLink').deviceCalendarId;
    // An Undo would write a deleted record into the new database.
    showToast(null);
    setIsDeleting(true);
    const failures = await deleteAllData(services, store, calendarId).finally(async () => {
      await reopenDatabase();
      setIsDeleting(false);
    });
    const failedSteps = failures.map(({ step }) => step);
    if (failedSteps.length > 0) {
      setReport({ failedSteps, calendarId });
    }
    showToast({ message: failedSteps.length > 0 ? t`Not everything could be deleted` : t`The app’s data is deleted` });
    return failedSteps.length === 0;
  }

  // An effect runs after the new root screen has mounted, so that change does not close the report.
  useEffect(() => {
    if (report) {
      navigation.navigate('DeletionReport', report);
    }
  }, [navigation, report]);

  return <DataDeletionContext value={{ isDeleting, startDeletion }}>{children}</DataDeletionContext>;
}
