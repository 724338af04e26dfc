import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabels } from '@/i18n/joinLabels';
import { Card } from '@/ui/Card';
import { type IconComponent, IconTile } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import type { Tone } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

import type { PaymentProblem } from './paymentProblems';

const TILE_SIZE = 36;

type StageStatus = { text: string; icon: IconComponent; tone: Tone };

function Stage({ name, status: { text, icon, tone } }: { name: string; status: StageStatus }): ReactElement {
  return (
    <Column accessible aria-label={joinLabels(name, text)} isFlexible align="center" gap={1}>
      <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      <Text variant="label" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {text}
      </Text>
    </Column>
  );
}

/** The three stages of a purchase or a restore, and the one at which it stopped. */
export function PaymentStages({ problem }: { problem: PaymentProblem }): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const { stage, stageStatus, isRetryable, tone } = problem;
  const stopped: StageStatus = { text: i18n._(stageStatus), icon: isRetryable ? X : Ellipsis, tone };
  const connected: StageStatus = { text: t`Connected`, icon: Check, tone: 'fertile' };
  const unconfirmed: StageStatus = {
    text: t({ message: 'Not confirmed', context: 'purchase' }),
    icon: Minus,
    tone: 'neutral',
  };
  return (
    <Card style={styles.card}>
      <Row align="flex-start" gap={6}>
        <View style={[styles.connector, { backgroundColor: colors.border }]} />
        <Stage name={t({ message: 'Store', context: 'app store' })} status={stage === 'store' ? stopped : connected} />
        <Stage
          name={t({ message: 'Purchase', context: 'noun' })}
          status={stage === 'purchase' ? stopped : unconfirmed}
        />
        <Stage name={t`Premium`} status={{ text: t`Not on yet`, icon: Minus, tone: 'neutral' }} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6 },
  connector: { position: 'absolute', top: TILE_SIZE / 2 - 1, left: '17%', right: '17%', height: 2 },
  name: { marginTop: 7 },
});
