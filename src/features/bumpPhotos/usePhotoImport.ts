import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { PhotoPickerFailure, PhotoSource, PickedPhoto } from '@/services/PhotoPicker';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/TodayProvider';
import { putRecord } from '@/storage/changes';
import { useSaveChanges } from '@/storage/useSaveChanges';

export type PhotoImportState =
  | { status: 'idle' | 'busy' }
  | PhotoPickerFailure
  // The bytes are kept for a retry, because a camera photo exists nowhere else.
  | { status: 'saveFailed'; photo: PickedPhoto; cause: unknown };

type PhotoImport = {
  state: PhotoImportState;
  importPhoto: (source: PhotoSource) => Promise<void>;
  savePhoto: (photo: PickedPhoto) => Promise<void>;
};

/** Saves a photo with today's date and opens it, so that the date can be corrected. */
export function usePhotoImport(pregnancyId: string): PhotoImport {
  const { photoPicker, photoRepository, randomSource } = useServices();
  const navigation = useNavigation();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const [state, setState] = useState<PhotoImportState>({ status: 'idle' });

  async function savePhoto(photo: PickedPhoto): Promise<void> {
    const id = randomSource.createId();
    setState({ status: 'busy' });
    // The bytes are written first, so that no record refers to a missing photo.
    try {
      await photoRepository.savePhoto({ id, ...photo });
    } catch (cause) {
      setState({ status: 'saveFailed', photo, cause });
      return;
    }
    // After a failure the record stays in the store, and the app offers a retry for it.
    const isSaved = await saveChanges([putRecord('bumpPhotos', { id, pregnancyId, date: today })]);
    setState({ status: 'idle' });
    // The gallery can be closed while the save is pending.
    if (isSaved && navigation.isFocused()) {
      navigation.navigate('BumpPhoto', { pregnancyId, photoId: id });
    }
  }

  async function importPhoto(source: PhotoSource): Promise<void> {
    setState({ status: 'busy' });
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'picked') {
      await savePhoto(result.photo);
    } else {
      setState(result.status === 'cancelled' ? { status: 'idle' } : result);
    }
  }

  return { state, importPhoto, savePhoto };
}
