import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { FilePicker } from '@/services/FilePicker';

/** `File.slice` would load the whole file. One handle per read keeps concurrent reads independent. */
async function readRange(file: File, offset: number, length: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const expoFilePicker: FilePicker = {
  async pickFile() {
    // Formats are detected by content, so every type is offered.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return {
      name: asset.name,
      uri: asset.uri,
      sizeBytes: file.size,
      readBytes: (offset, length) => readRange(file, offset, length),
    };
  },
};
