import { Directory, File, Paths } from 'expo-file-system';

import { expoTemporaryFiles } from './expoTemporaryFiles';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

test('a written file has the requested name and text', async () => {
  const file = new File(await expoTemporaryFiles.writeText('notes.csv', 'date'));

  expect([file.name, await file.text()]).toEqual(['notes.csv', 'date']);
});

test('deleting a file keeps a newer file of the same name', async () => {
  const firstUri = await expoTemporaryFiles.writeText('notes.csv', 'first');
  const secondUri = await expoTemporaryFiles.writeText('notes.csv', 'second');

  await expoTemporaryFiles.deleteFile(firstUri);

  expect([new File(firstUri).exists, new File(secondUri).exists]).toEqual([false, true]);
});

test('deleting an absent file resolves', async () => {
  await expect(expoTemporaryFiles.deleteFile(expoTemporaryFiles.reserveUri('absent'))).resolves.toBeUndefined();
});

test('deleting all files keeps only the cache entries that hold no user data', async () => {
  await expoTemporaryFiles.writeText('notes.csv', 'date');
  ['DocumentPicker', 'ImageManipulator', 'Print', 'expo-sharing-tmp', 'Fonts'].forEach((name) =>
    new Directory(Paths.cache, name).create(),
  );

  await expoTemporaryFiles.deleteAllFiles();

  expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['Fonts']);
});
