import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useSettings } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { ListRow } from '@/ui/ListRow';

/** Offers the permission that the safety notification of a running session needs, without leaving the counter. */
export function KickNotificationOffer(): ReactElement | null {
  const { t } = useLingui();
  const { appLifecycle, reminderScheduler } = useServices();
  const { problem } = useSettings('reminderState');
  const patchState = usePatchSettings('reminderState');
  if (problem !== 'permissionNeeded' && problem !== 'notificationsBlocked') {
    return null;
  }

  async function requestPermission(): Promise<void> {
    await reminderScheduler.requestPermission();
    await patchState({ problem: undefined });
  }

  return (
    <ListRow
      icon={Bell}
      title={t`Allow notifications`}
      subtitle={t`Get an alert if 2 hours pass without 10 kicks.`}
      onPress={problem === 'permissionNeeded' ? requestPermission : () => appLifecycle.openSystemSettings()}
    />
  );
}
