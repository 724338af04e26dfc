import type { PhotoRepository } from '@/services/PhotoRepository';
import type { PhotoLoader } from '@/services/RecordRepository';

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export function createPhotoLoaders(
  source: Pick<PhotoRepository, 'readPhoto'>,
  photoIds: readonly string[],
  onProgress?: ProgressListener,
): PhotoLoader[] {
  return photoIds.map((id, index) => async () => {
    const thumbnail = await source.readPhoto(id, 'thumbnail');
    const image = await source.readPhoto(id, 'image');
    if (!ArrayBuffer.isView(thumbnail) || !ArrayBuffer.isView(image)) {
      throw new TypeError(`thumbnail and image must be byte arrays; id is ${id}`);
    }
    onProgress?.((index + 1) / photoIds.length);
    return { id, thumbnail, image };
  });
}
