import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import { ExportScreen } from '@/features/transfer/ExportScreen';
import { ImportScreen } from '@/features/transfer/ImportScreen';
import type { TransferRouteParams } from '@/services/routes/transferRouteParams';

export const TRANSFER_ROUTES: RouteDefinitions<TransferRouteParams> = {
  Import: { getComponent: () => ImportScreen },
  Export: { getComponent: () => ExportScreen },
};
