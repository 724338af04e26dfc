import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { getKickAdviceInstant } from '@/domain/pregnancy/kickSession';
import { findOngoingPregnancy } from '@/domain/pregnancy/pregnancy';

import type { Reminder } from './reminder';
import type { ReminderPlanInput } from './ReminderPlanInput';

export function listAppointmentReminders({ history, appointments }: ReminderPlanInput): Reminder[] {
  const pregnancy = findOngoingPregnancy(history.pregnancies);
  return appointments.flatMap(({ id, pregnancyId, title, startsAt, reminderLeadMinutes }): Reminder[] => {
    if (pregnancyId !== pregnancy?.id || reminderLeadMinutes === undefined) {
      return [];
    }
    const firesAt = startsAt - reminderLeadMinutes * MILLISECONDS_PER_MINUTE;
    return [{ type: 'appointment', key: id, title, startsAt, firesAt }];
  });
}

export function listKickAdviceReminders({ history, kickSessions }: ReminderPlanInput): Reminder[] {
  const pregnancy = findOngoingPregnancy(history.pregnancies);
  return kickSessions.flatMap((session): Reminder[] => {
    const firesAt = session.pregnancyId === pregnancy?.id ? getKickAdviceInstant(session) : null;
    return firesAt === null ? [] : [{ type: 'kickAdvice', key: session.id, firesAt }];
  });
}
