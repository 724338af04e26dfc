import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '@/services/FileSharer';

export const expoFileSharer: FileSharer = { shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }) };
