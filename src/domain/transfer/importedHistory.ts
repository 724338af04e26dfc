import type { CycleAnnotation } from '@/domain/cycle/cycleAnnotation';
import type { DayLog } from '@/domain/dayLog/dayLog';

export type ImportFormat = 'clue' | 'clueLegacy' | 'flo' | 'appleHealth' | 'drip' | 'dayLogCsv' | 'periodList';

export const SKIP_REASONS = [
  'invalidDate',
  'invalidValue',
  'implausibleEndDate',
  'futureBleeding',
  // A second value for a field that holds one value per day.
  'extraValue',
  'truncatedText',
  'unsupportedType',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

/** `examples` holds a few distinct type names or values as the file spells them. */
export type SkippedGroup = { reason: SkipReason; count: number; examples: string[] };

/** The tables that an import writes and that the day log export reads. Both are in ascending date order. */
export type TransferredRecords = { dayLogs: readonly DayLog[]; cycleAnnotations: readonly CycleAnnotation[] };

export type ImportedHistory = TransferredRecords & {
  format: ImportFormat;
  skippedGroups: SkippedGroup[];
  ignoredColumnNames: string[];
};
