import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import type { PrivacyRouteParams } from '@/services/routes/privacyRouteParams';

export const PRIVACY_ROUTES: Partial<RouteDefinitions<PrivacyRouteParams>> = {};
