import { useNavigation } from '@react-navigation/native';

import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { findPendingReview } from '@/domain/review/findPendingReview';
import { putRecord } from '@/storage/changes';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';

/** Opening the pending review from any screen clears its card on Home. */
export function useOpenCycleReview({ startDate }: Cycle): () => Promise<void> {
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const pendingReview = findPendingReview(useCycleAnalysis());
  return async () => {
    navigation.navigate('CycleReview', { startDate });
    if (pendingReview?.cycle.startDate === startDate) {
      await saveChanges([putRecord('cycleAnnotations', pendingReview.seenAnnotation)]);
    }
  };
}
