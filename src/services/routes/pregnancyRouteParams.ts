export type PregnancyRouteParams = {
  PregnancySetup: undefined;
  EndPregnancy: undefined;
  WarningSigns: undefined;
};
