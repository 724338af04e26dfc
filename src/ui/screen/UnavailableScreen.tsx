import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/screen/Screen';

/** Replaces a screen whose pregnancy has ended or whose record is gone, as after a tap on an old notification. */
export function UnavailableScreen(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <Screen title="">
      <EmptyState
        icon={Leaf}
        tone="neutral"
        title={t`Nothing to show here`}
        message={t`This page is no longer in use.`}
      >
        <Button label={t`Close`} variant="soft" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
