import { CURRENT_SCHEMA_VERSION } from '@/storage/migrations';
import { openStore } from '@/storage/openStore';
import { RECORD_TABLES, SETTINGS_TABLES, type TableId } from '@/storage/tables';
import { type SampleData, toStoredRows } from '@dev/scenarios/scenario';

import type { NodeDevice } from './openNodeDevice';

export const TABLE_IDS = Object.keys({ ...RECORD_TABLES, ...SETTINGS_TABLES }) as TableId[];

/** `tables` omits empty tables. Photo bytes are in Base64. */
type DeviceContent = {
  tables: Record<string, Record<string, unknown>>;
  photos: Record<string, { thumbnail: string; image: string }>;
};

export async function writeDeviceContent({ recordRepository, store }: NodeDevice, data: SampleData): Promise<void> {
  await recordRepository.restoreContent({
    schemaVersion: CURRENT_SCHEMA_VERSION,
    rows: toStoredRows(data),
    photoLoaders: (data.photos ?? []).map((photo) => async () => photo),
  });
  await openStore(store, recordRepository);
}

/** Every row of the store by table and row id, and every photo of the repository by id. */
export async function readDeviceContent({ photoRepository, store }: NodeDevice): Promise<DeviceContent> {
  const content: DeviceContent = { tables: {}, photos: {} };
  for (const { tableId, rowId, data } of store.getStoredRows(TABLE_IDS)) {
    content.tables[tableId] ??= {};
    content.tables[tableId][rowId] = JSON.parse(data);
  }
  for (const id of await photoRepository.listPhotoIds()) {
    content.photos[id] = {
      thumbnail: Buffer.from((await photoRepository.readPhoto(id, 'thumbnail')) ?? []).toString('base64'),
      image: Buffer.from((await photoRepository.readPhoto(id, 'image')) ?? []).toString('base64'),
    };
  }
  return content;
}
