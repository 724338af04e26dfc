import { ImportRefusalError } from './ImportRefusal';

/** For JSON and CSV, which are parsed in memory. */
export const MAXIMUM_DOCUMENT_MEGABYTES = 64;

/** For an archive, and for Apple Health XML, which is streamed. */
export const MAXIMUM_FILE_GIGABYTES = 8;

export const MAXIMUM_DOCUMENT_BYTES = MAXIMUM_DOCUMENT_MEGABYTES * 1e6;
export const MAXIMUM_FILE_BYTES = MAXIMUM_FILE_GIGABYTES * 1e9;

export function assertSizeWithinLimit(sizeBytes: number, limitBytes: number): void {
  if (sizeBytes > limitBytes) {
    throw new ImportRefusalError({ reason: 'tooLarge' });
  }
}
