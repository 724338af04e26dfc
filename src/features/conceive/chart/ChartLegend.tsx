import { useLingui } from '@lingui/react/macro';
import Circle from 'lucide-react-native/icons/circle';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Square from 'lucide-react-native/icons/square';
import Triangle from 'lucide-react-native/icons/triangle';
import type { ComponentProps, ReactElement } from 'react';

import type { TemperatureChart } from '@/domain/conceive/buildTemperatureChart';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { SIGN_ROWS } from './signRows';

function LegendItem({ label, ...iconProps }: ComponentProps<typeof Icon> & { label: string }): ReactElement {
  return (
    <Row gap={4} style={{ maxWidth: '100%' }}>
      <Icon size={13} {...iconProps} />
      <Text variant="footnote" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

export function ChartLegend({ chart }: { chart: TemperatureChart }): ReactElement {
  const { t, i18n } = useLingui();
  const hasRise = chart.summary.status === 'risen';
  const hasDisturbedReading = chart.days.some(({ reading }) => reading?.type === 'disturbed');
  return (
    <Row aria-hidden isWrapping gap={12} style={{ rowGap: 4 }}>
      {hasRise && <LegendItem label={t`Cover line`} icon={Ellipsis} color="fertile" size={16} />}
      {hasRise && <LegendItem label={t`Higher reading`} icon={Circle} color="accent" size={10} isFilled />}
      {hasDisturbedReading && (
        <LegendItem label={t`Disturbed reading`} icon={Triangle} color="warning" size={11} isFilled />
      )}
      {chart.fertileWindow && (
        <LegendItem label={t`Fertile window`} icon={Square} color="fertileSoft" size={16} isFilled />
      )}
      {SIGN_ROWS.map(({ label, icon, color }) => (
        <LegendItem key={label.id} label={i18n._(label)} icon={icon} color={color} />
      ))}
    </Row>
  );
}
