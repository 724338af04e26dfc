import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import type { LifeStageRouteParams } from '@/services/routes/lifeStageRouteParams';

export const LIFE_STAGE_ROUTES: Partial<RouteDefinitions<LifeStageRouteParams>> = {};
