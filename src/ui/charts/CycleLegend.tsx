import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FERTILE_WINDOW_CAVEAT } from '@/i18n/cycleLabels';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { PILL_RADIUS } from '@/ui/theme/metrics';
import type { ColorRole } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

function LegendItem({ label, color }: { label: string; color: ColorRole }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap={5} style={styles.item}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="footnote" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

type CycleLegendProps = { hasFertileWindow: boolean; hasLutealPhase?: boolean };

export function CycleLegend({ hasFertileWindow, hasLutealPhase }: CycleLegendProps): ReactElement {
  const { t, i18n } = useLingui();
  return (
    <Column gap={2}>
      <Row isWrapping justify="center" style={{ rowGap: 2 }}>
        <LegendItem label={t`Bleeding`} color="period" />
        {hasFertileWindow && <LegendItem label={t`Fertile window`} color="fertile" />}
        {hasLutealPhase && <LegendItem label={t`Luteal phase`} color="luteal" />}
      </Row>
      {hasFertileWindow && (
        <Text variant="footnote" color="textMuted" align="center">
          {i18n._(FERTILE_WINDOW_CAVEAT)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { maxWidth: '100%' },
  swatch: { width: 10, height: 10, borderRadius: PILL_RADIUS },
});
