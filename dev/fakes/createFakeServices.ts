import type { Instant } from '@/domain/dates/instant';
import { selectBundledAd } from '@/domain/premium/adCatalog';
import type { AdProvider } from '@/services/AdProvider';
import type { AppSwitcherCover } from '@/services/AppSwitcherCover';
import type { LocaleSettings } from '@/services/DeviceLocale';
import type { HapticEffect } from '@/services/Haptics';
import type { Services } from '@/services/Services';

import { FakeAnalytics } from './FakeAnalytics';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeAuthenticator } from './FakeAuthenticator';
import { FakeBackupArchive } from './FakeBackupArchive';
import { FakeClock } from './FakeClock';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeDeviceCalendar } from './FakeDeviceCalendar';
import { FakeDisk } from './FakeDisk';
import type { FakeEnvironment } from './FakeEnvironment';
import { FakeFileSystem, type FileHost } from './FakeFileSystem';
import { FakePaymentProvider } from './FakePaymentProvider';
import { FakePdfExporter } from './FakePdfExporter';
import { FakePhoneDialer } from './FakePhoneDialer';
import { FakePhotoPicker } from './FakePhotoPicker';
import { fakeRandomSource } from './fakeRandomSource';
import { FakeReminderScheduler } from './FakeReminderScheduler';
import { FakeRepository } from './FakeRepository';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeWakeLock } from './FakeWakeLock';
import { FakeWindowAppearance } from './FakeWindowAppearance';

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

export type FakeServices = FakeEnvironment & {
  recordRepository: FakeRepository;
  hapticEffects: HapticEffect[];
  analytics: FakeAnalytics;
  appSwitcherCover: AppSwitcherCover & { isEnabled: boolean };
  authenticator: FakeAuthenticator;
  backupArchive: FakeBackupArchive;
  reminderScheduler: FakeReminderScheduler;
  deviceCalendar: FakeDeviceCalendar;
  photoPicker: FakePhotoPicker;
  wakeLock: FakeWakeLock;
  phoneDialer: FakePhoneDialer;
  paymentProvider: FakePaymentProvider;
  adProvider: AdProvider & { openedUrls: string[] };
  pdfExporter: FakePdfExporter;
  windowAppearance: FakeWindowAppearance;
} & Services;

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
  const openedUrls: string[] = [];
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
    analytics: new FakeAnalytics(),
    appSwitcherCover: {
      isEnabled: false,
      async setEnabled(isEnabled) {
        this.isEnabled = isEnabled;
      },
    },
    authenticator: new FakeAuthenticator(),
    backupArchive: new FakeBackupArchive(fileSystem),
    reminderScheduler: new FakeReminderScheduler(environment.clock, disk),
    deviceCalendar: new FakeDeviceCalendar(disk),
    photoPicker: new FakePhotoPicker(),
    wakeLock: new FakeWakeLock(),
    phoneDialer: new FakePhoneDialer(),
    paymentProvider: new FakePaymentProvider(environment),
    adProvider: { openedUrls, selectAd: selectBundledAd, openLink: async (url) => void openedUrls.push(url) },
    pdfExporter: new FakePdfExporter(fileSystem),
    windowAppearance: new FakeWindowAppearance(),
  };
}
