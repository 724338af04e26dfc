import type { ImportedHistory } from '@/domain/transfer/importedHistory';
import type { ReadableFile } from '@/services/FilePicker';

import { createFileSource } from './bytes/createFileSource';
import { importArchive } from './importArchive';
import { importDocument } from './importDocument';
import type { ImportOptions } from './importOptions';
import { type ImportRefusal, ImportRefusalError } from './ImportRefusal';
import { assertSizeWithinLimit, MAXIMUM_FILE_BYTES } from './sizeLimits';

export type ImportResult =
  { status: 'parsed'; history: ImportedHistory } | { status: 'refused'; refusal: ImportRefusal; cause?: unknown };

const ZIP_SIGNATURE = 'PK\u0003\u0004';

// RAR and 7z. The third byte of the 7z signature is invalid UTF-8.
const UNSUPPORTED_ARCHIVE_SIGNATURES = ['Rar!\u001A', '7z\uFFFD'];

async function importFile(file: ReadableFile, options: ImportOptions): Promise<ImportedHistory> {
  assertSizeWithinLimit(file.sizeBytes, MAXIMUM_FILE_BYTES);
  const source = createFileSource(file);
  const headText = await source.readHeadText();
  if (UNSUPPORTED_ARCHIVE_SIGNATURES.some((signature) => headText.startsWith(signature))) {
    throw new ImportRefusalError({ reason: 'unsupportedArchive' });
  }
  return headText.startsWith(ZIP_SIGNATURE) ? importArchive(file, options) : importDocument(source, options);
}

/** The entry point to the importers. Detects the format of `file` by content, and stores nothing. */
export async function readImportFile(file: ReadableFile, options: ImportOptions): Promise<ImportResult> {
  try {
    return { status: 'parsed', history: await importFile(file, options) };
  } catch (error) {
    if (error instanceof ImportRefusalError) {
      return { status: 'refused', refusal: error.refusal, cause: error.cause };
    }
    throw error;
  }
}
