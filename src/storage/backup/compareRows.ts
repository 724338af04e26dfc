import type { StoredRow } from '@/services/RecordRepository';
import type { RecordTableId } from '@/storage/tables';

const TABLE_IDS_BY_CATEGORY = {
  days: ['dayLogs'],
  contraception: ['contraceptionCourses', 'contraceptionEvents'],
  pregnancy: ['pregnancies', 'kickSessions', 'contractions', 'appointments'],
  baby: ['babies', 'feeds', 'diapers', 'sleeps', 'growthMeasurements'],
  photos: ['bumpPhotos'],
} satisfies Record<string, RecordTableId[]>;

export type RowCategory = keyof typeof TABLE_IDS_BY_CATEGORY;

export type RowComparison = {
  /** Always has `days`. Any other category is present only when one of its counts is above 0. */
  counts: { category: RowCategory; backupCount: number; currentCount: number }[];
  /** The number of current rows in those categories that the backup lacks or holds with other values. */
  lostRowCount: number;
};

/** `data` includes the row id, and the schema fixes the order of its fields, so equal rows have equal `data`. */
function groupDataByTableId(rows: readonly StoredRow[]): Partial<Record<string, string[]>> {
  const dataByTableId: Partial<Record<string, string[]>> = {};
  for (const { tableId, data } of rows) {
    (dataByTableId[tableId] ??= []).push(data);
  }
  return dataByTableId;
}

/** Describes what restoring `backupRows` over `currentRows` would change. */
export function compareRows(backupRows: readonly StoredRow[], currentRows: readonly StoredRow[]): RowComparison {
  const comparison: RowComparison = { counts: [], lostRowCount: 0 };
  const backupTables = groupDataByTableId(backupRows);
  const currentTables = groupDataByTableId(currentRows);
  for (const [category, tableIds] of Object.entries(TABLE_IDS_BY_CATEGORY) as [RowCategory, RecordTableId[]][]) {
    const backupData = new Set(tableIds.flatMap((tableId) => backupTables[tableId] ?? []));
    const currentData = tableIds.flatMap((tableId) => currentTables[tableId] ?? []);
    comparison.lostRowCount += currentData.filter((data) => !backupData.has(data)).length;
    if (category === 'days' || backupData.size + currentData.length > 0) {
      comparison.counts.push({ category, backupCount: backupData.size, currentCount: currentData.length });
    }
  }
  return comparison;
}
