import { useLingui } from '@lingui/react/macro';

import { findRecentBirthDate, planCycleCorrections } from '@/domain/pregnancy/planCycleCorrections';
import { type EndedPregnancy, hasPregnancyEnded, type Pregnancy } from '@/domain/pregnancy/pregnancy';
import { useToday } from '@/services/TodayProvider';
import { type Change, patchSettings, putDayLog, putRecord } from '@/storage/changes';
import { useCycleHistory } from '@/storage/cycleHooks';
import { listPregnancyDeletions } from '@/storage/pregnancyDeletion';
import { useStore } from '@/storage/StoreProvider';
import { useSaveDeletions } from '@/storage/useSaveDeletions';
import { useConfirmation } from '@/ui/dialogs/useConfirmation';

/** Resolves to true once the user has confirmed and the deletion is committed together with `otherChanges`. */
type DeletePregnancy = (pregnancy: Pregnancy, otherChanges?: Change[]) => Promise<boolean>;

/** A pregnancy without `endDate` was set up by mistake, so its deletion leaves the cycle history unchanged. */
export function usePregnancyDeletion(): DeletePregnancy {
  const { t } = useLingui();
  const today = useToday();
  const store = useStore();
  const history = useCycleHistory();
  const saveDeletions = useSaveDeletions();
  const requestConfirmation = useConfirmation();

  function listCycleChanges(pregnancy: EndedPregnancy): Change[] {
    const { dayLogs, annotation } = planCycleCorrections(history, pregnancy, today);
    return [...dayLogs.map(putDayLog), ...(annotation ? [putRecord('cycleAnnotations', annotation)] : [])];
  }

  return async (pregnancy, otherChanges = []) => {
    const reportedBirthDate = findRecentBirthDate(pregnancy, today);
    const consequences = hasPregnancyEnded(pregnancy)
      ? t`Its dates, pregnancy tests, photos, appointments, kicks and contractions are deleted for good. Your other daily logs stay, and that time is left out of your cycle statistics.`
      : t`Its dates, photos, appointments, kicks and contractions are deleted for good. Your cycle continues as if it had never been set up.`;
    const isConfirmed = await requestConfirmation({
      title: t`Delete this pregnancy?`,
      message: [
        consequences,
        reportedBirthDate && t`The date of the birth is kept, so that bleeding after it isn’t taken for a period.`,
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t`Delete for good`,
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    const cycleChanges = hasPregnancyEnded(pregnancy) ? listCycleChanges(pregnancy) : [];
    return saveDeletions([
      ...listPregnancyDeletions(store, pregnancy.id),
      ...cycleChanges,
      ...(reportedBirthDate ? [patchSettings('profile', { reportedBirthDate })] : []),
      ...otherChanges,
    ]);
  };
}
