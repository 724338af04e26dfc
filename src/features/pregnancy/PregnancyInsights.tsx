import type { ReactElement } from 'react';

import type { Pregnancy } from '@/domain/pregnancy/pregnancy';
import { useOngoingPregnancy, usePregnancyEntries } from '@/storage/pregnancyHooks';
import { KickDurationCard } from '@/ui/pregnancy/KickDurationCard';

import { MilestonesCard } from './MilestonesCard';
import { PregnancySetupPrompt } from './PregnancySetupPrompt';
import { SymptomWeeksCard } from './SymptomWeeksCard';

export function PregnancyInsights(): ReactElement {
  const pregnancy = useOngoingPregnancy();
  return pregnancy ? <PregnancyCards pregnancy={pregnancy} /> : <PregnancySetupPrompt />;
}

function PregnancyCards({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const sessions = usePregnancyEntries('kickSessions', pregnancy.id);
  return (
    <>
      <MilestonesCard pregnancy={pregnancy} />
      <KickDurationCard sessions={sessions} isAdviceShown />
      <SymptomWeeksCard pregnancy={pregnancy} />
    </>
  );
}
