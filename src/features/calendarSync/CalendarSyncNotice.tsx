import { useLingui } from '@lingui/react/macro';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';

import { APP_NAME } from '@/domain/appName';
import { useSettings } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { CalendarAccessNotice } from './CalendarAccessNotice';

/** Why the device calendar does not match the forecast, with the way to fix it. */
export function CalendarSyncNotice(): ReactElement | null {
  const { t } = useLingui();
  const { problem, isEnabled } = useSettings('calendarLink');
  const patchLink = usePatchSettings('calendarLink');

  function clearProblem(): Promise<boolean> {
    return patchLink({ problem: undefined });
  }

  switch (problem) {
    case undefined:
      return null;
    case 'permissionRevoked':
      return isEnabled ? (
        <CalendarAccessNotice
          message={t`The dates there are no longer updated. Allow full calendar access for ${APP_NAME} in your phone’s settings.`}
        />
      ) : null;
    case 'calendarDeleted':
      return (
        <Notice
          tone="neutral"
          icon={CalendarX}
          title={t`Calendar sync is off`}
          message={t`Its calendar was deleted outside the app. You can turn sync on again at any time.`}
          onDismiss={clearProblem}
        />
      );
    case 'writeFailed':
      return (
        <Notice
          tone="warning"
          icon={CalendarX}
          title={t`Your calendar wasn’t updated`}
          message={t`Your phone refused the change, so the dates there may be out of date.`}
        >
          <Button label={t`Try again`} tone="warning" size="small" onPress={clearProblem} />
        </Notice>
      );
  }
}
