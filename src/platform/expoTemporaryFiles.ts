import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { TemporaryFiles } from '@/services/TemporaryFiles';

import { deleteCacheEntries } from './deleteCacheEntries';
import { deleteFileIfPresent } from './deleteFileIfPresent';

const OUTPUT_DIRECTORY_NAME = 'Output';

// The app's own directory, then what its libraries create in the cache directory.
const TEMPORARY_NAME_PREFIXES = [
  OUTPUT_DIRECTORY_NAME,
  'DocumentPicker',
  'ImageManipulator',
  'Print',
  'expo-sharing-tmp',
  'rn_image_picker_lib_temp_',
];

/** Each file has its own directory, so the delayed deletion of a shared file cannot remove a newer one of its name. */
function reserveUri(fileName: string): string {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName).uri;
}

export const expoTemporaryFiles: TemporaryFiles = {
  reserveUri,
  async writeText(fileName, text) {
    const uri = reserveUri(fileName);
    await new File(uri).write(text);
    return uri;
  },
  deleteFile: async (uri) => deleteFileIfPresent(uri),
  deleteAllFiles: async () => deleteCacheEntries(TEMPORARY_NAME_PREFIXES),
};
