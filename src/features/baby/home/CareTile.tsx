import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { joinLabels } from '@/i18n/joinLabels';
import { useCardStyle } from '@/ui/Card';
import { Icon, type IconComponent, IconTile } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { type Tone, TONES } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';
import { type PressHandler, Touchable } from '@/ui/Touchable';

type CareTileProps = {
  title: string;
  caption: string;
  /** The spoken description of what a press does. */
  actionLabel: string;
  icon: IconComponent;
  actionIcon?: IconComponent;
  tone: Tone;
  /** Fills the tile while its timer is running. */
  isActive?: boolean;
  onPress: PressHandler;
};

export function CareTile({
  title,
  caption,
  actionLabel,
  icon,
  actionIcon = Plus,
  tone,
  isActive,
  onPress,
}: CareTileProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = useCardStyle();
  const mutedColor = isActive ? 'onAccent' : 'textMuted';
  return (
    <Touchable
      label={joinLabels(actionLabel, caption)}
      onPress={() => onPress()}
      style={[
        cardStyle,
        { flexGrow: 1, paddingHorizontal: 14, paddingVertical: 12 },
        isActive && { backgroundColor: colors[TONES[tone].strong] },
      ]}
    >
      <Row justify="space-between" style={{ marginBottom: 4 }}>
        <IconTile icon={icon} tone={tone} size={36} />
        <Icon icon={actionIcon} color={mutedColor} isFilled={isActive} />
      </Row>
      <Text variant="label" color={isActive ? 'onAccent' : 'text'}>
        {title}
      </Text>
      <Text variant="caption" color={mutedColor}>
        {caption}
      </Text>
    </Touchable>
  );
}
