import type { RouteDefinitions } from '@/app/navigation/routeDefinitions';
import { ConceiveGuideScreen } from '@/features/conceive/ConceiveGuideScreen';
import { FertilityScreen } from '@/features/conceive/FertilityScreen';
import { OvulationTestFormScreen } from '@/features/conceive/OvulationTestFormScreen';
import { OvulationTestsScreen } from '@/features/conceive/OvulationTestsScreen';
import { TemperatureEntryScreen } from '@/features/conceive/TemperatureEntryScreen';
import { ModeSwitchSheet } from '@/features/modes/ModeSwitchSheet';
import type { LifeStageRouteParams } from '@/services/routes/lifeStageRouteParams';

export const LIFE_STAGE_ROUTES: RouteDefinitions<LifeStageRouteParams> = {
  ModeSwitch: { getComponent: () => ModeSwitchSheet, presentation: 'sheet' },
  Fertility: { getComponent: () => FertilityScreen },
  TemperatureEntry: { getComponent: () => TemperatureEntryScreen, presentation: 'modal' },
  OvulationTests: { getComponent: () => OvulationTestsScreen },
  OvulationTestForm: { getComponent: () => OvulationTestFormScreen, presentation: 'modal' },
  ConceiveGuide: { getComponent: () => ConceiveGuideScreen },
};
