import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';

import { isCompletedCycle, isPregnancyCycle } from '@/domain/cycle/cycleKinds';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { CycleLegend } from '@/ui/charts/CycleLegend';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

import { CycleRow } from './CycleRow';
import { getScaleDays } from './getScaleDays';

const VISIBLE_CYCLE_COUNT = 3;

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

export function RecentCycles(): ReactElement {
  const { t } = useLingui();
  const cycles = useCycleAnalysis().cycles.slice(-VISIBLE_CYCLE_COUNT).reverse();
  const scaleDays = getScaleDays(cycles, useToday());
  return (
    <Section title={t`Recent cycles`}>
      <ListGroup>
        {cycles.map((cycle) => (
          <CycleRow key={cycle.startDate} cycle={cycle} scaleDays={scaleDays} />
        ))}
        <CycleHistoryLink />
      </ListGroup>
      <CycleLegend hasFertileWindow={cycles.some((cycle) => cycle.fertileWindow !== null)} />
    </Section>
  );
}
