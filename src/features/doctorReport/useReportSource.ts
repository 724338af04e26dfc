import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import type { ReportSource } from '@/domain/report/buildReport';
import { useTimeZone, useToday } from '@/services/TodayProvider';
import { useNow } from '@/services/useNow';
import { useCycleAnalysis, useCycleHistory } from '@/storage/cycleHooks';
import { useRecords } from '@/storage/readHooks';

export function useReportSource(): ReportSource {
  const history = useCycleHistory();
  const { cycles } = useCycleAnalysis();
  const kickSessions = useRecords('kickSessions');
  const growthMeasurements = useRecords('growthMeasurements');
  const today = useToday();
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const timeZone = useTimeZone();
  return { history, cycles, kickSessions, growthMeasurements, today, now, timeZone };
}
