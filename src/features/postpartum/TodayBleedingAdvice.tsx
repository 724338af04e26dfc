import type { ReactElement } from 'react';

import { isBleedingFlow } from '@/domain/dayLog/dayLog';
import { useToday } from '@/services/TodayProvider';
import { useBleedingContext } from '@/storage/cycleHooks';
import { useRecord } from '@/storage/readHooks';
import { BleedingAdvice } from '@/ui/dayLog/BleedingAdvice';

export function TodayBleedingAdvice(): ReactElement | null {
  const today = useToday();
  const flow = useRecord('dayLogs', today)?.flow;
  const bleedingContext = useBleedingContext(today);
  return bleedingContext && isBleedingFlow(flow) ? <BleedingAdvice context={bleedingContext} /> : null;
}
