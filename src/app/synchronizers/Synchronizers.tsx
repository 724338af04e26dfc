import type { ReactElement } from 'react';

import { useDatabaseState } from '@/storage/StoreProvider';

import { CalendarSynchronizer } from './CalendarSynchronizer';
import { PurchaseSynchronizer } from './PurchaseSynchronizer';
import { ReminderSynchronizer } from './ReminderSynchronizer';

/** An unreadable database leaves the store empty, which must not cancel the device's reminders or events. */
export function Synchronizers(): ReactElement | null {
  if (useDatabaseState().unreadableReason) {
    return null;
  }
  return (
    <>
      <ReminderSynchronizer />
      <CalendarSynchronizer />
      <PurchaseSynchronizer />
    </>
  );
}
