import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Column, Row } from './layout';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import { CARD_PADDING, CARD_RADIUS, CARD_SHADOW } from './theme/metrics';
import { type Tone, TONES } from './theme/palette';
import { useTheme } from './theme/ThemeContext';

/** Without `tone`, a raised surface. With one, a flat tinted panel. */
export function useCardStyle(tone?: Tone): ViewStyle {
  const { colors } = useTheme();
  return {
    borderRadius: CARD_RADIUS,
    padding: CARD_PADDING,
    backgroundColor: colors[tone ? TONES[tone].soft : 'surface'],
    boxShadow: tone ? undefined : CARD_SHADOW,
  };
}

type CardProps = PropsWithChildren<{
  title?: string;
  subtitle?: string;
  /** Drawn opposite `title`. A string is drawn as a muted caption. */
  accessory?: ReactNode;
  tone?: Tone;
  gap?: number;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({ title, subtitle, accessory, tone, gap, style, children }: CardProps): ReactElement {
  const cardStyle = useCardStyle(tone);
  return (
    <Column gap={gap} style={[cardStyle, style]}>
      {title !== undefined && (
        <Row isWrapping justify="space-between" style={{ rowGap: 4 }}>
          <Column gap={2} style={{ flexShrink: 1 }}>
            <Text variant="label" role="heading">
              {title}
            </Text>
            <Subtitle text={subtitle} />
          </Column>
          {typeof accessory === 'string' ? (
            <Text variant="caption" color="textMuted">
              {accessory}
            </Text>
          ) : (
            accessory
          )}
        </Row>
      )}
      {children}
    </Column>
  );
}
