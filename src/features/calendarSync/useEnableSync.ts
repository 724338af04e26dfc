import { useLingui } from '@lingui/react/macro';

import { APP_NAME } from '@/domain/appName';
import { useRecordEvent } from '@/services/AnalyticsContext';
import type { CalendarAccount } from '@/services/DeviceCalendar';
import { useServices } from '@/services/ServicesContext';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { useConfirmation } from '@/ui/dialogs/useConfirmation';

export type EnableSyncResult = 'enabled' | 'cancelled' | 'permissionDenied' | 'noAccount';

/** Returns a function that asks for consent and for the permission, and then turns sync on. */
export function useEnableSync(): () => Promise<EnableSyncResult> {
  const { t } = useLingui();
  const { deviceCalendar } = useServices();
  const requestConfirmation = useConfirmation();
  const patchLink = usePatchSettings('calendarLink');
  const recordEvent = useRecordEvent();

  function confirmCloudAccount({ name: accountName }: CalendarAccount): Promise<boolean> {
    return requestConfirmation({
      title: t`Send your dates to ${accountName}?`,
      message: t`This phone has no calendar that stays on the device. Your dates would be stored in ${accountName} and show on every device that uses that account.`,
      confirmLabel: t`Use ${accountName}`,
    });
  }

  return async () => {
    const hasConsented = await requestConfirmation({
      title: t`Add your dates to your calendar?`,
      message: t`${APP_NAME} creates its own calendar and leaves the others alone. The app’s encryption and lock don’t apply there: anyone who opens your calendar, and any app with access to it, can see the dates.`,
      confirmLabel: t`Turn on sync`,
    });
    if (!hasConsented) return 'cancelled';
    if ((await deviceCalendar.requestPermission()) !== 'granted') return 'permissionDenied';
    const account = await deviceCalendar.findPreferredAccount();
    if (!account) return 'noAccount';
    if (!account.isOnDevice && !(await confirmCloudAccount(account))) return 'cancelled';
    await patchLink({ isEnabled: true, account, problem: undefined });
    recordEvent({ name: 'sync_enabled' });
    return 'enabled';
  };
}
