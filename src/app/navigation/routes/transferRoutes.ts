import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import type { TransferRouteParams } from '@/services/routes/transferRouteParams';

export const TRANSFER_ROUTES: Partial<RouteDefinitions<TransferRouteParams>> = {};
