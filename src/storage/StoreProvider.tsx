import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { createRequiredContext } from '@/services/createRequiredContext';
import { useServices } from '@/services/ServicesContext';

import { openStore, type OpenStoreResult, type UnreadableReason } from './openStore';
import { RecordStore } from './RecordStore';

type DatabaseState = {
  /** Null while the database is open. Otherwise the store is empty and every save fails. */
  unreadableReason: UnreadableReason | null;
  reopenDatabase: () => Promise<OpenStoreResult>;
};

const [StoreContext, useStore] = createRequiredContext<RecordStore>('StoreContext');
const [DatabaseStateContext, useDatabaseState] = createRequiredContext<DatabaseState>('DatabaseStateContext');

export { useDatabaseState, useStore };

/** Renders nothing until the database is open or known to be unreadable. The splash screen covers that time. */
export function StoreProvider({ children }: PropsWithChildren): ReactElement | null {
  const { recordRepository } = useServices();
  const [store] = useState(() => new RecordStore(recordRepository));
  const [openResult, setOpenResult] = useState<OpenStoreResult | null>(null);

  useEffect(() => {
    void openStore(store, recordRepository).then(setOpenResult);
  }, [store, recordRepository]);

  async function reopenDatabase(): Promise<OpenStoreResult> {
    const result = await openStore(store, recordRepository);
    setOpenResult(result);
    return result;
  }

  if (openResult === null) {
    return null;
  }
  const unreadableReason = openResult.status === 'unreadable' ? openResult.reason : null;
  return (
    <StoreContext value={store}>
      <DatabaseStateContext value={{ unreadableReason, reopenDatabase }}>{children}</DatabaseStateContext>
    </StoreContext>
  );
}
