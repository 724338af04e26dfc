import { File, Paths } from 'expo-file-system';
import { lazy } from 'react';

import type { Services } from '@/services/Services';
import { SqlRepository } from '@/storage/sql/SqlRepository';

import { createExpoSqlFile } from './createExpoSqlFile';
import { createPregnancyServices } from './createPregnancyServices';
import { createPremiumServices } from './createPremiumServices';
import { createPrivacyServices } from './createPrivacyServices';
import { createReminderServices } from './createReminderServices';
import { expoDeviceLocale } from './expoDeviceLocale';
import { expoFilePicker } from './expoFilePicker';
import { expoFileSharer } from './expoFileSharer';
import { expoHaptics } from './expoHaptics';
import { expoRandomSource } from './expoRandomSource';
import { expoSecureStorage } from './expoSecureStorage';
import { expoTemporaryFiles } from './expoTemporaryFiles';
import { nativeAppLifecycle } from './nativeAppLifecycle';
import { nativeDatePicker } from './nativeDatePicker';
import { systemClock } from './systemClock';

export function createDeviceServices(): Services {
  const repository = new SqlRepository({
    file: createExpoSqlFile(new File(Paths.document, 'records.db')),
    secureStorage: expoSecureStorage,
    randomSource: expoRandomSource,
  });
  return {
    clock: systemClock,
    appLifecycle: nativeAppLifecycle,
    deviceLocale: expoDeviceLocale,
    haptics: expoHaptics,
    randomSource: expoRandomSource,
    secureStorage: expoSecureStorage,
    recordRepository: repository,
    photoRepository: repository,
    filePicker: expoFilePicker,
    fileSharer: expoFileSharer,
    temporaryFiles: expoTemporaryFiles,
    datePicker: nativeDatePicker,
    // ECharts is evaluated when the first chart is shown, not at launch.
    ChartSurface: lazy(() => import('./SvgChartSurface')),
    ...createPrivacyServices(),
    ...createReminderServices(),
    ...createPregnancyServices(),
    ...createPremiumServices(),
  };
}
