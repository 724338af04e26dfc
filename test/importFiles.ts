import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';

import { readImportFile } from '@/importers/readImportFile';

export const IMPORT_OPTIONS = { today: '2027-05-12', timeZone: 'Europe/Berlin' };

/** `clue.zip` was written by Info-ZIP with ZipCrypto, so it does not depend on the library that reads it. */
export const CLUE_ARCHIVE_PASSWORD = 'moon-2027';

export function readImportFixture(fileName) {
  return new Uint8Array(readFileSync(path.join(__dirname, 'fixtures/import', fileName)));
}

export function toBytes(content) {
  return new Uint8Array(Buffer.from(content));
}

export function createReadableFile(content) {
  const bytes = toBytes(content);
  return { sizeBytes: bytes.length, readBytes: async (offset, length) => bytes.slice(offset, offset + length) };
}

/** Resolves to the history, or to the refusal. */
export async function importContent(content, options) {
  const result = await readImportFile(createReadableFile(content), { ...IMPORT_OPTIONS, ...options });
  return result.history ?? result.refusal;
}

export async function createArchive(contentByPath, options) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  for (const [entryPath, content] of Object.entries(contentByPath)) {
    await writer.add(entryPath, new Uint8ArrayReader(toBytes(content)));
  }
  return writer.close();
}
