import { type DayLog, isDayLogEmpty } from '@/domain/dayLog/dayLog';

import {
  getRowId,
  type RecordTableId,
  type Settings,
  SETTINGS_ROW_ID,
  type SettingsTableId,
  type TableId,
  type TableRecord,
} from './tables';

/** One element of the list that `RecordStore.saveChanges` applies in a transaction. */
export type Change = { tableId: TableId; rowId: string } & (
  { type: 'put'; record: object } | { type: 'patch'; fields: object } | { type: 'delete' }
);

export function putRecord<Id extends RecordTableId>(tableId: Id, record: TableRecord<Id>): Change {
  return { type: 'put', tableId, rowId: getRowId(tableId, record), record };
}

export function deleteRecord(tableId: RecordTableId, rowId: string): Change {
  return { type: 'delete', tableId, rowId };
}

/** An `undefined` value in `fields` resets that field to its default. */
export function patchSettings<Id extends SettingsTableId>(tableId: Id, fields: Partial<Settings<Id>>): Change {
  return { type: 'patch', tableId, rowId: SETTINGS_ROW_ID, fields };
}

/** Deletes the row when `dayLog` records nothing, so that every stored day log is a logged day. */
export function putDayLog(dayLog: DayLog): Change {
  return isDayLogEmpty(dayLog) ? deleteRecord('dayLogs', dayLog.date) : putRecord('dayLogs', dayLog);
}
