import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { yieldToEventLoop } from '@/services/yieldToEventLoop';

import { expoWakeLock } from './expoWakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(),
}));

test('releasing one of two locks deactivates only its own tag', async () => {
  const releaseFirstLock = expoWakeLock.acquireLock();
  expoWakeLock.acquireLock();

  releaseFirstLock();
  await yieldToEventLoop();

  expect(activateKeepAwakeAsync.mock.calls).toEqual([['wakeLock1'], ['wakeLock2']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['wakeLock1']]);
});
