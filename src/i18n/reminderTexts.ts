import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { APP_NAME } from '@/domain/appName';
import { toLocalDate, toLocalTime } from '@/domain/dates/instant';
import type { ReminderContent } from '@/domain/reminders/reminder';
import type { ReminderAction } from '@/services/ReminderScheduler';

import { DOSE_ACTION_LABELS } from './contraceptionLabels';
import type { DateFormats } from './createDateFormats';
import { FERTILE_WINDOW_CAVEAT, getMarginMessage } from './cycleLabels';

export type ReminderTextOptions = { i18n: I18n; formats: DateFormats; timeZone: string; isDiscreet: boolean };

type ReminderText = { title: string; body: string };

function getScheduleEndText(i18n: I18n): ReminderText {
  return { title: i18n._(msg`Reminder`), body: i18n._(msg`Open the app to keep reminders coming.`) };
}

function getDiscreetText({ type }: ReminderContent, i18n: I18n): ReminderText {
  switch (type) {
    case 'kickAdvice':
      return { title: i18n._(msg`Urgent: open ${APP_NAME} now`), body: i18n._(msg`Don’t wait until tomorrow.`) };
    case 'scheduleEnd':
      return getScheduleEndText(i18n);
    case 'dose':
    case 'doseRepeat':
    case 'doseSnooze':
    case 'temperature':
      return { title: i18n._(msg`Reminder`), body: i18n._(msg`It’s time.`) };
    default:
      return { title: i18n._(msg`Reminder`), body: i18n._(msg`Open ${APP_NAME} to see it.`) };
  }
}

function getExplicitText(content: ReminderContent, { i18n, formats, timeZone }: ReminderTextOptions): ReminderText {
  switch (content.type) {
    case 'dose':
      return { title: i18n._(DOSE_ACTION_LABELS[content.dose.action]), body: i18n._(msg`Log it when it’s done.`) };
    case 'doseRepeat':
    case 'doseSnooze':
      return { title: i18n._(DOSE_ACTION_LABELS[content.dose.action]), body: i18n._(msg`It isn’t logged yet.`) };
    case 'doseAdvance': {
      const date = formats.formatDate(content.dose.date, 'long');
      const title = content.dose.action === 'getInjection' ? msg`Next injection on ${date}` : msg`Replace by ${date}`;
      return { title: i18n._(title), body: i18n._(msg`Book an appointment if you don’t have one yet.`) };
    }
    case 'periodSoon': {
      const expectedDate = `${formats.formatDate(content.startDate, 'long')}, ${i18n._(getMarginMessage(content.marginDays))}`;
      const title = content.isWithdrawalBleed ? msg`Your bleed may start soon` : msg`Your period may start soon`;
      return { title: i18n._(title), body: i18n._(msg`Expected ${expectedDate}`) };
    }
    case 'periodLate': {
      const expectedDate = formats.formatDate(content.startDate, 'long');
      const title = content.isWithdrawalBleed ? msg`No bleed logged` : msg`Period is late`;
      return { title: i18n._(title), body: i18n._(msg`Expected ${expectedDate}`) };
    }
    case 'fertileWindow':
      return { title: i18n._(msg`Your fertile window may start today`), body: i18n._(FERTILE_WINDOW_CAVEAT) };
    case 'dailyLog':
      return { title: i18n._(msg`How is today?`), body: i18n._(msg`Nothing logged yet`) };
    case 'temperature':
      return { title: i18n._(msg`Take your temperature`), body: i18n._(msg`Measure before you get up.`) };
    case 'appointment': {
      const date = formats.formatDateTitle(toLocalDate(content.startsAt, timeZone), 'longWithWeekday');
      return { title: content.title, body: `${date}, ${formats.formatTime(toLocalTime(content.startsAt, timeZone))}` };
    }
    case 'kickAdvice':
      return { title: i18n._(msg`Call your maternity unit now`), body: i18n._(msg`Don’t wait until tomorrow.`) };
    case 'scheduleEnd':
      return getScheduleEndText(i18n);
  }
}

export function getReminderText(content: ReminderContent, options: ReminderTextOptions): ReminderText {
  return options.isDiscreet ? getDiscreetText(content, options.i18n) : getExplicitText(content, options);
}

export function getReminderActions(content: ReminderContent, options: ReminderTextOptions): ReminderAction[] {
  if (!('dose' in content) || content.type === 'doseAdvance' || content.dose.action === 'replaceDevice') {
    return [];
  }
  const { i18n, isDiscreet } = options;
  const isPill = content.dose.action === 'takePill' || content.dose.action === 'takeBreakPill';
  return [
    {
      id: 'logDose',
      label: i18n._(
        isPill && !isDiscreet
          ? msg({ message: 'Taken', context: 'pill' })
          : msg({ message: 'Done', context: 'completed task' }),
      ),
    },
    { id: 'snooze', label: i18n._(msg`Snooze`) },
  ];
}
