import { type Change, deleteRecord } from './changes';
import { type RecordStore } from './RecordStore';

const PREGNANCY_ENTRY_TABLE_IDS = ['kickSessions', 'contractions', 'appointments', 'bumpPhotos'] as const;

export type PregnancyEntryTableId = (typeof PREGNANCY_ENTRY_TABLE_IDS)[number];

/** The changes that delete a pregnancy and its entries. Save them with `useSaveDeletions`. */
export function listPregnancyDeletions(store: RecordStore, pregnancyId: string): Change[] {
  const entryDeletions = PREGNANCY_ENTRY_TABLE_IDS.flatMap((tableId) =>
    store
      .getRecords(tableId)
      .filter((entry) => entry.pregnancyId === pregnancyId)
      .map((entry) => deleteRecord(tableId, entry.id)),
  );
  return [...entryDeletions, deleteRecord('pregnancies', pregnancyId)];
}
