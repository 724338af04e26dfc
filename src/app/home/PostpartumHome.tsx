import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { findLatestBirth } from '@/domain/baby/findLatestBirth';
import { BabyDashboard } from '@/features/baby/home/BabyDashboard';
import { BackupSuggestion } from '@/features/backup/BackupSuggestion';
import { ContraceptionCard } from '@/features/contraception/ContraceptionCard';
import { PeriodReturnCard } from '@/features/cycle/PeriodReturnCard';
import { TodaySummaryCard } from '@/features/dayLog/TodaySummaryCard';
import { ModeChip } from '@/features/modes/ModeChip';
import { getRecoveryMessage } from '@/features/postpartum/getRecoveryMessage';
import { LowMoodNotice } from '@/features/postpartum/LowMoodNotice';
import { RecoveryLog } from '@/features/postpartum/RecoveryLog';
import { RecoveryOverview } from '@/features/postpartum/RecoveryOverview';
import { TodayBleedingAdvice } from '@/features/postpartum/TodayBleedingAdvice';
import { WarningSignsRow } from '@/features/pregnancy/WarningSignsRow';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useCycleHistory } from '@/storage/cycleHooks';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';
import { Section } from '@/ui/Section';

import { HomeNotices } from './HomeNotices';

export function PostpartumHome(): ReactElement {
  const { t, i18n } = useLingui();
  const { formatDateTitle } = useFormats();
  const today = useToday();
  const birth = findLatestBirth(useCycleHistory());
  return (
    <Screen glow="accent" toastEdge="top">
      {birth && birth.babies.length > 0 ? (
        <>
          <BabyDashboard titleAccessory={<ModeChip />} notices={<PostpartumNotices />} />
          <Section title={t`Your recovery`} subtitle={i18n._(getRecoveryMessage(birth.date, today))}>
            <TodaySummaryCard />
            <TodayBleedingAdvice />
          </Section>
        </>
      ) : (
        <>
          <PageTitle
            overline={formatDateTitle(today, 'longWithWeekday')}
            title={t`Your recovery`}
            accessory={<ModeChip />}
          />
          <RecoveryOverview birthDate={birth?.date} />
          <RecoveryLog />
          <PostpartumNotices />
        </>
      )}
      <PeriodReturnCard />
      <ContraceptionCard />
      <BackupSuggestion />
    </Screen>
  );
}

function PostpartumNotices(): ReactElement {
  return (
    <>
      <LowMoodNotice />
      <HomeNotices />
      <WarningSignsRow />
    </>
  );
}
