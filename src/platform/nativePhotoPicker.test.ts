import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { nativePhotoPicker } from './nativePhotoPicker';

const mockDeleteEntry = jest.fn();

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  function createEntry(name) {
    return { name, bytes: async () => `bytes of ${name}`, delete: () => mockDeleteEntry(name) };
  }
  const cacheNames = ['rn_image_picker_lib_temp_1.jpg', 'ImageManipulator', 'Output'];
  return { File: createEntry, Paths: { cache: { list: () => cacheNames.map(createEntry) } } };
});

const TEMPORARY_NAMES = ['file:///tmp/picked.heic', 'rn_image_picker_lib_temp_1.jpg', 'ImageManipulator'];

function failDecoding() {
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error('corrupt image')) });
}

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ didCancel: true });
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///tmp/picked.heic' }] });
  ImageManipulator.manipulate.mockImplementation((_, { maxWidth, maxHeight }) => ({
    release: jest.fn(),
    renderAsync: async () => ({
      release: jest.fn(),
      saveAsync: async ({ format }) => ({ uri: `${maxWidth}x${maxHeight}.${format}` }),
    }),
  }));
});

test('a picked photo becomes a downscaled JPEG and a thumbnail', async () => {
  expect(await nativePhotoPicker.pickPhoto('library')).toEqual({
    status: 'picked',
    photo: { image: 'bytes of 1600x1600.jpeg', thumbnail: 'bytes of 560x560.jpeg' },
  });
});

test('the camera saves nothing to the camera roll', async () => {
  await nativePhotoPicker.pickPhoto('camera');

  expect(launchCamera).toHaveBeenCalledWith({ mediaType: 'photo', saveToPhotos: false });
});

test('every temporary copy is deleted, and no other cache entry', async () => {
  await nativePhotoPicker.pickPhoto('library');

  expect(mockDeleteEntry.mock.calls.flat()).toEqual(TEMPORARY_NAMES);
});

test('an image that cannot be decoded is unreadable', async () => {
  failDecoding();

  expect((await nativePhotoPicker.pickPhoto('library')).status).toBe('unreadable');
});

test('the temporary copies of an unreadable image are deleted', async () => {
  failDecoding();
  await nativePhotoPicker.pickPhoto('library');

  expect(mockDeleteEntry.mock.calls.flat()).toEqual(TEMPORARY_NAMES);
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permissionDenied'],
  [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
  [{ errorCode: 'others' }, 'unreadable'],
  [{ assets: [] }, 'unreadable'],
])('the response %j gives %s', async (response, expected) => {
  launchCamera.mockResolvedValue(response);

  expect((await nativePhotoPicker.pickPhoto('camera')).status).toBe(expected);
});

test.each([
  ['blocked', { ios: 'permissionDenied', android: 'cancelled' }],
  ['unavailable', { ios: 'cameraUnavailable', android: 'cancelled' }],
])('the camera permission %s stops the picker on iOS only', async (permissionStatus, expectedByPlatform) => {
  request.mockResolvedValue(permissionStatus);

  expect((await nativePhotoPicker.pickPhoto('camera')).status).toBe(expectedByPlatform[Platform.OS]);
});

test('the library needs no camera permission', async () => {
  await nativePhotoPicker.pickPhoto('library');

  expect(request).not.toHaveBeenCalled();
});
