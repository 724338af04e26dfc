import type { PhotoRepository } from '@/services/PhotoRepository';
import { useServices } from '@/services/ServicesContext';

import type { Change } from './changes';
import { type RecordStore } from './RecordStore';
import { useStore } from './StoreProvider';
import { useSaveChanges } from './useSaveChanges';

/** Deletes the image bytes that no `bumpPhotos` record refers to, including any left by an earlier interruption. */
async function deleteOrphanedPhotos(store: RecordStore, photoRepository: PhotoRepository): Promise<void> {
  for (const photoId of await photoRepository.listPhotoIds()) {
    if (!store.getRecord('bumpPhotos', photoId)) {
      await photoRepository.deletePhoto(photoId);
    }
  }
}

/** Saves `changes`, and deletes the bytes of the removed photos after the commit, even when that takes a retry. */
export function useSaveDeletions(): (changes: readonly Change[]) => Promise<boolean> {
  const { photoRepository } = useServices();
  const store = useStore();
  const saveChanges = useSaveChanges();
  return async (changes) => {
    if (await saveChanges(changes)) {
      void deleteOrphanedPhotos(store, photoRepository);
      return true;
    }
    const removeListener = store.addSaveStatusListener(() => {
      removeListener();
      void deleteOrphanedPhotos(store, photoRepository);
    });
    return false;
  };
}
