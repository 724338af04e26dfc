import { awaitDeviceCall } from '@/services/DeviceError';
import type { ReadableFile } from '@/services/FilePicker';

export type FileProblem = 'empty' | 'foreign' | 'truncated';

const PAGE_SIZE_BYTES = 4096;
const HEADER_SIZE_BYTES = 16;
const PLAINTEXT_SQLITE_HEADER = 'SQLite format 3\0';
/** ZIP, PDF, PNG, JPEG, a UTF-8 or UTF-16 byte order mark, or ASCII text. */
const FOREIGN_HEADER_PATTERN = /^(PK|%PDF|\x89PNG|\xFF\xD8\xFF|\xEF\xBB\xBF|\xFF\xFE|[\s -~]+$)/;

/** The checks that need no passphrase. A backup is a whole number of pages, and its header is a random salt. */
export async function findFileProblem(file: ReadableFile): Promise<FileProblem | null> {
  if (file.sizeBytes === 0) {
    return 'empty';
  }
  const header = String.fromCharCode(...(await awaitDeviceCall(file.readBytes(0, HEADER_SIZE_BYTES))));
  // A salt can match a short signature by chance, so a signature alone never rejects a file of whole pages.
  if (file.sizeBytes % PAGE_SIZE_BYTES === 0) {
    return header === PLAINTEXT_SQLITE_HEADER ? 'foreign' : null;
  }
  return FOREIGN_HEADER_PATTERN.test(header) ? 'foreign' : 'truncated';
}
