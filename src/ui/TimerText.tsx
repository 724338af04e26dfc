import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatTimer } from '@/i18n/formatDuration';

import { Text } from './Text';
import type { ColorRole } from './theme/palette';
import { TEXT_STYLES } from './theme/typography';

const DIGIT_WIDTH_RATIO = 0.66;

type TimerTextProps = { durationMilliseconds: number; variant?: 'display' | 'title' | 'heading'; color?: ColorRole };

/** Fraunces has no tabular figures, so each digit gets a box of fixed width. */
export function TimerText({ durationMilliseconds, variant = 'title', color }: TimerTextProps): ReactElement {
  const text = formatTimer(durationMilliseconds);
  const digitStyle = { width: TEXT_STYLES[variant].fontSize * DIGIT_WIDTH_RATIO };
  return (
    <View accessible role="timer" aria-label={text} style={{ flexDirection: 'row' }}>
      {text.split('').map((character, index) => (
        <Text
          key={index}
          variant={variant}
          color={color}
          align="center"
          allowFontScaling={false}
          style={character !== ':' && digitStyle}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}
