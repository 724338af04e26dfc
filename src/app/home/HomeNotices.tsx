import type { ReactElement } from 'react';

import { CalendarSyncNotice } from '@/features/calendarSync/CalendarSyncNotice';
import { HealthNotices } from '@/features/healthNotices/HealthNotices';
import { PositiveTestOffer } from '@/features/modes/PositiveTestOffer';
import { ReminderNotices } from '@/features/reminders/ReminderNotices';

/** Messages that need attention, below the main action of Home in every mode. */
export function HomeNotices(): ReactElement {
  return (
    <>
      <HealthNotices />
      <PositiveTestOffer />
      <ReminderNotices />
      <CalendarSyncNotice />
    </>
  );
}
