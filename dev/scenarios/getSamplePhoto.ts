import { toByteArray } from 'base64-js';

import type { PickedPhoto } from '@/services/PhotoPicker';

import samplePhotos from './samplePhotos.json';

/** One of five drawn JPEGs of a growing bump. `index` wraps around. */
export function getSamplePhoto(index: number): PickedPhoto {
  const bytes = toByteArray(samplePhotos[index % samplePhotos.length] as string);
  return { image: bytes, thumbnail: bytes };
}
