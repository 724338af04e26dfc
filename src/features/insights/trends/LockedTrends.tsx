import { useLingui } from '@lingui/react/macro';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { ListGroup } from '@/ui/ListGroup';
import { LockedRow } from '@/ui/LockedRow';
import { Section } from '@/ui/Section';

export function LockedTrends(): ReactElement {
  const { t } = useLingui();
  return (
    <Section title={t`More with Premium`}>
      <ListGroup>
        <LockedRow icon={ChartLine} tone="accent" title={t`Cycle length`} subtitle={t`A chart of how it changes`} />
        <LockedRow
          icon={Repeat}
          tone="period"
          title={t`Patterns`}
          subtitle={t`What repeats, when, and in how many cycles`}
        />
        <LockedRow
          icon={ChartNoAxesColumn}
          tone="fertile"
          title={t`By cycle day`}
          subtitle={t`Symptoms, mood, pain and energy`}
        />
      </ListGroup>
    </Section>
  );
}
