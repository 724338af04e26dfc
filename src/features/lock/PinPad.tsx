import { useLingui } from '@lingui/react/macro';
import Delete from 'lucide-react-native/icons/delete';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PIN_LENGTH } from '@/domain/privacy/lockRules';
import { useServices } from '@/services/ServicesContext';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { CARD_SHADOW, PILL_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { type PressHandler, Touchable } from '@/ui/Touchable';

import { useIsShortScreen } from './useIsShortScreen';

const DIGIT_ROWS = ['123', '456', '789'];

function PinDots({ digitCount }: { digitCount: number }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  return (
    <Row accessible role="img" aria-label={t`Digits entered: ${digitCount} of ${PIN_LENGTH}`} gap={16}>
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, { borderColor: colors.accent }, index < digitCount && { backgroundColor: colors.accent }]}
        />
      ))}
    </Row>
  );
}

type PinPadProps = {
  /** The pad accepts no digit until the result settles, and then clears. */
  onComplete: (pin: string) => Promise<void>;
  onBiometricsPress?: PressHandler;
  /** Drawn between the dots and the keys until a digit is entered. */
  message?: ReactNode;
  isDisabled?: boolean;
};

export function PinPad({ onComplete, onBiometricsPress, message, isDisabled }: PinPadProps): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const [digits, setDigits] = useState('');
  const keyStyle = [styles.key, { height: useIsShortScreen() ? 52 : 72 }];

  async function appendDigit(digit: string): Promise<void> {
    const pin = digits + digit;
    if (pin.length > PIN_LENGTH) {
      return;
    }
    haptics.playEffect('selection');
    setDigits(pin);
    if (pin.length === PIN_LENGTH) {
      await onComplete(pin);
      setDigits('');
    }
  }

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        label={digit}
        disabled={isDisabled}
        onPress={() => appendDigit(digit)}
        style={[keyStyle, { backgroundColor: colors.surface, boxShadow: CARD_SHADOW }]}
      >
        <Text variant="title">{digit}</Text>
      </Touchable>
    );
  }

  return (
    <Column align="center" gap={10} style={{ paddingTop: 8 }}>
      <PinDots digitCount={digits.length} />
      <View style={styles.message}>{digits === '' && message}</View>
      {DIGIT_ROWS.map((row) => (
        <Row key={row} gap={22}>
          {Array.from(row, renderDigitKey)}
        </Row>
      ))}
      <Row gap={22}>
        {onBiometricsPress ? (
          <Touchable label={t`Face or fingerprint`} onPress={() => onBiometricsPress()} style={keyStyle}>
            <Icon icon={ScanFace} size={28} color="accent" />
          </Touchable>
        ) : (
          <View style={keyStyle} />
        )}
        {renderDigitKey('0')}
        <Touchable
          label={t`Delete the last digit`}
          disabled={digits === ''}
          onPress={() => setDigits(digits.slice(0, -1))}
          style={keyStyle}
        >
          <Icon icon={Delete} size={26} />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 1.5 },
  message: { minHeight: 36, maxWidth: '100%', justifyContent: 'center' },
  key: { width: 72, borderRadius: PILL_RADIUS, alignItems: 'center', justifyContent: 'center' },
});
