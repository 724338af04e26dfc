import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { expoFilePicker } from './expoFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadOnly: 'r' } }));

const ASSET = { name: 'export.zip', uri: 'file:///cache/DocumentPicker/1.zip' };
const BYTES = Uint8Array.of(10, 11, 12, 13, 14);

let handle;
let openFile;

beforeEach(() => {
  handle = {
    offset: 0,
    readBytes: jest.fn(async (length) => BYTES.slice(handle.offset, handle.offset + length)),
    close: jest.fn(),
  };
  openFile = jest.fn(() => handle);
  File.mockImplementation(() => ({ size: BYTES.length, open: openFile }));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
});

test('offers every file type and asks for a cached copy', async () => {
  await expoFilePicker.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoFilePicker.pickFile()).toBeNull();
});

test('rejects when the document cannot be copied', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document.'));

  await expect(expoFilePicker.pickFile()).rejects.toThrow('Failed to read');
});

test('takes the size from the copy, because a provider may not report one', async () => {
  expect(await expoFilePicker.pickFile()).toMatchObject({ ...ASSET, sizeBytes: 5 });
});

test('reads a range through a read-only handle', async () => {
  const file = await expoFilePicker.pickFile();

  expect(await file.readBytes(1, 2)).toEqual(Uint8Array.of(11, 12));
  expect(openFile).toHaveBeenCalledWith('r');
});

test('closes the handle when a read fails', async () => {
  const file = await expoFilePicker.pickFile();
  handle.readBytes.mockRejectedValue(new Error('Unable to read from a file handle'));

  await expect(file.readBytes(0, 1)).rejects.toThrow('Unable to read');
  expect(handle.close).toHaveBeenCalledTimes(1);
});
