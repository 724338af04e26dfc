import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContraceptionMethod } from '@/domain/contraception/contraception';
import { joinLabels } from '@/i18n/joinLabels';
import { Icon } from '@/ui/Icon';
import { RowContent } from '@/ui/ListRow';
import { useTheme } from '@/ui/theme/ThemeContext';
import { type PressHandler, Touchable } from '@/ui/Touchable';

import { MethodIllustration } from './pictures/MethodIllustration';

type MethodRowProps = {
  method: ContraceptionMethod;
  title: string;
  subtitle: string;
  onPress: PressHandler;
  /** Replaces the chevron. */
  trailing?: ReactNode;
};

/** A row for the inside of a `Card`, with the drawing of `method` in the position of an icon. */
export function MethodRow({ method, title, subtitle, onPress, trailing }: MethodRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable label={joinLabels(title, subtitle)} onPress={() => onPress()} style={styles.row}>
      <View style={[styles.tile, { backgroundColor: colors.accentSoft }]}>
        <MethodIllustration method={method} size={34} />
      </View>
      <RowContent title={title} subtitle={subtitle} />
      {trailing ?? <Icon icon={ChevronRight} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tile: { padding: 5, borderRadius: 14 },
});
