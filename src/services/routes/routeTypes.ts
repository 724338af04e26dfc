import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BabyRouteParams } from './babyRouteParams';
import type { ContraceptionRouteParams } from './contraceptionRouteParams';
import type { CoreRouteParams } from './coreRouteParams';
import type { InsightsRouteParams } from './insightsRouteParams';
import type { LifeStageRouteParams } from './lifeStageRouteParams';
import type { PregnancyRouteParams } from './pregnancyRouteParams';
import type { PremiumRouteParams } from './premiumRouteParams';
import type { PrivacyRouteParams } from './privacyRouteParams';
import type { TransferRouteParams } from './transferRouteParams';

export type RouteParams = CoreRouteParams &
  InsightsRouteParams &
  PrivacyRouteParams &
  ContraceptionRouteParams &
  LifeStageRouteParams &
  PregnancyRouteParams &
  BabyRouteParams &
  PremiumRouteParams &
  TransferRouteParams;

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
