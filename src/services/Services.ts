import type { ComponentType } from 'react';

import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { DeviceLocale } from './DeviceLocale';
import type { FilePicker } from './FilePicker';
import type { FileSharer } from './FileSharer';
import type { Haptics } from './Haptics';
import type { ChartSurfaceProps, DatePicker } from './NativeViews';
import type { PhotoRepository } from './PhotoRepository';
import type { PregnancyServices } from './PregnancyServices';
import type { PremiumServices } from './PremiumServices';
import type { PrivacyServices } from './PrivacyServices';
import type { RandomSource } from './RandomSource';
import type { RecordRepository } from './RecordRepository';
import type { ReminderServices } from './ReminderServices';
import type { SecureStorage } from './SecureStorage';
import type { TemporaryFiles } from './TemporaryFiles';

/** Everything that touches the device. Each entry point passes one implementation to `<App>`. */
export type Services = PrivacyServices &
  ReminderServices &
  PregnancyServices &
  PremiumServices & {
    clock: Clock;
    appLifecycle: AppLifecycle;
    deviceLocale: DeviceLocale;
    haptics: Haptics;
    randomSource: RandomSource;
    secureStorage: SecureStorage;
    recordRepository: RecordRepository;
    photoRepository: PhotoRepository;
    filePicker: FilePicker;
    fileSharer: FileSharer;
    temporaryFiles: TemporaryFiles;
    datePicker: DatePicker;
    ChartSurface: ComponentType<ChartSurfaceProps>;
  };
