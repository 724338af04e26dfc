import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { CONTROL_RADIUS, MAXIMUM_FONT_SCALE, MINIMUM_TOUCH_SIZE } from '@/ui/theme/metrics';
import { type ColorRole, type Tone, TONES } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

import type { Option } from './option';
import { Selectable } from './Selectable';
import { splitIntoRows } from './splitIntoRows';

const TILE_GAP = 6;
const LABEL_FONT_SIZE = 12;
// An upper estimate of the mean character width at `LABEL_FONT_SIZE`. Native layout has no min-content width.
const CHARACTER_WIDTH = 6.9;

export type TileOption<Value> = Pick<Option<Value>, 'value' | 'label' | 'spokenLabel' | 'tone'> & {
  renderGlyph: (color: ColorRole) => ReactElement;
};

type TileGroupProps<Value> = {
  label: string;
  /** The tone of each option that has none of its own. */
  tone: Tone;
  options: readonly TileOption<Value>[];
  value: Value | undefined;
  /** Receives `undefined` when the selected tile is pressed again. */
  onChange: (value: Value | undefined) => unknown;
};

function getMinimumTileWidth(label: string, fontScale: number): number {
  const longestWordLength = Math.max(...label.split(' ').map((word) => word.length));
  return Math.max(MINIMUM_TOUCH_SIZE, longestWordLength * CHARACTER_WIDTH * Math.min(fontScale, MAXIMUM_FONT_SCALE));
}

/** An optional single choice among picture tiles, in as many rows as their labels need. */
export function TileGroup<Value extends string | number>({
  label,
  tone,
  options,
  value,
  onChange,
}: TileGroupProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, handleLayout] = useMeasuredWidth();
  const rows = splitIntoRows(options, (row) => {
    const tileWidth = (width + TILE_GAP) / row.length - TILE_GAP;
    return row.every((option) => getMinimumTileWidth(option.label, fontScale) <= tileWidth);
  });

  function renderTile(option: TileOption<Value>): ReactElement {
    const { strong, soft } = TONES[option.tone ?? tone];
    const isSelected = option.value === value;
    return (
      <Selectable
        key={option.value}
        role="radio"
        label={option.spokenLabel ?? option.label}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? undefined : option.value)}
        containerStyle={styles.cell}
        style={[styles.tile, { backgroundColor: colors[isSelected ? strong : soft] }]}
      >
        <Row aria-hidden style={styles.glyph}>
          {option.renderGlyph(isSelected ? 'onAccent' : strong)}
        </Row>
        <Text variant="captionStrong" color={isSelected ? 'onAccent' : 'text'} align="center" style={styles.label}>
          {option.label}
        </Text>
      </Selectable>
    );
  }

  return (
    <Column role="radiogroup" aria-label={label} gap={TILE_GAP} onLayout={handleLayout}>
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex} gap={TILE_GAP} align="stretch">
          {row.map(renderTile)}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  tile: { flexGrow: 1, alignItems: 'center', gap: 4, paddingVertical: 11, borderRadius: CONTROL_RADIUS },
  glyph: { height: 26 },
  label: { fontSize: LABEL_FONT_SIZE, lineHeight: 16 },
});
