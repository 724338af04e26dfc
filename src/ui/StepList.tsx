import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from './layout';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import { COMPACT_FONT_SCALE } from './theme/metrics';
import { type Tone, TONES } from './theme/palette';
import { useTheme } from './theme/ThemeContext';

type StepListProps = { steps: readonly { text: string; detail?: string }[]; tone?: Tone };

/** Numbered instructions, joined by a line. */
export function StepList({ steps, tone = 'accent' }: StepListProps): ReactElement {
  const { colors } = useTheme();
  const { strong, soft } = TONES[tone];
  const fillStyle = { backgroundColor: colors[soft] };
  return (
    <View>
      {steps.map(({ text, detail }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={text} accessible align="flex-start">
            {!isLast && <View style={[styles.connector, fillStyle]} />}
            <View style={[styles.number, fillStyle]}>
              <Text variant="captionStrong" color={strong} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {index + 1}
              </Text>
            </View>
            <Column gap={2} isFlexible style={{ paddingTop: 3, paddingBottom: isLast ? 0 : 16 }}>
              <Text variant={detail === undefined ? 'body' : 'label'}>{text}</Text>
              <Subtitle text={detail} />
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  number: { width: 28, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  connector: { position: 'absolute', top: 0, bottom: 0, left: 13, width: 2 },
});
