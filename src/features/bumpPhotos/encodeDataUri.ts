import { fromByteArray } from 'base64-js';

import { yieldToEventLoop } from '@/services/yieldToEventLoop';

// A multiple of 3, so that only the last chunk can end in base64 padding.
const CHUNK_BYTE_COUNT = 48_000;

/** Yields to the event loop between chunks, because encoding a whole photo at once blocks several frames. */
export async function encodeDataUri(jpegBytes: Uint8Array): Promise<string> {
  let dataUri = 'data:image/jpeg;base64,';
  for (let offset = 0; offset < jpegBytes.length; offset += CHUNK_BYTE_COUNT) {
    if (offset > 0) {
      await yieldToEventLoop();
    }
    dataUri += fromByteArray(jpegBytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
  return dataUri;
}
