import type { ReactElement } from 'react';

import { hasRecentPregnancyBleeding } from '@/domain/pregnancy/warningSigns';
import { useToday } from '@/services/TodayProvider';
import { useCycleHistory } from '@/storage/cycleHooks';
import { useOngoingPregnancy } from '@/storage/pregnancyHooks';
import { BleedingAdvice } from '@/ui/dayLog/BleedingAdvice';
import { CallButton } from '@/ui/pregnancy/CallButton';

export function RecentBleedingAdvice(): ReactElement | null {
  const phoneNumber = useOngoingPregnancy()?.phoneNumber;
  if (!hasRecentPregnancyBleeding(useCycleHistory(), useToday())) {
    return null;
  }
  return (
    <>
      <BleedingAdvice context="pregnancy" />
      <CallButton phoneNumber={phoneNumber} />
    </>
  );
}
