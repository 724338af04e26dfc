import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';

import { isCompletedCycle, isPregnancyCycle } from '@/domain/cycle/cyclePredicates';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { ListRow } from '@/ui/ListRow';

export function CycleHistoryLink(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const cycleCount = useCycleAnalysis().cycles.filter(
    (cycle) => isCompletedCycle(cycle) && !isPregnancyCycle(cycle),
  ).length;
  return (
    <ListRow
      icon={RotateCcwClock}
      title={t`Cycle history`}
      subtitle={t({ message: plural(cycleCount, { one: '# completed cycle', other: '# completed cycles' }) })}
      onPress={() => navigation.navigate('CycleHistory')}
    />
  );
}
