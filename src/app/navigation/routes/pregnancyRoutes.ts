import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import type { PregnancyRouteParams } from '@/services/routes/pregnancyRouteParams';

export const PREGNANCY_ROUTES: Partial<RouteDefinitions<PregnancyRouteParams>> = {};
