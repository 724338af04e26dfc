import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import { CalendarSyncScreen } from '@/features/calendarSync/CalendarSyncScreen';
import { ContraceptionScreen } from '@/features/contraception/ContraceptionScreen';
import { CourseHistoryScreen } from '@/features/contraception/CourseHistoryScreen';
import { CourseLogScreen } from '@/features/contraception/CourseLogScreen';
import { CourseReminderSheet } from '@/features/contraception/CourseReminderSheet';
import { CourseScreen } from '@/features/contraception/CourseScreen';
import { EntrySheet } from '@/features/contraception/EntrySheet';
import { MissedDoseHelpScreen } from '@/features/contraception/MissedDoseHelpScreen';
import { ReminderIntroductionSheet } from '@/features/reminders/ReminderIntroductionSheet';
import { RemindersScreen } from '@/features/reminders/RemindersScreen';
import type { ContraceptionRouteParams } from '@/services/routes/contraceptionRouteParams';

export const CONTRACEPTION_ROUTES: RouteDefinitions<ContraceptionRouteParams> = {
  Contraception: { getComponent: () => ContraceptionScreen },
  ContraceptionCourse: { getComponent: () => CourseScreen, presentation: 'modal' },
  ContraceptionLog: { getComponent: () => CourseLogScreen },
  ContraceptionEntry: { getComponent: () => EntrySheet, presentation: 'sheet' },
  ContraceptionHistory: { getComponent: () => CourseHistoryScreen },
  ContraceptionReminder: { getComponent: () => CourseReminderSheet, presentation: 'sheet' },
  MissedDoseHelp: { getComponent: () => MissedDoseHelpScreen },
  Reminders: { getComponent: () => RemindersScreen },
  ReminderIntroduction: { getComponent: () => ReminderIntroductionSheet, presentation: 'sheet' },
  CalendarSync: { getComponent: () => CalendarSyncScreen },
};
