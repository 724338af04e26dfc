import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';

import { usePregnancyEntries } from '@/storage/pregnancyHooks';
import { ToolTile } from '@/ui/pregnancy/ToolTile';

export function BumpPhotoTile({ pregnancyId }: { pregnancyId: string }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const photoCount = usePregnancyEntries('bumpPhotos', pregnancyId).length;
  return (
    <ToolTile
      title={t`Bump`}
      caption={photoCount === 0 ? t`Add a photo` : t`${plural(photoCount, { one: '# photo', other: '# photos' })}`}
      icon={Camera}
      tone="warning"
      onPress={() => navigation.navigate('BumpPhotos', { pregnancyId })}
    />
  );
}
