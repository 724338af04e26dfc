import { getMenopauseMarker, type MenopauseMarker } from '@/domain/perimenopause/getMenopauseMarker';
import { useToday } from '@/services/TodayProvider';
import { useCycleHistory } from '@/storage/cycleHooks';

export function useMenopauseMarker(): MenopauseMarker {
  return getMenopauseMarker(useCycleHistory(), useToday());
}
