import type { LocalDate } from '@/domain/dates/localDate';

export type InsightsRouteParams = {
  Forecast: undefined;
  TrackRecord: undefined;
  CycleHistory: undefined;
  CycleReview: { startDate: LocalDate };
};
