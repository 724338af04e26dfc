import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ThemeAccess } from '@/domain/premium/themeAccess';
import { THEME_IDS, type ThemeId } from '@/domain/premium/themeSettings';
import { joinLabels } from '@/i18n/joinLabels';
import { Selectable } from '@/ui/forms/Selectable';
import { Icon, type IconComponent } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { getTheme } from '@/ui/theme/getTheme';
import { useTheme } from '@/ui/theme/ThemeContext';

import { useActiveThemeId, useThemeAccess } from './themeHooks';
import { describeThemeAccess, THEME_NAMES } from './themeLabels';
import { ThemeSwatch } from './ThemeSwatch';

const TWO_COLUMN_FONT_SCALE = 1.25;
const ACCESS_ICONS: Partial<Record<ThemeAccess['status'], IconComponent>> = {
  trialRunning: Hourglass,
  trialExpired: Lock,
};

type ThemeTileProps = { themeId: ThemeId; isSelected: boolean; onPress: (access: ThemeAccess) => unknown };

function ThemeTile({ themeId, isSelected, onPress }: ThemeTileProps): ReactElement {
  const { i18n } = useLingui();
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const access = useThemeAccess(themeId);
  const isActive = useActiveThemeId() === themeId;
  const badgeIcon = isActive ? Check : ACCESS_ICONS[access.status];
  const name = i18n._(THEME_NAMES[themeId]);
  return (
    <Selectable
      role="radio"
      label={joinLabels(name, describeThemeAccess(i18n, access))}
      isSelected={isSelected}
      onPress={() => onPress(access)}
      containerStyle={{ width: fontScale < TWO_COLUMN_FONT_SCALE ? '33.33%' : '50%' }}
      style={styles.tile}
    >
      <View style={[styles.outline, { borderColor: isSelected ? colors.accent : 'transparent' }]}>
        <ThemeSwatch colors={getTheme(themeId, isDark).colors} />
      </View>
      {badgeIcon && (
        <View style={[styles.badge, { backgroundColor: isActive ? colors.accent : colors.surfaceMuted }]}>
          <Icon icon={badgeIcon} size={14} color={isActive ? 'onAccent' : 'text'} />
        </View>
      )}
      <Text variant="captionStrong" align="center">
        {name}
      </Text>
    </Selectable>
  );
}

type ThemeGridProps = { selectedThemeId: ThemeId; onSelect: (themeId: ThemeId, access: ThemeAccess) => unknown };

export function ThemeGrid({ selectedThemeId, onSelect }: ThemeGridProps): ReactElement {
  const { t } = useLingui();
  return (
    <View role="radiogroup" aria-label={t`Themes`} style={styles.grid}>
      {THEME_IDS.map((themeId) => (
        <ThemeTile
          key={themeId}
          themeId={themeId}
          isSelected={themeId === selectedThemeId}
          onPress={(access) => onSelect(themeId, access)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, marginHorizontal: -6, marginBottom: 8 },
  tile: { paddingHorizontal: 1, gap: 2 },
  outline: { padding: 3, borderWidth: 2, borderRadius: 25 },
  badge: { position: 'absolute', top: 0, right: 0, padding: 5, borderRadius: 12 },
});
