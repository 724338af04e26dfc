import { type PropsWithChildren, type ReactElement, useEffect } from 'react';

import { useFirstChangeTracking } from '@/features/backup/useFirstChangeTracking';
import { LockProvider } from '@/features/lock/LockProvider';
import { AnalyticsProvider } from '@/features/privacy/AnalyticsProvider';
import { DataDeletionProvider } from '@/features/privacy/DataDeletionProvider';
import { useServices } from '@/services/ServicesContext';

import { ScreenViewRecorder } from './navigation/ScreenViewRecorder';

export function PrivacyProviders({ children }: PropsWithChildren): ReactElement {
  const { temporaryFiles } = useServices();
  useFirstChangeTracking();
  // An earlier process can have ended before it deleted an export or a picked file.
  useEffect(() => void temporaryFiles.deleteAllFiles(), [temporaryFiles]);
  return (
    <LockProvider>
      <AnalyticsProvider>
        <DataDeletionProvider>{children}</DataDeletionProvider>
        <ScreenViewRecorder />
      </AnalyticsProvider>
    </LockProvider>
  );
}
