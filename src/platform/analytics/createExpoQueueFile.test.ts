import { createExpoQueueFile } from './createExpoQueueFile';

test('a second instance reads the text of the first', async () => {
  await createExpoQueueFile().writeText('[]');

  expect(await createExpoQueueFile().readText()).toBe('[]');
});

test('a deleted file reads as null', async () => {
  const file = createExpoQueueFile();
  await file.writeText('[]');

  await file.deleteFile();

  expect(await file.readText()).toBeNull();
});
