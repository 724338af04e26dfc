import { Directory, File, Paths } from 'expo-file-system';

import type { TemporaryFiles } from '@/services/TemporaryFiles';

const OUTPUT_DIRECTORY_NAME = 'Output';

// expo-document-picker, expo-print and react-native-image-picker write under these names in the cache directory.
const TEMPORARY_NAME_PREFIXES = [OUTPUT_DIRECTORY_NAME, 'DocumentPicker', 'Print', 'rn_image_picker_lib_temp_'];

function deleteIfPresent(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

function reserveUri(fileName: string): string {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  deleteIfPresent(file);
  return file.uri;
}

export const expoTemporaryFiles: TemporaryFiles = {
  reserveUri,
  async writeText(fileName, text) {
    const uri = reserveUri(fileName);
    await new File(uri).write(text);
    return uri;
  },
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  async deleteAllFiles() {
    Paths.cache
      .list()
      .filter((entry) => TEMPORARY_NAME_PREFIXES.some((prefix) => entry.name.startsWith(prefix)))
      .forEach((entry) => entry.delete());
  },
};
