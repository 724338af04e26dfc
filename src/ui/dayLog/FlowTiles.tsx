import { useLingui } from '@lingui/react/macro';
import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Flow, isBleedingFlow } from '@/domain/dayLog/dayLog';
import { FLOW_LABELS } from '@/i18n/dayLogLabels';
import { TileGroup, type TileOption } from '@/ui/forms/TileGroup';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import type { ColorRole } from '@/ui/theme/palette';

const DROP_COUNTS = { none: 1, spotting: 1, light: 1, medium: 2, heavy: 3 } satisfies Partial<Record<Flow, number>>;

type SelectableFlow = keyof typeof DROP_COUNTS;

function FlowGlyph({ flow, color }: { flow: SelectableFlow; color: ColorRole }): ReactElement {
  return (
    <Row gap={0}>
      {Array.from({ length: DROP_COUNTS[flow] }, (_, index) => (
        <View key={index} style={{ marginHorizontal: -2 }}>
          <Icon
            icon={flow === 'none' ? DropletOff : Droplet}
            size={flow === 'spotting' ? 14 : 18}
            color={color}
            isFilled={isBleedingFlow(flow)}
          />
        </View>
      ))}
    </Row>
  );
}

type FlowTilesProps = { label: string; value: Flow | undefined; onChange: (flow: Flow | undefined) => unknown };

export function FlowTiles(props: FlowTilesProps): ReactElement {
  const { i18n } = useLingui();
  const options = (Object.keys(DROP_COUNTS) as SelectableFlow[]).map((flow): TileOption<Flow> => ({
    value: flow,
    label: i18n._(FLOW_LABELS[flow]),
    tone: flow === 'none' ? 'neutral' : undefined,
    renderGlyph: (color) => <FlowGlyph flow={flow} color={color} />,
  }));
  return <TileGroup tone="period" options={options} {...props} />;
}
