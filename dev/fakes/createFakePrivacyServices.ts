import type { AppSwitcherCover } from '@/services/AppSwitcherCover';

import { FakeAnalytics } from './FakeAnalytics';
import { FakeAuthenticator } from './FakeAuthenticator';
import { FakeBackupArchive } from './FakeBackupArchive';
import type { FakeEnvironment } from './FakeEnvironment';

export type FakePrivacyServices = {
  analytics: FakeAnalytics;
  appSwitcherCover: AppSwitcherCover & { isEnabled: boolean };
  authenticator: FakeAuthenticator;
  backupArchive: FakeBackupArchive;
};

export function createFakePrivacyServices({ fileSystem }: FakeEnvironment): FakePrivacyServices {
  return {
    analytics: new FakeAnalytics(),
    appSwitcherCover: {
      isEnabled: false,
      async setEnabled(isEnabled) {
        this.isEnabled = isEnabled;
      },
    },
    authenticator: new FakeAuthenticator(),
    backupArchive: new FakeBackupArchive(fileSystem),
  };
}
