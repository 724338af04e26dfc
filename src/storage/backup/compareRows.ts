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

function selectRows(rows: readonly StoredRow[], category: RowCategory): StoredRow[] {
  const tableIds = new Set<string>(TABLE_IDS_BY_CATEGORY[category]);
  return rows.filter((row) => tableIds.has(row.tableId));
}

/** Describes what restoring `backupRows` over `currentRows` would change. */
export function compareRows(backupRows: readonly StoredRow[], currentRows: readonly StoredRow[]): RowComparison {
  const comparison: RowComparison = { counts: [], lostRowCount: 0 };
  for (const category of Object.keys(TABLE_IDS_BY_CATEGORY) as RowCategory[]) {
    // `data` includes the row id, and the schema fixes the order of its fields.
    const backupData = new Set(selectRows(backupRows, category).map((row) => row.data));
    const rows = selectRows(currentRows, category);
    comparison.lostRowCount += rows.filter((row) => !backupData.has(row.data)).length;
    if (category === 'days' || backupData.size + rows.length > 0) {
      comparison.counts.push({ category, backupCount: backupData.size, currentCount: rows.length });
    }
  }
  return comparison;
}
