import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { WelcomeScreen } from '@/features/profile/WelcomeScreen';
import { RecoveryScreen } from '@/features/recovery/RecoveryScreen';
import { useIsLocked } from '@/services/IsLockedContext';
import type { RouteName, RouteParams } from '@/services/routes/routeTypes';
import { useProfile } from '@/storage/readHooks';
import { useDatabaseState } from '@/storage/StoreProvider';

import { PRESENTATION_OPTIONS, type RouteDefinition } from './routeDefinitions';
import { RouteFrame } from './RouteFrame';
import { BABY_ROUTES } from './routes/babyRoutes';
import { CONTRACEPTION_ROUTES } from './routes/contraceptionRoutes';
import { CORE_ROUTES } from './routes/coreRoutes';
import { INSIGHTS_ROUTES } from './routes/insightsRoutes';
import { LIFE_STAGE_ROUTES } from './routes/lifeStageRoutes';
import { PREGNANCY_ROUTES } from './routes/pregnancyRoutes';
import { PREMIUM_ROUTES } from './routes/premiumRoutes';
import { PRIVACY_ROUTES } from './routes/privacyRoutes';
import { TRANSFER_ROUTES } from './routes/transferRoutes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RouteParams>();

const ROUTE_ENTRIES = Object.entries({
  ...CORE_ROUTES,
  ...INSIGHTS_ROUTES,
  ...PRIVACY_ROUTES,
  ...CONTRACEPTION_ROUTES,
  ...LIFE_STAGE_ROUTES,
  ...PREGNANCY_ROUTES,
  ...BABY_ROUTES,
  ...PREMIUM_ROUTES,
  ...TRANSFER_ROUTES,
}) as [RouteName, RouteDefinition<RouteName>][];

const ROOT_SCREENS = { Recovery: RecoveryScreen, Welcome: WelcomeScreen, Tabs: TabNavigator };

const MODAL_AND_SHEET_ROUTE_NAMES = ROUTE_ENTRIES.flatMap(([name, { presentation = 'card' }]) =>
  presentation === 'card' ? [] : name,
);

/** React Navigation presents a card as a modal when a modal or a sheet is below it. */
function isAboveModalOrSheet(routeKey: string, routes: readonly { key: string; name: RouteName }[]): boolean {
  const routeIndex = routes.findIndex(({ key }) => key === routeKey);
  return routes.some(({ name }, index) => index < routeIndex && MODAL_AND_SHEET_ROUTE_NAMES.includes(name));
}

export function RootNavigator(): ReactElement {
  const isLocked = useIsLocked();
  const { unreadableReason } = useDatabaseState();
  const readableRootName = useProfile().isOnboarded ? 'Tabs' : 'Welcome';
  const rootName = unreadableReason ? 'Recovery' : readableRootName;
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, gestureEnabled: !isLocked }}
      screenLayout={({ route, navigation, options: { presentation }, children }) => {
        const isModal = presentation
          ? presentation === 'modal'
          : isAboveModalOrSheet(route.key, navigation.getState().routes);
        return <RouteFrame isModal={isModal}>{children}</RouteFrame>;
      }}
    >
      <Stack.Screen name={rootName} component={ROOT_SCREENS[rootName]} />
      {/* A change of root screen changes the key, which closes every route above it. */}
      <Stack.Group navigationKey={rootName}>
        {ROUTE_ENTRIES.map(([name, { getComponent, presentation = 'card' }]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={PRESENTATION_OPTIONS[presentation]}
          />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
