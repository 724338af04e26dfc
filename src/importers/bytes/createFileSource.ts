import memoizeOne from 'memoize-one';

import { ImportRefusalError } from '@/importers/ImportRefusal';
import type { ReadableFile } from '@/services/FilePicker';

import { type ByteSource, CHUNK_SIZE_BYTES, HEAD_SIZE_BYTES } from './ByteSource';

export async function readFileRange(file: ReadableFile, offset: number, length: number): Promise<Uint8Array> {
  try {
    // A corrupt archive can declare any length, and a reader may allocate it before reading.
    return await file.readBytes(offset, Math.max(0, Math.min(length, file.sizeBytes - offset)));
  } catch (cause) {
    throw new ImportRefusalError({ reason: 'readFailed' }, cause);
  }
}

export function createFileSource(file: ReadableFile): ByteSource {
  return {
    sizeBytes: file.sizeBytes,
    readHeadText: memoizeOne(async () => new TextDecoder().decode(await readFileRange(file, 0, HEAD_SIZE_BYTES))),
    async readChunks(consumeChunk) {
      for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_SIZE_BYTES) {
        await consumeChunk(await readFileRange(file, offset, CHUNK_SIZE_BYTES));
      }
    },
  };
}
