import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Ad } from '@/domain/premium/adCatalog';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { CARD_PADDING, CARD_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { Touchable } from '@/ui/Touchable';
import { useHasLargeText } from '@/ui/useHasLargeText';

import { useVisibleAd } from './useVisibleAd';

/** Outlined and flat, so that it cannot be mistaken for one of the user's own cards. */
export function AdBanner(): ReactElement | null {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { language } = useFormats();
  const { adProvider } = useServices();
  const navigation = useNavigation();
  const ad = useVisibleAd();
  const hasLargeText = useHasLargeText();

  async function openDestination({ destination }: Ad): Promise<void> {
    if (destination.type === 'link') {
      await adProvider.openLink(destination.url);
    } else {
      navigation.navigate(destination.type);
    }
  }

  if (!ad) {
    return null;
  }
  const { title, message } = ad.textByLanguage[language];
  const label = t({ message: 'Ad', comment: 'Labels an advertisement.' });
  const tag = (
    <Text variant="footnote" color="textMuted" style={[styles.label, { backgroundColor: colors.surfaceMuted }]}>
      {label}
    </Text>
  );
  return (
    <Touchable
      label={joinLabels(label, title, message)}
      onPress={() => openDestination(ad)}
      style={[styles.banner, { borderColor: colors.border }]}
    >
      {!hasLargeText && tag}
      <Column gap={0} align="flex-start" isFlexible>
        {hasLargeText && tag}
        <Text variant="captionStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </Column>
      <Icon icon={ad.destination.type === 'link' ? ExternalLink : ChevronRight} size={17} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
  },
  label: { flexShrink: 0, paddingHorizontal: 8, paddingVertical: 3, borderRadius: 8, overflow: 'hidden' },
});
