import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { Screen } from '@/ui/screen/Screen';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { PremiumOverview } from './PremiumOverview';

export function PremiumOwnedView({ isRestored }: { isRestored: boolean }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const title = isRestored ? t`Premium is restored` : t`Premium is yours`;
  const message = isRestored
    ? t`Your store account already owns it, so nothing was charged.`
    : t`Thank you. Everything is unlocked, and it works offline.`;
  useAnnouncement(title);
  return (
    <Screen title={t`Premium`} footer={<Button label={t`Continue`} onPress={() => navigation.goBack()} />}>
      <PremiumOverview title={title} message={message} />
    </Screen>
  );
}
