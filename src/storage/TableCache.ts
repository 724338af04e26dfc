import { findPartitionIndex } from '@/domain/collections/binarySearch';
import type { StoredRow } from '@/services/RecordRepository';

export type ParsedRecord = Record<string, unknown>;

type SortFields = { sortField: string; idField: string };

function compareValues(first: unknown, second: unknown): number {
  if (first === second) {
    return 0;
  }
  return (first as string | number) < (second as string | number) ? -1 : 1;
}

/** The parsed records of one table. A record or list keeps its identity until it changes, so hooks can memoize on it. */
export class TableCache {
  private readonly recordById = new Map<string, ParsedRecord>();
  private readonly sortedRecords: ParsedRecord[];
  private snapshot: readonly ParsedRecord[] | null = null;
  private readonly compareRecords: (first: ParsedRecord, second: ParsedRecord) => number;

  constructor(rows: readonly StoredRow[], { sortField, idField }: SortFields) {
    this.compareRecords = (first, second): number =>
      compareValues(first[sortField], second[sortField]) || compareValues(first[idField], second[idField]);
    for (const { rowId, data } of rows) {
      this.recordById.set(rowId, JSON.parse(data) as ParsedRecord);
    }
    this.sortedRecords = [...this.recordById.values()].sort(this.compareRecords);
  }

  getRecord(rowId: string): ParsedRecord | undefined {
    return this.recordById.get(rowId);
  }

  getRecords(): readonly ParsedRecord[] {
    this.snapshot ??= this.sortedRecords.slice();
    return this.snapshot;
  }

  /** A null `data` removes the record. */
  updateRecord(rowId: string, data: string | null): void {
    this.snapshot = null;
    const previousRecord = this.recordById.get(rowId);
    if (previousRecord) {
      this.sortedRecords.splice(this.findSortedIndex(previousRecord), 1);
      this.recordById.delete(rowId);
    }
    if (data !== null) {
      const record = JSON.parse(data) as ParsedRecord;
      this.sortedRecords.splice(this.findSortedIndex(record), 0, record);
      this.recordById.set(rowId, record);
    }
  }

  private findSortedIndex(record: ParsedRecord): number {
    return findPartitionIndex(this.sortedRecords, (candidate) => this.compareRecords(candidate, record) >= 0);
  }
}
