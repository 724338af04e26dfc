import type { PhotoVariant } from './PhotoRepository';

export type PhotoSource = 'camera' | 'library';

/** Downscaled JPEG bytes without location metadata. */
export type PickedPhoto = Record<PhotoVariant, Uint8Array>;

export type PhotoPickerFailure = { status: 'permissionDenied' | 'cameraUnavailable' | 'unreadable'; cause?: unknown };

export type PhotoPickerResult = { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' } | PhotoPickerFailure;

export interface PhotoPicker {
  /** Leaves no file behind and adds nothing to the camera roll. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickerResult>;
}
