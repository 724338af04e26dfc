import type { LocalDate } from '@/domain/dates/localDate';
import type { SkippedGroup } from '@/domain/transfer/importedHistory';

import type { DateOrder } from './importOptions';

/** One cell of the file, with the date that it denotes in each order. */
export type AmbiguousDate = { text: string } & Record<DateOrder, LocalDate>;

export type ImportRefusal =
  | { reason: 'unrecognizedFormat' }
  | { reason: 'unsupportedArchive' }
  | { reason: 'unsupportedEncoding' }
  | { reason: 'spreadsheetWorkbook' }
  | { reason: 'emptyFile' }
  | { reason: 'corruptFile' }
  | { reason: 'readFailed' }
  | { reason: 'tooLarge' }
  | { reason: 'passwordRequired' }
  | { reason: 'wrongPassword' }
  | { reason: 'cancelled' }
  | { reason: 'noCycleData'; skippedGroups: SkippedGroup[] }
  | { reason: 'ambiguousDateOrder'; example: AmbiguousDate }
  | { reason: 'mixedDateOrder'; dayFirstText: string; monthFirstText: string };

/** Carries a refusal out of nested parsers and stream callbacks. `readImportFile` returns it as a result. */
export class ImportRefusalError extends Error {
  constructor(
    readonly refusal: ImportRefusal,
    cause?: unknown,
  ) {
    super(`The import was refused; reason is ${refusal.reason}`, { cause });
  }
}
