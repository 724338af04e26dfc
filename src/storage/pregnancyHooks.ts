import { findOngoingPregnancy, type Pregnancy } from '@/domain/pregnancy/pregnancy';

import type { PregnancyEntryTableId } from './pregnancyDeletion';
import { useRecords } from './readHooks';
import type { TableRecord } from './tables';

export function useOngoingPregnancy(): Pregnancy | undefined {
  return findOngoingPregnancy(useRecords('pregnancies'));
}

/** The records of `tableId` that belong to one pregnancy, oldest first. */
export function usePregnancyEntries<Id extends PregnancyEntryTableId>(
  tableId: Id,
  pregnancyId: string,
): TableRecord<Id>[] {
  return useRecords(tableId).filter((entry) => entry.pregnancyId === pregnancyId);
}
