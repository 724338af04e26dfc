import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PhotoVariant } from '@/services/PhotoRepository';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { CARD_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

import { usePhotoUri } from './usePhotoUri';

const PORTRAIT_ASPECT_RATIO = 3 / 4;

type PhotoFrameProps = { photoId: string; variant: PhotoVariant; fit: 'cover' | 'contain'; aspectRatio?: number };

export function PhotoFrame({
  photoId,
  variant,
  fit,
  aspectRatio = PORTRAIT_ASPECT_RATIO,
}: PhotoFrameProps): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const photo = usePhotoUri(photoId, variant);
  // A thumbnail is inside a labeled button, where a label of its own would be announced a second time.
  const spokenLabel = variant === 'image' ? t`Bump photo` : undefined;
  return (
    <View style={[styles.frame, { aspectRatio, backgroundColor: colors.surfaceMuted }]}>
      {photo.status === 'loading' && <ActivityIndicator color={colors.textMuted} />}
      {photo.status === 'unreadable' && (
        <>
          <Icon icon={ImageOff} size={28} color="textMuted" />
          <Text variant="caption" color="textMuted" align="center">{t`This photo can’t be opened.`}</Text>
        </>
      )}
      {/* The default cachePolicy would write the decrypted image to the disk cache. */}
      {photo.status === 'loaded' && (
        <Image
          accessible={spokenLabel !== undefined}
          accessibilityLabel={spokenLabel}
          source={{ uri: photo.uri }}
          cachePolicy="none"
          contentFit={fit}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 12,
  },
});
