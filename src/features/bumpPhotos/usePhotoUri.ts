import { useEffect, useState } from 'react';

import type { PhotoRepository, PhotoVariant } from '@/services/PhotoRepository';
import { useServices } from '@/services/ServicesContext';

import { encodeDataUri } from './encodeDataUri';

type PhotoUriState =
  { status: 'loading' } | { status: 'loaded'; uri: string } | { status: 'unreadable'; cause?: unknown };

async function readPhotoUri(
  repository: PhotoRepository,
  photoId: string,
  variant: PhotoVariant,
): Promise<PhotoUriState> {
  try {
    const bytes = await repository.readPhoto(photoId, variant);
    return bytes ? { status: 'loaded', uri: await encodeDataUri(bytes) } : { status: 'unreadable' };
  } catch (cause) {
    return { status: 'unreadable', cause };
  }
}

/** Reads a photo as a data URI, so that the decrypted bytes exist only in memory. */
export function usePhotoUri(photoId: string, variant: PhotoVariant): PhotoUriState {
  const { photoRepository } = useServices();
  const [result, setResult] = useState<{ photoId: string; state: PhotoUriState }>();
  useEffect(() => {
    let isCurrent = true;
    void readPhotoUri(photoRepository, photoId, variant).then((state) => isCurrent && setResult({ photoId, state }));
    return () => {
      isCurrent = false;
    };
  }, [photoRepository, photoId, variant]);
  // After `photoId` changes, `result` still belongs to the previous photo.
  return result?.photoId === photoId ? result.state : { status: 'loading' };
}
