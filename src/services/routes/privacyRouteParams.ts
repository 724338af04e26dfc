export type PrivacyRouteParams = {
  Restore: undefined;
  DeleteData: undefined;
};
