export type PhotoVariant = 'image' | 'thumbnail';

/** Both variants are JPEG bytes. */
export type StoredPhoto = { id: string } & Record<PhotoVariant, Uint8Array>;

/** Image bytes in the encrypted database, outside the reactive store. */
export interface PhotoRepository {
  savePhoto(photo: StoredPhoto): Promise<void>;
  /** Null when no photo has `id`. */
  readPhoto(id: string, variant: PhotoVariant): Promise<Uint8Array | null>;
  listPhotoIds(): Promise<string[]>;
  deletePhoto(id: string): Promise<void>;
}
