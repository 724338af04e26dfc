import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { type ErrorCode, type ImagePickerResponse, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';

import type { PhotoPicker, PhotoPickerFailure, PhotoPickerResult, PhotoSource } from '@/services/PhotoPicker';

import { deleteCacheEntries } from './deleteCacheEntries';

const IMAGE_SIZE_PIXELS = 1600;
const THUMBNAIL_SIZE_PIXELS = 560;
const JPEG_QUALITY = 0.8;

// On Android the picker also writes a full-size copy whose URI it does not report, so files are deleted by name.
const TEMPORARY_NAME_PREFIXES = ['rn_image_picker_lib_temp_', 'ImageManipulator'];

const FAILURE_BY_ERROR_CODE: Record<ErrorCode, PhotoPickerFailure['status']> = {
  permission: 'permissionDenied',
  camera_unavailable: 'cameraUnavailable',
  others: 'unreadable',
};

/** On iOS the picker shows a black viewfinder instead of reporting a denial. Android's camera app needs no permission. */
async function requestCameraAccess(): Promise<PhotoPickerFailure | null> {
  const status = Platform.OS === 'ios' ? await request(PERMISSIONS.IOS.CAMERA) : 'granted';
  if (status === 'granted') {
    return null;
  }
  return { status: status === 'unavailable' ? 'cameraUnavailable' : 'permissionDenied', cause: status };
}

function launchPicker(source: PhotoSource): Promise<ImagePickerResponse> {
  return source === 'camera'
    ? launchCamera({ mediaType: 'photo', saveToPhotos: false })
    : launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
}

/** Re-encoding converts HEIC and PNG, applies the EXIF orientation and drops the other metadata. */
async function encodeJpeg(sourceUri: string, sizePixels: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(sourceUri, { maxWidth: sizePixels, maxHeight: sizePixels });
  const bitmap = await context.renderAsync();
  const { uri } = await bitmap.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  bitmap.release();
  context.release();
  return new File(uri).bytes();
}

async function readResponse({
  didCancel,
  errorCode,
  errorMessage,
  assets,
}: ImagePickerResponse): Promise<PhotoPickerResult> {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  const uri = assets?.[0]?.uri;
  if (uri === undefined) {
    return { status: FAILURE_BY_ERROR_CODE[errorCode ?? 'others'], cause: errorMessage };
  }
  try {
    const image = await encodeJpeg(uri, IMAGE_SIZE_PIXELS);
    const thumbnail = await encodeJpeg(uri, THUMBNAIL_SIZE_PIXELS);
    return { status: 'picked', photo: { image, thumbnail } };
  } finally {
    // On iOS this file is outside the cache directory.
    new File(uri).delete();
  }
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    try {
      const accessFailure = source === 'camera' ? await requestCameraAccess() : null;
      return accessFailure ?? (await readResponse(await launchPicker(source)));
    } catch (cause) {
      return { status: 'unreadable', cause };
    } finally {
      deleteCacheEntries(TEMPORARY_NAME_PREFIXES);
    }
  },
};
