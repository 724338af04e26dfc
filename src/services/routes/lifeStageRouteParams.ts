export type LifeStageRouteParams = {
  ModeSwitch: undefined;
};
