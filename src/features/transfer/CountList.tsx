import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabels } from '@/i18n/joinLabels';
import { type IconComponent, IconTile } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { type Tone, TONES } from '@/ui/theme/palette';
import { useTheme } from '@/ui/theme/ThemeContext';

export type CountItem = { name: string; count: number; icon: IconComponent; tone: Tone };

/** One bar for each item, scaled to the largest count. Items with a count of 0 are omitted. */
export function CountList({ items }: { items: readonly CountItem[] }): ReactElement {
  const { i18n } = useLingui();
  const { colors } = useTheme();
  const maximumCount = Math.max(...items.map(({ count }) => count));

  function renderItem({ name, count, icon, tone }: CountItem): ReactElement {
    // Groups the digits as a plural message does.
    const countText = count.toLocaleString(i18n.locale);
    return (
      <Row key={name} accessible aria-label={joinLabels(name, countText)}>
        <IconTile icon={icon} tone={tone} size={34} />
        <Column gap={4} isFlexible>
          <Row isWrapping justify="space-between" gap={0}>
            <Text>{name}</Text>
            <Text variant="label">{countText}</Text>
          </Row>
          <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(count / maximumCount) * 100}%`,
                  backgroundColor: colors[TONES[tone].strong],
                  opacity: 0.6,
                },
              ]}
            />
          </View>
        </Column>
      </Row>
    );
  }

  return <Column style={styles.list}>{items.filter(({ count }) => count > 0).map(renderItem)}</Column>;
}

const styles = StyleSheet.create({
  list: { paddingBottom: 4 },
  bar: { height: 5, minWidth: 5, borderRadius: 2.5 },
});
