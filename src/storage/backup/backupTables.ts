import { RECORD_TABLES, SETTINGS_TABLES, type TableId } from '@/storage/tables';

/** These belong to the device or its store account. A backup omits them, and a restore leaves them unchanged. */
export const DEVICE_TABLE_IDS: readonly TableId[] = [
  'analyticsSettings',
  'backupStatus',
  'calendarLink',
  'entitlement',
  'lockSettings',
  'reminderState',
  'themeTrials',
];

export function isBackupTableId(tableId: string): tableId is TableId {
  return !DEVICE_TABLE_IDS.includes(tableId as TableId);
}

export const BACKUP_TABLE_IDS = Object.keys({ ...RECORD_TABLES, ...SETTINGS_TABLES }).filter(isBackupTableId);
