import { canPeriodBeLate } from '@/domain/cycle/canPeriodBeLate';
import { toInstant } from '@/domain/dates/instant';
import { addDays, type LocalDate } from '@/domain/dates/localDate';
import { FREE_PREDICTION_COUNT } from '@/domain/premium/getVisiblePredictions';

import type { Reminder, ReminderContent } from './reminder';
import type { ReminderPlanInput } from './ReminderPlanInput';

const PERIOD_LEAD_DAYS = 2;

/** The optional reminders that follow the forecast. They are the same with and without Premium. */
export function listCycleReminders({ history, analysis, settings, timeZone }: ReminderPlanInput): Reminder[] {
  const { hormonalCourse, predictions } = analysis;
  const canBeLate = canPeriodBeLate(history.profile.mode, hormonalCourse);
  const reminders: Reminder[] = [];

  function addReminder(date: LocalDate, content: ReminderContent): void {
    reminders.push({ ...content, key: date, firesAt: toInstant(date, settings.cycleReminderTime, timeZone) });
  }

  predictions.slice(0, FREE_PREDICTION_COUNT).forEach(({ startDate, marginDays, fertileWindow }, index) => {
    const bleed = { startDate, marginDays, isWithdrawalBleed: hormonalCourse !== null };
    if (settings.isFertileWindowReminderEnabled && fertileWindow) {
      addReminder(fertileWindow.startDate, { type: 'fertileWindow' });
    }
    if (settings.isPeriodSoonReminderEnabled) {
      addReminder(addDays(startDate, -PERIOD_LEAD_DAYS), { type: 'periodSoon', ...bleed });
    }
    if (settings.isPeriodLateReminderEnabled && canBeLate && index === 0) {
      addReminder(addDays(startDate, marginDays + 1), { type: 'periodLate', ...bleed });
    }
  });
  return reminders;
}
