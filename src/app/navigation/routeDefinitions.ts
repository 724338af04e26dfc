import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { RouteName, ScreenProps } from '@/services/routes/routeTypes';

export const PRESENTATION_OPTIONS = {
  /** A `Screen` that is pushed. The back swipe of iOS 26 starts anywhere by default, which competes with `SwipeArea`. */
  card: { fullScreenGestureEnabled: false },
  /** A `Screen` that holds a form. */
  modal: { presentation: 'modal' },
  /** A `Sheet`. */
  sheet: { presentation: 'transparentModal', animation: 'fade', contentStyle: { backgroundColor: 'transparent' } },
} satisfies Record<string, NativeStackNavigationOptions>;

export type RouteDefinition<Name extends RouteName> = {
  /** With Metro's inline requires, the screen's module is evaluated when the route first opens. */
  getComponent: () => ComponentType<ScreenProps<Name>>;
  presentation?: keyof typeof PRESENTATION_OPTIONS;
};

export type RouteDefinitions<Params> = { [Name in keyof Params & RouteName]: RouteDefinition<Name> };
