import type { Analytics } from './Analytics';
import type { AppSwitcherCover } from './AppSwitcherCover';
import type { Authenticator } from './Authenticator';
import type { BackupArchive } from './BackupArchive';

export type PrivacyServices = {
  analytics: Analytics;
  appSwitcherCover: AppSwitcherCover;
  authenticator: Authenticator;
  backupArchive: BackupArchive;
};
