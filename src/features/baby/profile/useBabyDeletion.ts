import { useLingui } from '@lingui/react/macro';

import type { Baby } from '@/domain/baby/baby';
import { isOnlyRecordOfLatestBirth } from '@/domain/baby/isOnlyRecordOfLatestBirth';
import { getBabyName } from '@/i18n/babyLabels';
import { deleteRecord, patchSettings } from '@/storage/changes';
import { useCycleHistory } from '@/storage/cycleHooks';
import { useStore } from '@/storage/StoreProvider';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { useConfirmation } from '@/ui/dialogs/useConfirmation';

import { listEntryDeletions } from './listEntryDeletions';

/** Returns a function that asks, then deletes a baby with all entries, and resolves to true after the commit. */
export function useBabyDeletion(): (baby: Baby) => Promise<boolean> {
  const { t, i18n } = useLingui();
  const store = useStore();
  const history = useCycleHistory();
  const saveChanges = useSaveChanges();
  const requestConfirmation = useConfirmation();
  return async (baby) => {
    const name = getBabyName(i18n, baby);
    const isConfirmed = await requestConfirmation({
      title: t`Delete this profile?`,
      message: t`All feeds, diapers, sleep and measurements logged for ${name} will be deleted too.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    const changes = [...listEntryDeletions(store, baby.id), deleteRecord('babies', baby.id)];
    // Without a record of the latest birth, the bleeding that followed it would be read as a period.
    if (isOnlyRecordOfLatestBirth(baby, history)) {
      changes.push(patchSettings('profile', { reportedBirthDate: baby.birthDate }));
    }
    return saveChanges(changes, { undoMessage: t`Profile deleted` });
  };
}
