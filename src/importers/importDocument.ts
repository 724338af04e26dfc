import type { ImportedHistory } from '@/domain/transfer/importedHistory';

import { importAppleHealth } from './appleHealth/importAppleHealth';
import { type ByteSource, readDocumentText } from './bytes/ByteSource';
import { importCsv } from './csv/importCsv';
import type { ImportOptions } from './importOptions';
import { ImportRefusalError } from './ImportRefusal';
import { importJson } from './json/importJson';

const APPLE_HEALTH_PATTERN = /^\s*<(?:[\s\S]*<)?(?:!DOCTYPE )?HealthData/;
const JSON_PATTERN = /^\s*(?:\{|\[\s*[{\]])/;

// Read as UTF-8, a UTF-16 file starts with two invalid bytes, and each ASCII character adjoins a NUL.
const UTF16_PATTERN = /^\uFFFD{2}[^\uFFFD]?\0/;

/** Imports an uncompressed XML, JSON or CSV document. */
export async function importDocument(source: ByteSource, options: ImportOptions): Promise<ImportedHistory> {
  const headText = await source.readHeadText();
  if (APPLE_HEALTH_PATTERN.test(headText)) {
    return importAppleHealth(source, options);
  }
  const isBinary = headText.includes('\0') && headText.includes('\uFFFD');
  if (isBinary || headText.startsWith('%PDF')) {
    throw new ImportRefusalError({
      reason: UTF16_PATTERN.test(headText) ? 'unsupportedEncoding' : 'unrecognizedFormat',
    });
  }
  const text = await readDocumentText(source, options);
  if (text.trim() === '') {
    throw new ImportRefusalError({ reason: 'emptyFile' });
  }
  return JSON_PATTERN.test(headText) ? importJson(text, options) : importCsv(text, options);
}
