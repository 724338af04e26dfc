import { File } from 'expo-file-system';

import type { PrivacyServices } from '@/services/PrivacyServices';
import { createSqlBackupArchive } from '@/storage/sql/createSqlBackupArchive';

import { AnalyticsQueue } from './analytics/AnalyticsQueue';
import { createExpoQueueFile } from './analytics/createExpoQueueFile';
import { createExpoSqlFile } from './createExpoSqlFile';
import { expoAppSwitcherCover } from './expoAppSwitcherCover';
import { expoAuthenticator } from './expoAuthenticator';
import { systemClock } from './systemClock';

export function createPrivacyServices(): PrivacyServices {
  return {
    analytics: new AnalyticsQueue({
      endpointUrl: process.env.EXPO_PUBLIC_ANALYTICS_URL,
      clock: systemClock,
      file: createExpoQueueFile(),
    }),
    appSwitcherCover: expoAppSwitcherCover,
    authenticator: expoAuthenticator,
    backupArchive: createSqlBackupArchive((uri) => createExpoSqlFile(new File(uri))),
  };
}
