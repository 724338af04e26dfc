import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import { ForecastScreen } from '@/features/forecast/ForecastScreen';
import { TrackRecordScreen } from '@/features/forecast/TrackRecordScreen';
import { CycleHistoryScreen } from '@/features/insights/history/CycleHistoryScreen';
import { CycleReviewScreen } from '@/features/insights/review/CycleReviewScreen';
import type { InsightsRouteParams } from '@/services/routes/insightsRouteParams';

export const INSIGHTS_ROUTES: RouteDefinitions<InsightsRouteParams> = {
  Forecast: { getComponent: () => ForecastScreen },
  TrackRecord: { getComponent: () => TrackRecordScreen },
  CycleHistory: { getComponent: () => CycleHistoryScreen },
  CycleReview: { getComponent: () => CycleReviewScreen },
};
