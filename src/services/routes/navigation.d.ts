import type { RouteParams } from './routeTypes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
