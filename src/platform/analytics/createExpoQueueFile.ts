import { File, Paths } from 'expo-file-system';

import { deleteFileIfPresent } from '@/platform/deleteFileIfPresent';

import type { QueueFile } from './AnalyticsQueue';

/** The file is in the cache directory, which device backups exclude. */
export function createExpoQueueFile(): QueueFile {
  const file = new File(Paths.cache, 'analytics-queue.json');
  return {
    readText: async () => (file.exists ? file.text() : null),
    writeText: (text) => file.write(text),
    deleteFile: async () => deleteFileIfPresent(file.uri),
  };
}
