import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGestationalAge } from '@/domain/pregnancy/gestation';
import { type BumpPhoto, hasPregnancyEnded, type Pregnancy } from '@/domain/pregnancy/pregnancy';
import { joinLabels } from '@/i18n/joinLabels';
import { formatGestationalAge } from '@/i18n/pregnancyLabels';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { usePregnancyEntries } from '@/storage/pregnancyHooks';
import { useRecord } from '@/storage/readHooks';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/screen/Screen';
import { ScreenList } from '@/ui/screen/ScreenList';
import { UnavailableScreen } from '@/ui/screen/UnavailableScreen';
import { SCREEN_GUTTER } from '@/ui/theme/metrics';
import { Touchable } from '@/ui/Touchable';

import { PhotoCaption } from './PhotoCaption';
import { PhotoFrame } from './PhotoFrame';
import { PhotoImportControls } from './PhotoImportControls';

const CELL_PADDING = 6;

export function BumpPhotosScreen({ route, navigation }: ScreenProps<'BumpPhotos'>): ReactElement {
  const { t } = useLingui();
  const { pregnancyId } = route.params;
  const pregnancy = useRecord('pregnancies', pregnancyId);
  const photos = usePregnancyEntries('bumpPhotos', pregnancyId);
  if (!pregnancy) {
    return <UnavailableScreen />;
  }
  const comparisonRow = (
    <View style={styles.cell}>
      <ListRow
        icon={Columns2}
        tone="warning"
        title={t`Side by side`}
        subtitle={t`Compare any two photos`}
        onPress={() => navigation.navigate('BumpComparison', { pregnancyId })}
      />
    </View>
  );
  return (
    <Screen
      title={t`Bump photos`}
      isScrollable={false}
      footer={!hasPregnancyEnded(pregnancy) && <PhotoImportControls pregnancyId={pregnancyId} />}
    >
      <ScreenList
        visibleRowCount={3}
        data={[...photos].reverse()}
        numColumns={2}
        keyExtractor={(photo) => photo.id}
        renderItem={({ item }) => <PhotoCell photo={item} pregnancy={pregnancy} />}
        ListHeaderComponent={photos.length > 1 ? comparisonRow : undefined}
        ListEmptyComponent={
          <EmptyState
            icon={Camera}
            tone="warning"
            title={t`One photo a week, if you like`}
            message={t`The same spot and pose show the change best. Photos taken here are encrypted and stay out of your camera roll.`}
          />
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

function PhotoCell({ photo, pregnancy }: { photo: BumpPhoto; pregnancy: Pregnancy }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const age = getGestationalAge(pregnancy, photo.date);
  return (
    <Touchable
      label={joinLabels(t`Bump photo`, formatGestationalAge(i18n, age))}
      onPress={() => navigation.navigate('BumpPhoto', { pregnancyId: pregnancy.id, photoId: photo.id })}
      style={[styles.cell, styles.photoCell]}
    >
      <PhotoFrame photoId={photo.id} variant="thumbnail" fit="cover" />
      <PhotoCaption age={age} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER - CELL_PADDING },
  cell: { padding: CELL_PADDING, paddingBottom: 10, gap: 6 },
  photoCell: { width: '50%' },
});
