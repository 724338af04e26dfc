import { shareAsync } from 'expo-sharing';

import { expoFileSharer } from './expoFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/Output/notes.csv', mimeType: 'text/csv' };

test('passes the URI and the MIME type to the share sheet', async () => {
  await expoFileSharer.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Output/notes.csv', { mimeType: 'text/csv' });
});

test('rejects when the native module rejects', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));

  await expect(expoFileSharer.shareFile(FILE)).rejects.toThrow('Another share request');
});
