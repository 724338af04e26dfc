import { patchSettings } from './changes';
import type { Settings, SettingsTableId } from './tables';
import { useSaveChanges } from './useSaveChanges';

/** Returns a function that saves `fields` into one settings table, and resolves to true after the commit. */
export function usePatchSettings<Id extends SettingsTableId>(
  tableId: Id,
): (fields: Partial<Settings<Id>>) => Promise<boolean> {
  const saveChanges = useSaveChanges();
  return (fields) => saveChanges([patchSettings(tableId, fields)]);
}
