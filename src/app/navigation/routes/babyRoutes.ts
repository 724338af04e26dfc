import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import { DiaperFormScreen } from '@/features/baby/forms/DiaperFormScreen';
import { FeedFormScreen } from '@/features/baby/forms/FeedFormScreen';
import { MeasurementFormScreen } from '@/features/baby/forms/MeasurementFormScreen';
import { SleepFormScreen } from '@/features/baby/forms/SleepFormScreen';
import { GrowthScreen } from '@/features/baby/growth/GrowthScreen';
import { CareLogScreen } from '@/features/baby/log/CareLogScreen';
import { BabiesScreen } from '@/features/baby/profile/BabiesScreen';
import { BabyProfileScreen } from '@/features/baby/profile/BabyProfileScreen';
import { BabySetupScreen } from '@/features/baby/profile/BabySetupScreen';
import type { BabyRouteParams } from '@/services/routes/babyRouteParams';

export const BABY_ROUTES: RouteDefinitions<BabyRouteParams> = {
  BabySetup: { getComponent: () => BabySetupScreen, presentation: 'modal' },
  Babies: { getComponent: () => BabiesScreen },
  BabyProfile: { getComponent: () => BabyProfileScreen, presentation: 'modal' },
  CareLog: { getComponent: () => CareLogScreen },
  Growth: { getComponent: () => GrowthScreen },
  FeedForm: { getComponent: () => FeedFormScreen, presentation: 'modal' },
  DiaperForm: { getComponent: () => DiaperFormScreen, presentation: 'modal' },
  SleepForm: { getComponent: () => SleepFormScreen, presentation: 'modal' },
  MeasurementForm: { getComponent: () => MeasurementFormScreen, presentation: 'modal' },
};
