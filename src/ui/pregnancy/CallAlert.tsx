import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';

import { joinLabels } from '@/i18n/joinLabels';
import { useServices } from '@/services/ServicesContext';
import { Notice } from '@/ui/Notice';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { CallButton } from './CallButton';

type CallAlertProps = PropsWithChildren<{ title: string; message: string; phoneNumber: string | undefined }>;

/** Urgent advice to call. It is spoken and plays a haptic warning when it appears. */
export function CallAlert({ title, message, phoneNumber, children }: CallAlertProps): ReactElement {
  const { haptics } = useServices();
  useAnnouncement(joinLabels(title, message));
  useEffect(() => {
    haptics.playEffect('warning');
  }, [haptics]);
  return (
    <Notice tone="period" icon={TriangleAlert} title={title} message={message}>
      <CallButton phoneNumber={phoneNumber} />
      {children}
    </Notice>
  );
}
