import { File, Paths } from 'expo-file-system';
import { lazy } from 'react';

import type { Services } from '@/services/Services';
import { createSqlBackupArchive } from '@/storage/sql/createSqlBackupArchive';
import { SqlRepository } from '@/storage/sql/SqlRepository';

import { AnalyticsQueue } from './analytics/AnalyticsQueue';
import { createExpoQueueFile } from './analytics/createExpoQueueFile';
import { bundledAdProvider } from './bundledAdProvider';
import { createExpoDeviceCalendar } from './createExpoDeviceCalendar';
import { createExpoPaymentProvider } from './createExpoPaymentProvider';
import { createExpoSqlFile } from './createExpoSqlFile';
import { createNotifyKitScheduler } from './createNotifyKitScheduler';
import { expoAppSwitcherCover } from './expoAppSwitcherCover';
import { expoAuthenticator } from './expoAuthenticator';
import { expoDeviceLocale } from './expoDeviceLocale';
import { expoFilePicker } from './expoFilePicker';
import { expoFileSharer } from './expoFileSharer';
import { expoHaptics } from './expoHaptics';
import { expoPdfExporter } from './expoPdfExporter';
import { expoRandomSource } from './expoRandomSource';
import { expoSecureStorage } from './expoSecureStorage';
import { expoTemporaryFiles } from './expoTemporaryFiles';
import { expoWakeLock } from './expoWakeLock';
import { nativeAppLifecycle } from './nativeAppLifecycle';
import { nativeDatePicker } from './nativeDatePicker';
import { nativePhoneDialer } from './nativePhoneDialer';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeWindowAppearance } from './nativeWindowAppearance';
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
    analytics: new AnalyticsQueue({
      endpointUrl: process.env.EXPO_PUBLIC_ANALYTICS_URL,
      clock: systemClock,
      file: createExpoQueueFile(),
    }),
    appSwitcherCover: expoAppSwitcherCover,
    authenticator: expoAuthenticator,
    backupArchive: createSqlBackupArchive((uri) => createExpoSqlFile(new File(uri))),
    reminderScheduler: createNotifyKitScheduler(),
    deviceCalendar: createExpoDeviceCalendar(systemClock),
    photoPicker: nativePhotoPicker,
    wakeLock: expoWakeLock,
    phoneDialer: nativePhoneDialer,
    paymentProvider: createExpoPaymentProvider(),
    adProvider: bundledAdProvider,
    pdfExporter: expoPdfExporter,
    windowAppearance: nativeWindowAppearance,
    datePicker: nativeDatePicker,
    // ECharts is evaluated when the first chart is shown, not at launch.
    ChartSurface: lazy(() => import('./SvgChartSurface')),
  };
}
