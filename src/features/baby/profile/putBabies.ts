import type { Baby } from '@/domain/baby/baby';
import { isSameBirth } from '@/domain/baby/findLatestBirth';
import { type Change, patchSettings, putRecord } from '@/storage/changes';
import type { RecordStore } from '@/storage/RecordStore';

/** The changes that store `babies`. A profile supersedes the date that was reported for its birth without one. */
export function putBabies(store: RecordStore, babies: readonly Baby[]): Change[] {
  const { reportedBirthDate } = store.getSettings('profile');
  const changes = babies.map((baby) => putRecord('babies', baby));
  if (reportedBirthDate && babies.some((baby) => isSameBirth(baby.birthDate, reportedBirthDate))) {
    changes.push(patchSettings('profile', { reportedBirthDate: undefined }));
  }
  return changes;
}
