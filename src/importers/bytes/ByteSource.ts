import type { ImportOptions } from '@/importers/importOptions';
import { ImportRefusalError } from '@/importers/ImportRefusal';
import { assertSizeWithinLimit, MAXIMUM_DOCUMENT_BYTES } from '@/importers/sizeLimits';
import { yieldAndCheckAbort } from '@/importers/yieldAndCheckAbort';

export const HEAD_SIZE_BYTES = 4096;
export const CHUNK_SIZE_BYTES = 512 * 1024;

// Text decoded from a larger slice is a large object, which the garbage collector frees much later.
const SLICE_SIZE_BYTES = 32 * 1024;

/** The content of a file or of an archive entry. */
export type ByteSource = {
  /** For an archive entry, the declared size, which can be false. */
  sizeBytes: number;
  /** At most `HEAD_SIZE_BYTES` from the start, decoded as UTF-8 with replacement characters. */
  readHeadText: () => Promise<string>;
  /** Awaits `consumeChunk` for each chunk in order, and rejects with its error. */
  readChunks: (consumeChunk: (chunk: Uint8Array) => Promise<void>) => Promise<void>;
};

/** Reads all of `source` under a size limit, with progress and cancellation between chunks. */
export async function streamBytes(
  source: ByteSource,
  limitBytes: number,
  { signal, onProgress }: ImportOptions,
  consumeChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  assertSizeWithinLimit(source.sizeBytes, limitBytes);
  let byteCount = 0;
  let reportedByteCount = 0;
  await source.readChunks(async (chunk) => {
    byteCount += chunk.length;
    assertSizeWithinLimit(byteCount, limitBytes);
    for (let offset = 0; offset < chunk.length; offset += SLICE_SIZE_BYTES) {
      consumeChunk(chunk.subarray(offset, offset + SLICE_SIZE_BYTES));
    }
    // An archive entry arrives in smaller chunks, and a timeout after each would add idle time.
    if (byteCount - reportedByteCount >= CHUNK_SIZE_BYTES || byteCount === source.sizeBytes) {
      reportedByteCount = byteCount;
      onProgress?.(Math.min(1, byteCount / source.sizeBytes));
      await yieldAndCheckAbort(signal);
    }
  });
}

/** Decodes all of `source` as UTF-8, without its byte order mark. */
export async function readDocumentText(source: ByteSource, options: ImportOptions): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  await streamBytes(source, MAXIMUM_DOCUMENT_BYTES, options, (chunk) => {
    try {
      parts.push(decoder.decode(chunk, { stream: true }));
    } catch (cause) {
      throw new ImportRefusalError({ reason: 'unsupportedEncoding' }, cause);
    }
  });
  return parts.join('');
}
