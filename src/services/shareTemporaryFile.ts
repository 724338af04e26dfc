import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';

import type { SharedFile } from './FileSharer';
import type { Services } from './Services';

// On Android the share sheet resolves when it closes, which can be before the receiving app has read the file.
const DELETION_DELAY_MILLISECONDS = 5 * MILLISECONDS_PER_MINUTE;

/**
 * Shares `file` and deletes it 5 minutes later, or at once when sharing rejects. The next launch deletes a file whose
 * timeout never ran.
 */
export async function shareTemporaryFile(
  { fileSharer, temporaryFiles, clock }: Pick<Services, 'fileSharer' | 'temporaryFiles' | 'clock'>,
  file: SharedFile,
): Promise<void> {
  try {
    await fileSharer.shareFile(file);
  } catch (error) {
    await temporaryFiles.deleteFile(file.uri);
    throw error;
  }
  clock.setTimeout(() => void temporaryFiles.deleteFile(file.uri), DELETION_DELAY_MILLISECONDS);
}
