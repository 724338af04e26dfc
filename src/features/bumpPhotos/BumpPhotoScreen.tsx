import { useLingui } from '@lingui/react/macro';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { getGestationalAge } from '@/domain/pregnancy/gestation';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useToday } from '@/services/TodayProvider';
import { deleteRecord, putRecord } from '@/storage/changes';
import { usePregnancyEntries } from '@/storage/pregnancyHooks';
import { useRecord } from '@/storage/readHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { useSaveDeletions } from '@/storage/useSaveDeletions';
import { IconButton } from '@/ui/Button';
import { useConfirmation } from '@/ui/dialogs/useConfirmation';
import { DateField } from '@/ui/forms/PickerFields';
import { Screen } from '@/ui/screen/Screen';
import { SwipeArea } from '@/ui/SwipeArea';

import { PhotoCaption } from './PhotoCaption';
import { PhotoFrame } from './PhotoFrame';
import { PhotoStepper } from './PhotoStepper';

export function BumpPhotoScreen({ route, navigation }: ScreenProps<'BumpPhoto'>): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const saveDeletions = useSaveDeletions();
  const saveChanges = useSaveChanges();
  const requestConfirmation = useConfirmation();
  const { pregnancyId, photoId } = route.params;
  const pregnancy = useRecord('pregnancies', pregnancyId);
  const photos = usePregnancyEntries('bumpPhotos', pregnancyId);
  const photoIndex = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[photoIndex];

  function showPhoto(index: number): void {
    navigation.setParams({ photoId: photos[index]?.id ?? photoId });
  }

  async function deletePhoto(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t`Delete this photo?`,
      message: t`This can’t be undone.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await saveDeletions([deleteRecord('bumpPhotos', photoId)]);
    }
  }

  return (
    <Screen
      title={t`Bump photo`}
      titleAction={<IconButton label={t`Delete photo`} icon={Trash2} onPress={deletePhoto} />}
    >
      {pregnancy && photo && (
        <>
          <SwipeArea onSwipe={(step) => showPhoto(photoIndex + step)}>
            <PhotoFrame photoId={photoId} variant="image" fit="contain" />
          </SwipeArea>
          <PhotoStepper index={photoIndex} photoCount={photos.length} onChange={showPhoto}>
            <PhotoCaption age={getGestationalAge(pregnancy, photo.date)} />
          </PhotoStepper>
          <DateField
            label={t({ message: 'Taken on', context: 'photos' })}
            value={photo.date}
            minimumDate={pregnancy.gestationalStartDate}
            maximumDate={pregnancy.endDate ?? today}
            onChange={(date) =>
              saveChanges([putRecord('bumpPhotos', { ...photo, date })], { undoMessage: t`Date changed` })
            }
          />
        </>
      )}
    </Screen>
  );
}
