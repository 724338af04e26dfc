export type InsightsRouteParams = {
  Forecast: undefined;
  TrackRecord: undefined;
  CycleHistory: undefined;
};
