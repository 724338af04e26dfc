import type { PhotoPicker } from './PhotoPicker';

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. Each call holds an independent lock. */
  acquireLock(): () => void;
}

export interface PhoneDialer {
  /** Opens the system dialer. `unavailable` means that the device cannot place calls. */
  dialNumber(dialString: string): Promise<'opened' | 'unavailable'>;
}

export type PregnancyServices = { photoPicker: PhotoPicker; wakeLock: WakeLock; phoneDialer: PhoneDialer };
