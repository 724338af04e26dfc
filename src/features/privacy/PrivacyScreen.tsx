import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { formatOnOff } from '@/i18n/formatOnOff';
import { useSettings } from '@/storage/readHooks';
import { Card } from '@/ui/Card';
import { IconList } from '@/ui/IconList';
import { PhoneScene } from '@/ui/illustrations/PhoneScene';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';
import { Section } from '@/ui/Section';

import { AnalyticsDetails } from './AnalyticsDetails';
import { AnalyticsSwitchRow } from './AnalyticsSwitchRow';

function StorageCard(): ReactElement {
  const { t } = useLingui();
  return (
    <Card>
      <IconList
        items={[
          { icon: FileLock, text: t`Everything you log, photos included, is in one encrypted file on this phone.` },
          {
            icon: KeyRound,
            text: t`Its key never leaves this phone. To move to a new phone, make a backup in this app.`,
          },
          { icon: CloudOff, text: t`There is no account, and no server that holds your entries.` },
          { icon: Megaphone, text: t`Ads are built into the app. No ad network learns about you.` },
        ]}
      />
    </Card>
  );
}

function OutgoingDataList(): ReactElement {
  const { t, i18n } = useLingui();
  const calendarLink = useSettings('calendarLink');
  return (
    <ListGroup>
      <ListRow
        icon={Archive}
        tone="fertile"
        title={t`Backups`}
        subtitle={t`Only when you make one. Encrypted with your passphrase.`}
      />
      <ListRow
        icon={FileText}
        tone="warning"
        title={t`Exports and reports`}
        subtitle={t`Only when you share one. Anyone who has the file can read it.`}
      />
      <ListRow
        icon={CalendarDays}
        tone="warning"
        title={t`Calendar sync`}
        value={formatOnOff(i18n, calendarLink.isEnabled)}
        subtitle={t`Apps with calendar access can read your predicted dates. You’re asked before they go to a cloud account.`}
      />
      <ListRow
        icon={Bell}
        tone="warning"
        title={t`Reminders`}
        subtitle={t`They can appear on your lock screen or a paired watch.`}
      />
      <ListRow
        icon={ShoppingBag}
        tone="fertile"
        title={t`Purchases`}
        subtitle={t`Each time it opens, the app asks your app store whether you own Premium. The store sees nothing you log.`}
      />
      <AnalyticsSwitchRow />
    </ListGroup>
  );
}

export function PrivacyScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <Screen title={t`Your privacy`}>
      <PhoneScene icon={ShieldCheck} />
      <PageTitle title={t`Your data stays yours`} />
      <StorageCard />
      <Section title={t`What can leave this phone`}>
        <OutgoingDataList />
      </Section>
      <AnalyticsDetails />
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title={t`What the app can’t prevent`}
        message={t`Someone who can unlock your phone can see that the app is installed, and delete it. Spyware on your phone could read what’s on the screen.`}
      />
    </Screen>
  );
}
