import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { PILL_RADIUS } from '@/ui/theme/metrics';
import type { ColorRole } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

export function LegendItem({ label, marker }: { label: string; marker: ReactElement }): ReactElement {
  return (
    <Row gap={5} style={{ maxWidth: '100%' }}>
      {marker}
      <Text variant="footnote" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

export function LegendSwatch({ color }: { color: ColorRole }): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width: 10, height: 10, borderRadius: PILL_RADIUS, backgroundColor: colors[color] }} />;
}
