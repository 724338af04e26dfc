import type { ImportedHistory } from '@/domain/transfer/importedHistory';
import type { ImportOptions } from '@/importers/importOptions';
import { ImportRefusalError } from '@/importers/ImportRefusal';

import { importClue } from './importClue';
import { importClueLegacy } from './importClueLegacy';
import { importFlo } from './importFlo';
import { parseJson, toObject } from './jsonValues';

/** An empty list matches, because it is what an account without data exports. */
function isRecordList(value: unknown, keys: readonly string[]): value is unknown[] {
  return (
    Array.isArray(value) && (value.length === 0 || value.some((item) => keys.every((key) => key in toObject(item))))
  );
}

export async function importJson(text: string, options: ImportOptions): Promise<ImportedHistory> {
  const content = parseJson(text);
  if (isRecordList(content, ['date', 'type'])) {
    return importClue({ measurements: content, cycleAttributes: [] }, options);
  }
  const root = toObject(content);
  if ('operationalData' in root || 'pointEventsManualData' in root) {
    return importFlo(root, options);
  }
  if (isRecordList(root.data, ['day'])) {
    return importClueLegacy(root.data, options);
  }
  throw new ImportRefusalError({ reason: 'unrecognizedFormat' });
}
