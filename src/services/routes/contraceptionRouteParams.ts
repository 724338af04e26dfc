export type ContraceptionRouteParams = {
  Contraception: undefined;
};
