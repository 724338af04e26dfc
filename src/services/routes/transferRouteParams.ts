export type TransferRouteParams = {
  Import: undefined;
};
