import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LegendItem } from '@/ui/charts/LegendItem';
import { Row } from '@/ui/layout';

import { PILL_STATE_LABELS } from './PillCell';
import { PillDisc } from './PillDisc';

const LEGEND_STATES = ['taken', 'late', 'notLogged', 'break'] as const;

export function PillLegend(): ReactElement {
  const { i18n } = useLingui();
  return (
    <Row aria-hidden isWrapping gap={14} style={{ rowGap: 6 }}>
      {LEGEND_STATES.map((state) => (
        <LegendItem
          key={state}
          label={i18n._(PILL_STATE_LABELS[state])}
          marker={
            <View style={{ width: 20, height: 20 }}>
              <PillDisc state={state} text="" />
            </View>
          }
        />
      ))}
    </Row>
  );
}
