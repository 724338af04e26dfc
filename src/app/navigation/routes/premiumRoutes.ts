import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import type { PremiumRouteParams } from '@/services/routes/premiumRouteParams';

export const PREMIUM_ROUTES: Partial<RouteDefinitions<PremiumRouteParams>> = {};
