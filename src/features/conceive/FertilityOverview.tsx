import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FertilityOutlook } from '@/domain/conceive/fertilityStage';
import { getMarginMessage } from '@/i18n/cycleLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useCardStyle } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { CARD_PADDING, COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { useIsCompact } from '@/ui/useIsCompact';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

import { CycleTimeline } from './CycleTimeline';
import { useStageText } from './useStageText';

type FertilityOverviewProps = { outlook: FertilityOutlook; badge: ReactNode };

export function FertilityOverview({ outlook, badge }: FertilityOverviewProps): ReactElement {
  const { t, i18n } = useLingui();
  const { formatDate } = useFormats();
  const cardStyle = useCardStyle();
  const isCompact = useIsCompact();
  const [innerWidth, handleLayout] = useMeasuredWidth();
  const { lead, figure, detail } = useStageText(outlook);
  const archRadius = innerWidth / 2 + CARD_PADDING;
  const date = formatDate(outlook.nextPeriod.startDate, 'short');
  const margin = i18n._(getMarginMessage(outlook.nextPeriod.marginDays));
  return (
    <View style={[cardStyle, { borderTopLeftRadius: archRadius, borderTopRightRadius: archRadius }]}>
      <Column gap={0} align="center" style={styles.summary}>
        <View accessible aria-label={joinLabels(lead, figure, detail)}>
          <Text color="textMuted" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {lead}
          </Text>
          <Text variant="display" align="center" style={isCompact && styles.smallFigure}>
            {figure}
          </Text>
          <Text variant="caption" color="textMuted" align="center" style={styles.detail}>
            {detail}
          </Text>
        </View>
        {badge}
      </Column>
      <View onLayout={handleLayout}>
        <CycleTimeline outlook={outlook} width={innerWidth} />
      </View>
      <Row isWrapping justify="space-between" style={styles.dates}>
        <Text variant="footnote" color="textMuted">
          {formatDate(outlook.cycle.startDate, 'short')}
        </Text>
        <Text variant="footnote" color="textMuted">{t`Period: ${date}, ${margin}`}</Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 36, paddingHorizontal: 20 },
  smallFigure: { fontSize: 40, lineHeight: 48 },
  detail: { marginTop: 4 },
  dates: { rowGap: 0 },
});
