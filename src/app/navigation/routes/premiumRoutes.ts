import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import { DoctorReportScreen } from '@/features/doctorReport/DoctorReportScreen';
import { PremiumScreen } from '@/features/premium/PremiumScreen';
import { ThemesScreen } from '@/features/themes/ThemesScreen';
import type { PremiumRouteParams } from '@/services/routes/premiumRouteParams';

export const PREMIUM_ROUTES: RouteDefinitions<PremiumRouteParams> = {
  Premium: { getComponent: () => PremiumScreen, presentation: 'modal' },
  Themes: { getComponent: () => ThemesScreen },
  DoctorReport: { getComponent: () => DoctorReportScreen },
};
