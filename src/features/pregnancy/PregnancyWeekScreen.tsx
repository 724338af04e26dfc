import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clampWeekNumber, getGestationalAge } from '@/domain/pregnancy/gestation';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useToday } from '@/services/TodayProvider';
import { useOngoingPregnancy } from '@/storage/pregnancyHooks';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/screen/Screen';
import { UnavailableScreen } from '@/ui/screen/UnavailableScreen';
import { SwipeArea } from '@/ui/SwipeArea';
import { Text } from '@/ui/Text';
import { SCREEN_GUTTER } from '@/ui/theme/metrics';

import { WeekDetails } from './WeekDetails';
import { WeekStrip } from './WeekStrip';

export function PregnancyWeekScreen({ route, navigation }: ScreenProps<'PregnancyWeek'>): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const pregnancy = useOngoingPregnancy();
  if (!pregnancy) {
    return <UnavailableScreen />;
  }
  const currentWeekNumber = clampWeekNumber(getGestationalAge(pregnancy, today).weekNumber);
  const weekNumber = route.params?.weekNumber ?? currentWeekNumber;

  function selectWeek(selectedWeekNumber: number): void {
    navigation.setParams({ weekNumber: clampWeekNumber(selectedWeekNumber) });
  }

  return (
    <Screen
      title={t`Week by week`}
      glow="warning"
      header={<WeekStrip selectedWeekNumber={weekNumber} currentWeekNumber={currentWeekNumber} onSelect={selectWeek} />}
      footer={
        weekNumber !== currentWeekNumber && (
          <Button
            label={t`Back to my week`}
            variant="soft"
            size="small"
            onPress={() => selectWeek(currentWeekNumber)}
          />
        )
      }
    >
      <View style={{ marginHorizontal: -SCREEN_GUTTER }}>
        <SwipeArea onSwipe={(step) => selectWeek(weekNumber + step)}>
          <WeekDetails pregnancy={pregnancy} weekNumber={weekNumber} />
        </SwipeArea>
      </View>
      {pregnancy.babyCount > 1 && (
        <Notice
          tone="neutral"
          icon={Info}
          message={t`This describes one baby. With twins or more, babies are often smaller, checkups more frequent and birth earlier.`}
        />
      )}
      <Text
        variant="caption"
        color="textMuted"
        align="center"
      >{t`Sizes are rough averages, so don’t compare them with a scan. Care differs by country, and your care team’s advice comes first.`}</Text>
    </Screen>
  );
}
