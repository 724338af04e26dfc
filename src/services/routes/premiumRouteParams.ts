export type PremiumRouteParams = {
  Premium: undefined;
  Themes: undefined;
  DoctorReport: undefined;
};
