import { use, useCallback, useSyncExternalStore } from 'react';

import type { Profile } from '@/domain/profile/profile';

import { ReaderContext } from './PausableReads';
import type { RecordStore } from './RecordStore';
import { useStore } from './StoreProvider';
import type { RecordTableId, Settings, SettingsTableId, TableId, TableRecord } from './tables';

/** Re-renders when a change to `tableId` changes the identity of what `selectValue` returns. */
function useTableSelector<Value>(tableId: TableId, selectValue: (store: RecordStore) => Value, rowId = '*'): Value {
  const store = useStore();
  const reader = use(ReaderContext);
  const subscribeToTable = useCallback(
    (listener: () => void) => {
      const removeTableListener = store.addTableListener(tableId, listener);
      const removeReaderListener = reader.addListener(listener);
      return () => {
        removeTableListener();
        removeReaderListener();
      };
    },
    [store, reader, tableId],
  );
  const key = `${tableId}/${rowId}`;
  return useSyncExternalStore(subscribeToTable, () => reader.readValue(key, () => selectValue(store)));
}

/** In ascending order of the table's `sortField`. */
export function useRecords<Id extends RecordTableId>(tableId: Id): readonly TableRecord<Id>[] {
  return useTableSelector(tableId, (store) => store.getRecords(tableId));
}

export function useRecord<Id extends RecordTableId>(
  tableId: Id,
  rowId: string | undefined,
): TableRecord<Id> | undefined {
  return useTableSelector(
    tableId,
    (store) => (rowId === undefined ? undefined : store.getRecord(tableId, rowId)),
    rowId ?? '',
  );
}

export function useSettings<Id extends SettingsTableId>(tableId: Id): Settings<Id> {
  return useTableSelector(tableId, (store) => store.getSettings(tableId));
}

export function useProfile(): Profile {
  return useSettings('profile');
}

export function useIsPremium(): boolean {
  return useSettings('entitlement').isPremium;
}

export function useHasSaveFailed(): boolean {
  const store = useStore();
  const subscribeToStatus = useCallback((listener: () => void) => store.addSaveStatusListener(listener), [store]);
  return useSyncExternalStore(subscribeToStatus, () => store.hasSaveFailed());
}
