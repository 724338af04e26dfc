export type PremiumRouteParams = {
  Premium: undefined;
  DoctorReport: undefined;
};
