import type { ReactElement } from 'react';

import type { Pregnancy } from '@/domain/pregnancy/pregnancy';
import { AppointmentTile } from '@/features/appointments/AppointmentTile';
import { BumpPhotoTile } from '@/features/bumpPhotos/BumpPhotoTile';
import { CourseInPregnancyNotice } from '@/features/contraception/CourseInPregnancyNotice';
import { ContractionTile } from '@/features/contractions/ContractionTile';
import { HomeContractionAlert } from '@/features/contractions/HomeContractionAlert';
import { TodaySummaryCard } from '@/features/dayLog/TodaySummaryCard';
import { KickAdviceAlert } from '@/features/kickCounter/KickAdviceAlert';
import { KickTile } from '@/features/kickCounter/KickTile';
import { ModeChip } from '@/features/modes/ModeChip';
import { OngoingPregnancyRows } from '@/features/pregnancy/OngoingPregnancyRows';
import { PregnancySetupPrompt } from '@/features/pregnancy/PregnancySetupPrompt';
import { PregnancyTitle } from '@/features/pregnancy/PregnancyTitle';
import { PregnancyWheel } from '@/features/pregnancy/PregnancyWheel';
import { RecentBleedingAdvice } from '@/features/pregnancy/RecentBleedingAdvice';
import { WeekSummaryCard } from '@/features/pregnancy/WeekSummaryCard';
import { useOngoingPregnancy } from '@/storage/pregnancyHooks';
import { Grid } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';

import { HomeFooter } from './HomeFooter';
import { HomeNotices } from './HomeNotices';

export function PregnancyHome(): ReactElement {
  const pregnancy = useOngoingPregnancy();
  return (
    <Screen glow="warning">
      <PregnancyTitle accessory={<ModeChip />} />
      <RecentBleedingAdvice />
      <CourseInPregnancyNotice />
      {pregnancy ? <PregnancyOverview pregnancy={pregnancy} /> : <PregnancySetupPrompt />}
      <HomeNotices />
      <TodaySummaryCard />
      <HomeFooter />
      {pregnancy && <OngoingPregnancyRows pregnancy={pregnancy} />}
    </Screen>
  );
}

function PregnancyOverview({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  return (
    <>
      <KickAdviceAlert pregnancy={pregnancy} />
      <HomeContractionAlert pregnancy={pregnancy} />
      <PregnancyWheel pregnancy={pregnancy} />
      <WeekSummaryCard pregnancy={pregnancy} />
      <Grid gap={10}>
        <KickTile pregnancyId={pregnancy.id} />
        <ContractionTile pregnancyId={pregnancy.id} />
        <AppointmentTile pregnancyId={pregnancy.id} />
        <BumpPhotoTile pregnancyId={pregnancy.id} />
      </Grid>
    </>
  );
}
