import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import type { InsightsRouteParams } from '@/services/routes/insightsRouteParams';

export const INSIGHTS_ROUTES: Partial<RouteDefinitions<InsightsRouteParams>> = {};
