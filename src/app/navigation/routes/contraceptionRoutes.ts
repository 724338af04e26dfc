import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import type { ContraceptionRouteParams } from '@/services/routes/contraceptionRouteParams';

export const CONTRACEPTION_ROUTES: Partial<RouteDefinitions<ContraceptionRouteParams>> = {};
