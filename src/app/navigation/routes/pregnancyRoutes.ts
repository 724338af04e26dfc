import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import { AppointmentScreen } from '@/features/appointments/AppointmentScreen';
import { AppointmentsScreen } from '@/features/appointments/AppointmentsScreen';
import { BumpComparisonScreen } from '@/features/bumpPhotos/BumpComparisonScreen';
import { BumpPhotoScreen } from '@/features/bumpPhotos/BumpPhotoScreen';
import { BumpPhotosScreen } from '@/features/bumpPhotos/BumpPhotosScreen';
import { ContractionHistoryScreen } from '@/features/contractions/ContractionHistoryScreen';
import { ContractionScreen } from '@/features/contractions/ContractionScreen';
import { ContractionTimerScreen } from '@/features/contractions/ContractionTimerScreen';
import { KickCounterScreen } from '@/features/kickCounter/KickCounterScreen';
import { KickHistoryScreen } from '@/features/kickCounter/KickHistoryScreen';
import { KickSessionScreen } from '@/features/kickCounter/KickSessionScreen';
import { EndPregnancyScreen } from '@/features/pregnancy/EndPregnancyScreen';
import { PastPregnancyScreen } from '@/features/pregnancy/PastPregnancyScreen';
import { PregnanciesScreen } from '@/features/pregnancy/PregnanciesScreen';
import { PregnancySetupScreen } from '@/features/pregnancy/PregnancySetupScreen';
import { PregnancyWeekScreen } from '@/features/pregnancy/PregnancyWeekScreen';
import { WarningSignsScreen } from '@/features/pregnancy/WarningSignsScreen';
import type { PregnancyRouteParams } from '@/services/routes/pregnancyRouteParams';

export const PREGNANCY_ROUTES: RouteDefinitions<PregnancyRouteParams> = {
  PregnancySetup: { getComponent: () => PregnancySetupScreen, presentation: 'modal' },
  EndPregnancy: { getComponent: () => EndPregnancyScreen },
  WarningSigns: { getComponent: () => WarningSignsScreen },
  PregnancyWeek: { getComponent: () => PregnancyWeekScreen },
  Pregnancies: { getComponent: () => PregnanciesScreen },
  PastPregnancy: { getComponent: () => PastPregnancyScreen },
  KickCounter: { getComponent: () => KickCounterScreen },
  KickHistory: { getComponent: () => KickHistoryScreen },
  KickSession: { getComponent: () => KickSessionScreen },
  ContractionTimer: { getComponent: () => ContractionTimerScreen },
  ContractionHistory: { getComponent: () => ContractionHistoryScreen },
  Contraction: { getComponent: () => ContractionScreen, presentation: 'modal' },
  Appointments: { getComponent: () => AppointmentsScreen },
  Appointment: { getComponent: () => AppointmentScreen, presentation: 'modal' },
  BumpPhotos: { getComponent: () => BumpPhotosScreen },
  BumpPhoto: { getComponent: () => BumpPhotoScreen },
  BumpComparison: { getComponent: () => BumpComparisonScreen },
};
