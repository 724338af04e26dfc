import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import { BackupScreen } from '@/features/backup/BackupScreen';
import { RestoreScreen } from '@/features/backup/RestoreScreen';
import { LockSettingsScreen } from '@/features/lock/LockSettingsScreen';
import { PinSetupScreen } from '@/features/lock/PinSetupScreen';
import { DeleteDataScreen } from '@/features/privacy/DeleteDataScreen';
import { DeletionReportScreen } from '@/features/privacy/DeletionReportScreen';
import { DiscreetModeScreen } from '@/features/privacy/DiscreetModeScreen';
import { PrivacyScreen } from '@/features/privacy/PrivacyScreen';
import type { PrivacyRouteParams } from '@/services/routes/privacyRouteParams';

export const PRIVACY_ROUTES: RouteDefinitions<PrivacyRouteParams> = {
  LockSettings: { getComponent: () => LockSettingsScreen },
  PinSetup: { getComponent: () => PinSetupScreen, presentation: 'modal' },
  DiscreetMode: { getComponent: () => DiscreetModeScreen },
  Privacy: { getComponent: () => PrivacyScreen },
  Backup: { getComponent: () => BackupScreen },
  Restore: { getComponent: () => RestoreScreen },
  DeleteData: { getComponent: () => DeleteDataScreen },
  DeletionReport: { getComponent: () => DeletionReportScreen },
};
