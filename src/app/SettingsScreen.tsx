import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { BabySettingsRow } from '@/features/baby/BabySettingsRow';
import { BackupSettingsRows } from '@/features/backup/BackupSettingsRows';
import { CalendarSyncSettingsRow } from '@/features/calendarSync/CalendarSyncSettingsRow';
import { ContraceptionSettingsRow } from '@/features/contraception/ContraceptionSettingsRow';
import { DoctorReportSettingsRow } from '@/features/doctorReport/DoctorReportSettingsRow';
import { LockSettingsRow } from '@/features/lock/LockSettingsRow';
import { ModeSettingsRow } from '@/features/modes/ModeSettingsRow';
import { PregnancySettingsRow } from '@/features/pregnancy/PregnancySettingsRow';
import { PremiumSettingsCard } from '@/features/premium/PremiumSettingsCard';
import { DeleteDataSettingsRow } from '@/features/privacy/DeleteDataSettingsRow';
import { PrivacySettingsRows } from '@/features/privacy/PrivacySettingsRows';
import { CycleSettingsRow, DisclaimerSettingsRow, DisplaySettingsRows } from '@/features/profile/settingsRows';
import { ReminderSettingsRow } from '@/features/reminders/ReminderSettingsRow';
import { ThemeSettingsRow } from '@/features/themes/ThemeSettingsRow';
import { TransferSettingsRows } from '@/features/transfer/TransferSettingsRows';
import { ListGroup } from '@/ui/ListGroup';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';
import { Section } from '@/ui/Section';

export function SettingsScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <Screen>
      <PageTitle overline={t`Encrypted on this phone`} title={t`Settings`} />
      <PremiumSettingsCard />
      <Section title={t`Tracking`}>
        <ListGroup>
          <ModeSettingsRow />
          <CycleSettingsRow />
          <ContraceptionSettingsRow />
          <PregnancySettingsRow />
          <BabySettingsRow />
          <ReminderSettingsRow />
          <CalendarSyncSettingsRow />
        </ListGroup>
      </Section>
      <Section title={t`Privacy`}>
        <ListGroup>
          <LockSettingsRow />
          <PrivacySettingsRows />
        </ListGroup>
      </Section>
      <Section title={t`Display`}>
        <ListGroup>
          <ThemeSettingsRow />
          <DisplaySettingsRows />
        </ListGroup>
      </Section>
      <Section title={t`Your data`}>
        <ListGroup>
          <BackupSettingsRows />
          <TransferSettingsRows />
          <DoctorReportSettingsRow />
          <DeleteDataSettingsRow />
        </ListGroup>
      </Section>
      <DisclaimerSettingsRow />
    </Screen>
  );
}
