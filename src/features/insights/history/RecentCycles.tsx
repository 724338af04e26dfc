import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { CycleLegend } from '@/ui/charts/CycleLegend';
import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';

import { CycleHistoryLink } from './CycleHistoryLink';
import { CycleRow } from './CycleRow';
import { getScaleDays } from './getScaleDays';

const VISIBLE_CYCLE_COUNT = 3;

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
