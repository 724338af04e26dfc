import { useLingui } from '@lingui/react/macro';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';

import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export function CalendarAccessNotice({ message }: { message: string }): ReactElement {
  const { t } = useLingui();
  const { appLifecycle } = useServices();
  return (
    <Notice tone="warning" icon={CalendarX} title={t`No access to your calendar`} message={message}>
      <Button label={t`Open settings`} tone="warning" size="small" onPress={() => appLifecycle.openSystemSettings()} />
    </Notice>
  );
}
