import { useLingui } from '@lingui/react/macro';
import Circle from 'lucide-react-native/icons/circle';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Square from 'lucide-react-native/icons/square';
import Triangle from 'lucide-react-native/icons/triangle';
import type { ReactElement } from 'react';

import type { TemperatureChart } from '@/domain/conceive/buildTemperatureChart';
import { LegendItem } from '@/ui/charts/LegendItem';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';

import { SIGN_ROWS } from './signRows';

export function ChartLegend({ chart }: { chart: TemperatureChart }): ReactElement {
  const { t, i18n } = useLingui();
  const hasRise = chart.summary.status === 'risen';
  const hasDisturbedReading = chart.days.some(({ reading }) => reading?.type === 'disturbed');
  return (
    <Row aria-hidden isWrapping gap={12} style={{ rowGap: 4 }}>
      {hasRise && <LegendItem label={t`Cover line`} marker={<Icon icon={Ellipsis} color="fertile" size={16} />} />}
      {hasRise && (
        <LegendItem label={t`Higher reading`} marker={<Icon icon={Circle} color="accent" size={10} isFilled />} />
      )}
      {hasDisturbedReading && (
        <LegendItem label={t`Disturbed reading`} marker={<Icon icon={Triangle} color="warning" size={11} isFilled />} />
      )}
      {chart.fertileWindow && (
        <LegendItem label={t`Fertile window`} marker={<Icon icon={Square} color="fertileSoft" size={16} isFilled />} />
      )}
      {SIGN_ROWS.map(({ label, icon, color }) => (
        <LegendItem key={label.id} label={i18n._(label)} marker={<Icon icon={icon} color={color} size={13} />} />
      ))}
    </Row>
  );
}
