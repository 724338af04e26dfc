import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { APP_NAME } from '@/domain/appName';
import type { PlannedEvent } from '@/domain/calendarSync/planCalendarEvents';

import { FERTILE_WINDOW_CAVEAT, getMarginMessage } from './cycleLabels';

export type CalendarTextOptions = { i18n: I18n; isDiscreet: boolean };

export function getCalendarTitle({ i18n, isDiscreet }: CalendarTextOptions): string {
  return isDiscreet ? APP_NAME : i18n._(msg`${APP_NAME}: my cycle`);
}

export function getEventTitle(type: PlannedEvent['type'], { i18n, isDiscreet }: CalendarTextOptions): string {
  if (type === 'fertileWindow') {
    return i18n._(isDiscreet ? msg`Note` : msg`Estimated fertile window`);
  }
  const explicitTitle = type === 'period' ? msg`Predicted period` : msg`Predicted withdrawal bleed`;
  return i18n._(isDiscreet ? msg`Reminder` : explicitTitle);
}

export function getEventNotes(event: PlannedEvent, { i18n, isDiscreet }: CalendarTextOptions): string {
  if (isDiscreet) {
    return '';
  }
  if (event.type === 'fertileWindow') {
    return i18n._(FERTILE_WINDOW_CAVEAT);
  }
  const margin = i18n._(getMarginMessage(event.marginDays));
  return i18n._(msg`The start is an estimate: ${margin}.`);
}
