import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/services/WakeLock';

let lockCount = 0;

export const expoWakeLock: WakeLock = {
  acquireLock() {
    lockCount += 1;
    const tag = `wakeLock${lockCount}`;
    const activation = activateKeepAwakeAsync(tag);
    return () => void activation.then(() => deactivateKeepAwake(tag));
  },
};
