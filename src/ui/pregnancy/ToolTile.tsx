import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { joinLabels } from '@/i18n/joinLabels';
import { useCardStyle } from '@/ui/Card';
import { type IconComponent, IconTile } from '@/ui/Icon';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import type { Tone } from '@/ui/theme/palette';
import { type PressHandler, Touchable } from '@/ui/Touchable';

// In a narrower window, the longest titles do not fit beside the icon.
const MINIMUM_HORIZONTAL_LAYOUT_WIDTH = 390;

type ToolTileProps = { title: string; caption: string; icon: IconComponent; tone: Tone; onPress: PressHandler };

/** A shortcut on the pregnancy Home. It fills the height of its `Grid` cell. */
export function ToolTile({ title, caption, icon, tone, onPress }: ToolTileProps): ReactElement {
  const cardStyle = useCardStyle();
  const { width, fontScale } = useWindowDimensions();
  const isHorizontal = width / fontScale >= MINIMUM_HORIZONTAL_LAYOUT_WIDTH;
  return (
    <Touchable
      label={joinLabels(title, caption)}
      onPress={() => onPress()}
      style={[cardStyle, styles.tile, isHorizontal && styles.horizontal, { padding: isHorizontal ? 10 : 14 }]}
    >
      <IconTile icon={icon} tone={tone} size={36} />
      <Column gap={0} style={styles.text}>
        <Text variant="label" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 8, minHeight: 70 },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
  title: { fontSize: 15 },
});
