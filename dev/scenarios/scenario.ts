import type { LocalDate } from '@/domain/dates/localDate';
import type { StoredPhoto } from '@/services/PhotoRepository';
import type { StoredRow } from '@/services/RecordRepository';
import type { Services } from '@/services/Services';
import { CURRENT_SCHEMA_VERSION } from '@/storage/migrations';
import {
  getRowId,
  getTableSchema,
  type RecordTableId,
  type Settings,
  type SettingsTableId,
  type TableId,
  type TableRecord,
} from '@/storage/tables';

/** The content of a database. `profile.isOnboarded` defaults to true. */
export type SampleData = { [Id in RecordTableId]?: readonly TableRecord<Id>[] } & {
  [Id in SettingsTableId]?: Partial<Settings<Id>>;
} & { photos?: readonly StoredPhoto[] };

export type ScenarioContext = { today: LocalDate; now: number; timeZone: string };

/** Builds sample data relative to the date on which the scenario is first opened. */
export type Scenario = (context: ScenarioContext) => SampleData;

export function toStoredRows({ photos, ...tables }: SampleData): StoredRow[] {
  const entries = Object.entries({ ...tables, profile: { isOnboarded: true, ...tables.profile } }) as [
    TableId,
    object,
  ][];
  return entries.flatMap(([tableId, content]) =>
    [content].flat().map((input) => {
      const record = getTableSchema(tableId).parse(input);
      return { tableId, rowId: getRowId(tableId, record), data: JSON.stringify(record) };
    }),
  );
}

export async function writeSampleData(
  { recordRepository, photoRepository }: Pick<Services, 'recordRepository' | 'photoRepository'>,
  data: SampleData,
): Promise<void> {
  await recordRepository.createDatabase(CURRENT_SCHEMA_VERSION);
  await recordRepository.writeChanges(toStoredRows(data));
  for (const photo of data.photos ?? []) {
    await photoRepository.savePhoto(photo);
  }
}
