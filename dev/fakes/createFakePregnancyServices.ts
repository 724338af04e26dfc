import type { PhotoPicker, PhotoPickerResult, PhotoSource } from '@/services/PhotoPicker';
import type { PhoneDialer, WakeLock } from '@/services/PregnancyServices';

import type { FakeEnvironment } from './FakeEnvironment';
import { getSamplePhoto } from '../scenarios/getSamplePhoto';

class FakePhotoPicker implements PhotoPicker {
  outcome: PhotoPickerResult['status'] = 'picked';
  readonly requestedSources: PhotoSource[] = [];

  async pickPhoto(source: PhotoSource): Promise<PhotoPickerResult> {
    const photo = getSamplePhoto(this.requestedSources.length);
    this.requestedSources.push(source);
    return this.outcome === 'picked' ? { status: 'picked', photo } : { status: this.outcome };
  }
}

class FakeWakeLock implements WakeLock {
  lockCount = 0;

  acquireLock(): () => void {
    this.lockCount += 1;
    return () => {
      this.lockCount -= 1;
    };
  }
}

class FakePhoneDialer implements PhoneDialer {
  outcome: 'opened' | 'unavailable' = 'opened';
  readonly dialStrings: string[] = [];

  async dialNumber(dialString: string): Promise<'opened' | 'unavailable'> {
    this.dialStrings.push(dialString);
    return this.outcome;
  }
}

export type FakePregnancyServices = {
  photoPicker: FakePhotoPicker;
  wakeLock: FakeWakeLock;
  phoneDialer: FakePhoneDialer;
};

export function createFakePregnancyServices(_environment: FakeEnvironment): FakePregnancyServices {
  return { photoPicker: new FakePhotoPicker(), wakeLock: new FakeWakeLock(), phoneDialer: new FakePhoneDialer() };
}
