import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { MINIMUM_TOUCH_SIZE, SECTION_GAP } from '@/ui/theme/metrics';
import type { ColorRole } from '@/ui/theme/palette';
import { type PressHandler, Touchable } from '@/ui/Touchable';

type CardLinkProps = {
  label: string;
  spokenLabel?: string;
  icon: IconComponent;
  color: ColorRole;
  onPress: PressHandler;
};

/** A secondary action at the bottom of a `Card`. */
export function CardLink({ label, spokenLabel, icon, color, onPress }: CardLinkProps): ReactElement {
  return (
    <Touchable label={spokenLabel ?? label} onPress={() => onPress()} style={styles.row}>
      <Icon icon={icon} color={color} />
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
      <Icon icon={ChevronRight} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MINIMUM_TOUCH_SIZE,
    // The touch targets of consecutive links fill the gap between them.
    marginVertical: -SECTION_GAP / 2,
    paddingVertical: SECTION_GAP / 2,
    paddingLeft: 12,
  },
  label: { flex: 1, marginLeft: 24 },
});
