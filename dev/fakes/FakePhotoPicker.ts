import type { PhotoPicker, PhotoPickerResult, PhotoSource } from '@/services/PhotoPicker';

import { getSamplePhoto } from '../scenarios/getSamplePhoto';

export class FakePhotoPicker implements PhotoPicker {
  outcome: PhotoPickerResult['status'] = 'picked';
  readonly requestedSources: PhotoSource[] = [];

  async pickPhoto(source: PhotoSource): Promise<PhotoPickerResult> {
    const photo = getSamplePhoto(this.requestedSources.length);
    this.requestedSources.push(source);
    return this.outcome === 'picked' ? { status: 'picked', photo } : { status: this.outcome };
  }
}
