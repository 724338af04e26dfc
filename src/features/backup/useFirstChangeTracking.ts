import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { patchSettings } from '@/storage/changes';
import { useStore } from '@/storage/StoreProvider';
import { isRecordTableId } from '@/storage/tables';

/** Stores when a record first changes after the last backup. The backup suggestion counts from that instant. */
export function useFirstChangeTracking(): void {
  const { clock } = useServices();
  const store = useStore();
  useEffect(
    () =>
      store.addCommitListener((changes) => {
        const hasRecordChanged = changes.some((change) => isRecordTableId(change.tableId));
        if (hasRecordChanged && store.getSettings('backupStatus').firstChangeAt === undefined) {
          void store.saveChanges([patchSettings('backupStatus', { firstChangeAt: clock.getNow() })]);
        }
      }),
    [clock, store],
  );
}
