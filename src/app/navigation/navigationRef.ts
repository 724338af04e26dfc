import { createNavigationContainerRef } from '@react-navigation/native';

import type { RouteParams } from '@/services/routes/routeTypes';

/** For navigating from outside a route. */
export const navigationRef = createNavigationContainerRef<RouteParams>();
