import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import type { BabyRouteParams } from '@/services/routes/babyRouteParams';

export const BABY_ROUTES: Partial<RouteDefinitions<BabyRouteParams>> = {};
