import { useState } from 'react';

import type { Instant } from '@/domain/dates/instant';
import type { EntryTableId } from '@/features/baby/babyHooks';
import type { BabyEntryParams } from '@/services/routes/babyRouteParams';
import { useServices } from '@/services/ServicesContext';
import { useRecord } from '@/storage/readHooks';
import type { TableRecord } from '@/storage/tables';

export type EntryDraft<Id extends EntryTableId> = {
  tableId: Id;
  entry: TableRecord<Id>;
  initialEntry: TableRecord<Id>;
  isNew: boolean;
  setEntry: (entry: TableRecord<Id>) => void;
};

/** `storedEntry` is absent when the form adds an entry, which then takes `id` and `babyId`. */
type DraftSource<Entry> = { storedEntry: Entry | undefined; id: string; babyId: string; now: Instant };

/** Holds the entry that a form edits. `createInitialEntry` runs once, so a repeated save reuses the same id. */
export function useEntryDraft<Id extends EntryTableId>(
  tableId: Id,
  { babyId, entryId }: BabyEntryParams,
  createInitialEntry: (source: DraftSource<TableRecord<Id>>) => TableRecord<Id>,
): EntryDraft<Id> {
  const { clock, randomSource } = useServices();
  const storedEntry = useRecord(tableId, entryId);
  const [initialEntry] = useState(() =>
    createInitialEntry({ storedEntry, id: randomSource.createId(), babyId, now: clock.getNow() }),
  );
  const [entry, setEntry] = useState(initialEntry);
  return { tableId, entry, initialEntry, isNew: entryId === undefined, setEntry };
}
