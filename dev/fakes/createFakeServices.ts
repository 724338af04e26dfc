import type { Instant } from '@/domain/dates/instant';
import type { LocaleSettings } from '@/services/DeviceLocale';
import type { HapticEffect } from '@/services/Haptics';
import type { Services } from '@/services/Services';

import { createFakePregnancyServices, type FakePregnancyServices } from './createFakePregnancyServices';
import { createFakePremiumServices, type FakePremiumServices } from './createFakePremiumServices';
import { createFakePrivacyServices, type FakePrivacyServices } from './createFakePrivacyServices';
import { createFakeReminderServices, type FakeReminderServices } from './createFakeReminderServices';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClock } from './FakeClock';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeDisk } from './FakeDisk';
import type { FakeEnvironment } from './FakeEnvironment';
import { FakeFileSystem, type FileHost } from './FakeFileSystem';
import { fakeRandomSource } from './fakeRandomSource';
import { FakeRepository } from './FakeRepository';
import { FakeSecureStorage } from './FakeSecureStorage';

const BRITISH_LOCALE: LocaleSettings = {
  languageCodes: ['en'],
  regionCode: 'GB',
  temperatureUnit: 'celsius',
  measurementSystem: 'metric',
  uses24HourClock: true,
  firstWeekdayIndex: 1,
};

type FakeServicesOptions = {
  now: Instant;
  timeZone: string;
  locale?: Partial<LocaleSettings>;
  disk?: FakeDisk;
  fileHost?: FileHost;
};

export type FakeServices = FakeEnvironment &
  FakePrivacyServices &
  FakeReminderServices &
  FakePregnancyServices &
  FakePremiumServices & { recordRepository: FakeRepository; hapticEffects: HapticEffect[] } & Services;

export function createFakeServices({
  now,
  timeZone,
  locale,
  disk = new FakeDisk(),
  fileHost,
}: FakeServicesOptions): FakeServices {
  const fileSystem = new FakeFileSystem(disk, fileHost);
  const environment = { clock: new FakeClock(now, timeZone), appLifecycle: new FakeAppLifecycle(), disk, fileSystem };
  const repository = new FakeRepository(disk);
  const hapticEffects: HapticEffect[] = [];
  return {
    ...environment,
    hapticEffects,
    haptics: { playEffect: (effect) => hapticEffects.push(effect) },
    deviceLocale: { getSettings: () => ({ ...BRITISH_LOCALE, ...locale }) },
    randomSource: fakeRandomSource,
    secureStorage: new FakeSecureStorage(disk),
    recordRepository: repository,
    photoRepository: repository,
    filePicker: fileSystem,
    fileSharer: fileSystem,
    temporaryFiles: fileSystem,
    datePicker: { presentation: 'inline', View: FakeDatePicker },
    ChartSurface: () => null,
    ...createFakePrivacyServices(environment),
    ...createFakeReminderServices(environment),
    ...createFakePregnancyServices(environment),
    ...createFakePremiumServices(environment),
  };
}
