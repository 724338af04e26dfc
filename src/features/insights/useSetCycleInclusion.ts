import { useLingui } from '@lingui/react/macro';

import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { putRecord } from '@/storage/changes';
import { useSaveChanges } from '@/storage/useSaveChanges';

export function useSetCycleInclusion({ annotation }: Cycle): (isIncluded: boolean) => Promise<boolean> {
  const { t } = useLingui();
  const saveChanges = useSaveChanges();
  return (isIncluded) =>
    saveChanges([putRecord('cycleAnnotations', { ...annotation, inclusion: isIncluded ? 'included' : 'excluded' })], {
      undoMessage: isIncluded ? t`Cycle counted in predictions` : t`Cycle left out of predictions`,
    });
}
