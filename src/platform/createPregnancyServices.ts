import type { PregnancyServices } from '@/services/PregnancyServices';

import { expoWakeLock } from './expoWakeLock';
import { nativePhoneDialer } from './nativePhoneDialer';
import { nativePhotoPicker } from './nativePhotoPicker';

export function createPregnancyServices(): PregnancyServices {
  return { photoPicker: nativePhotoPicker, wakeLock: expoWakeLock, phoneDialer: nativePhoneDialer };
}
