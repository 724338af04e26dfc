import type { NavigatorScreenParams } from '@react-navigation/native';

import type { LocalDate } from '@/domain/dates/localDate';

export type TabParams = { Today: undefined; Calendar: undefined; Insights: undefined; Settings: undefined };

export type CoreRouteParams = {
  Recovery: undefined;
  Welcome: undefined;
  Onboarding: { stepIndex: number };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Dialog: { dialogId: number };
  /** `leadingSection` moves that section to the top of the form. */
  DayLog: { date: LocalDate; leadingSection?: 'temperature' | 'tests' };
  /** Opens at the month of `date`, or of today. */
  EditPeriodDates: { date?: LocalDate } | undefined;
  Confidence: undefined;
  CycleSettings: undefined;
  RegionalSettings: undefined;
  Disclaimer: undefined;
};
