import type { ImportedHistory } from '@/domain/transfer/importedHistory';
import type { ReadableFile } from '@/services/FilePicker';

import { readDocumentText } from './bytes/ByteSource';
import { type ArchiveEntry, listArchiveEntries } from './bytes/listArchiveEntries';
import { importDocument } from './importDocument';
import type { ImportOptions } from './importOptions';
import { ImportRefusalError } from './ImportRefusal';
import { importClue } from './json/importClue';
import { parseJson, toList } from './json/jsonValues';

// One entry that identifies an Excel, OpenDocument or Numbers file.
const WORKBOOK_ENTRY_PATHS = ['xl/workbook.xml', 'content.xml', 'Index/Document.iwa'];

const MAXIMUM_CANDIDATE_COUNT = 20;

function findEntries(entries: readonly ArchiveEntry[], pathPattern: RegExp): ArchiveEntry[] {
  return entries.filter(({ path }) => pathPattern.test(path)).slice(0, MAXIMUM_CANDIDATE_COUNT);
}

async function readJsonList(entry: ArchiveEntry | undefined, options: ImportOptions): Promise<unknown[]> {
  return entry?.sizeBytes ? toList(parseJson(await readDocumentText(entry, options))) : [];
}

function isUnrelatedEntryError(error: unknown): boolean {
  return error instanceof ImportRefusalError && ['unrecognizedFormat', 'emptyFile'].includes(error.refusal.reason);
}

export async function importArchive(file: ReadableFile, options: ImportOptions): Promise<ImportedHistory> {
  const entries = await listArchiveEntries(file, options.password);
  if (entries.some(({ path }) => WORKBOOK_ENTRY_PATHS.includes(path))) {
    throw new ImportRefusalError({ reason: 'spreadsheetWorkbook' });
  }

  const [measurementsEntry] = findEntries(entries, /(^|\/)measurements\.json$/);
  if (measurementsEntry) {
    const [attributesEntry] = findEntries(entries, /(^|\/)cycle_attributes\.json$/);
    const measurements = await readJsonList(measurementsEntry, options);
    return importClue({ measurements, cycleAttributes: await readJsonList(attributesEntry, options) }, options);
  }

  // The name of Apple Health's main file is translated, and the archive holds other large XML files.
  for (const entry of findEntries(entries, /\.xml$/i)) {
    if ((await entry.readHeadText()).includes('HealthData')) {
      return importDocument(entry, options);
    }
  }

  for (const entry of findEntries(entries, /\.(json|cluedata|csv)$/i)) {
    try {
      return await importDocument(entry, options);
    } catch (error) {
      if (!isUnrelatedEntryError(error)) {
        throw error;
      }
    }
  }
  throw new ImportRefusalError({ reason: 'unrecognizedFormat' });
}
