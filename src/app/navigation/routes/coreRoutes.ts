import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import { OnboardingScreen } from '@/app/onboarding/OnboardingScreen';
import { EditPeriodDatesScreen } from '@/features/calendar/EditPeriodDatesScreen';
import { ConfidenceSheet } from '@/features/cycle/ConfidenceSheet';
import { DayLogScreen } from '@/features/dayLog/DayLogScreen';
import { CycleSettingsScreen } from '@/features/profile/CycleSettingsScreen';
import { DisclaimerScreen } from '@/features/profile/Disclaimer';
import { RegionalSettingsScreen } from '@/features/profile/RegionalSettingsScreen';
import type { CoreRouteParams } from '@/services/routes/coreRouteParams';
import { DialogScreen } from '@/ui/dialogs/DialogScreen';

export const CORE_ROUTES: RouteDefinitions<Omit<CoreRouteParams, 'Recovery' | 'Welcome' | 'Tabs'>> = {
  Onboarding: { getComponent: () => OnboardingScreen },
  Dialog: { getComponent: () => DialogScreen, presentation: 'sheet' },
  DayLog: { getComponent: () => DayLogScreen, presentation: 'modal' },
  EditPeriodDates: { getComponent: () => EditPeriodDatesScreen, presentation: 'modal' },
  Confidence: { getComponent: () => ConfidenceSheet, presentation: 'sheet' },
  CycleSettings: { getComponent: () => CycleSettingsScreen },
  RegionalSettings: { getComponent: () => RegionalSettingsScreen },
  Disclaimer: { getComponent: () => DisclaimerScreen },
};
