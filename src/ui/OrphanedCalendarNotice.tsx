import { useLingui } from '@lingui/react/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import { APP_NAME } from '@/domain/appName';

import { Notice } from './Notice';

/** The synced calendar's id is in the database, so replacing an unreadable one leaves that calendar on the device. */
export function OrphanedCalendarNotice(): ReactElement {
  const { t } = useLingui();
  return (
    <Notice
      tone="warning"
      icon={CalendarDays}
      message={t`If calendar sync was on, delete the “${APP_NAME}” calendar in your calendar app. This app can no longer find it.`}
    />
  );
}
