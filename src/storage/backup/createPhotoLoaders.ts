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
    if (thumbnail === null || image === null) {
      throw new RangeError(`photoIds must name photos of source; received ${id}`);
    }
    onProgress?.((index + 1) / photoIds.length);
    return { id, thumbnail, image };
  });
}
