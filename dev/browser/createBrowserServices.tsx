import { get, set } from 'idb-keyval';

import { toInstant, toLocalDate } from '@/domain/dates/instant';
import { patchSettings } from '@/storage/changes';
import { openStore } from '@/storage/openStore';
import { RecordStore } from '@/storage/RecordStore';

import { browserFileHost } from './browserFileHost';
import { DomChartSurface } from './DomChartSurface';
import type { LaunchOptions } from './parseLaunchOptions';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { type DiskContent, FakeDisk } from '../fakes/FakeDisk';
import { getScenario } from '../scenarios/getScenario';
import { writeSampleData } from '../scenarios/scenario';

async function applyOverrides({ recordRepository }: FakeServices, { language, premium }: LaunchOptions): Promise<void> {
  const store = new RecordStore(recordRepository);
  await openStore(store, recordRepository);
  await store.saveChanges([
    ...(language === undefined ? [] : [patchSettings('profile', { language })]),
    ...(premium === undefined ? [] : [patchSettings('entitlement', { isPremium: premium })]),
  ]);
}

/** Each scenario keeps its own data in IndexedDB, and is seeded the first time that it is opened. */
export async function createBrowserServices(options: LaunchOptions): Promise<FakeServices> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const now = options.today ? toInstant(options.today, options.time, timeZone) : Date.now();
  const storageKey = options.scenario ?? 'default';
  const storedContent = await get<DiskContent>(storageKey);
  const disk = new FakeDisk(storedContent, (content) => set(storageKey, content));
  const services = createFakeServices({
    now,
    timeZone,
    disk,
    locale: { languageCodes: [options.language ?? 'en'] },
    fileHost: browserFileHost,
  });
  if (options.scenario && !storedContent) {
    await writeSampleData(
      services,
      getScenario(options.scenario)({ now, timeZone, today: toLocalDate(now, timeZone) }),
    );
  }
  await applyOverrides(services, options);
  services.recordRepository.unreadableReason = options.database;
  return { ...services, ChartSurface: (props) => <DomChartSurface {...props} /> };
}
