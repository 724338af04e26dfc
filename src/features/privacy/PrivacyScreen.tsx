import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Card } from '@/ui/Card';
import { useDialog } from '@/ui/dialogs/useDialog';
import { IconTile } from '@/ui/Icon';
import { PhoneScene } from '@/ui/illustrations/PhoneScene';
import { Column, Grid } from '@/ui/layout';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';
import { Sheet } from '@/ui/screen/Sheet';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { AnalyticsDetails } from './AnalyticsDetails';
import { AnalyticsSwitchRow } from './AnalyticsSwitchRow';
import { OutgoingDataGrid } from './OutgoingDataGrid';

function GuaranteesCard(): ReactElement {
  const { t } = useLingui();
  const guarantees = [
    { icon: KeyRound, text: t`The key stays on this phone` },
    { icon: CloudOff, text: t`No account, no server` },
    { icon: MegaphoneOff, text: t`No ad networks` },
  ];
  return (
    <Card style={{ paddingHorizontal: 8 }}>
      <Grid minimumItemWidth={76} gap={8}>
        {guarantees.map(({ icon, text }) => (
          <Column key={text} align="center" gap={8}>
            <IconTile icon={icon} />
            <Text variant="captionStrong" align="center">
              {text}
            </Text>
          </Column>
        ))}
      </Grid>
    </Card>
  );
}

function AnalyticsDetailsRow(): ReactElement {
  const { t } = useLingui();
  const showDialog = useDialog();
  return (
    <ListRow
      icon={ListChecks}
      title={t`What statistics include`}
      onPress={() =>
        showDialog(() => (
          <Sheet title={t`Usage statistics`}>
            <AnalyticsDetails />
          </Sheet>
        ))
      }
    />
  );
}

export function PrivacyScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <Screen title={t`Your privacy`}>
      <PhoneScene icon={ShieldCheck} />
      <PageTitle
        title={t`Your data stays yours`}
        description={t`Everything you log, photos included, is in one encrypted file on this phone.`}
      />
      <GuaranteesCard />
      <Section title={t`What can leave this phone`} subtitle={t`Only when you choose to share or turn it on.`}>
        <OutgoingDataGrid />
      </Section>
      <Section title={t`Sent without your entries`}>
        <ListGroup>
          <AnalyticsSwitchRow />
          <AnalyticsDetailsRow />
          <ListRow
            icon={ShoppingBag}
            title={t`Purchases`}
            subtitle={t`The app contacts your app store only when you open Premium, and to finish a purchase.`}
          />
        </ListGroup>
      </Section>
      {/* Android's system backup is disabled, and iOS offers Expo no way to exclude a file. */}
      {Platform.OS === 'ios' && (
        <Notice
          tone="neutral"
          icon={CloudUpload}
          title={t`Your iPhone’s own backup`}
          message={t`It can include the encrypted file, but no other phone can open that copy. To move to a new phone, make a backup in this app.`}
        />
      )}
      <Notice
        tone="neutral"
        icon={TriangleAlert}
        title={t`What the app can’t prevent`}
        message={t`Someone who can unlock your phone can see that the app is installed, and delete it. Spyware on your phone could read what’s on the screen.`}
      />
    </Screen>
  );
}
