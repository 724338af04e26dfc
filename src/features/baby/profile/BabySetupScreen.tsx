import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useEffect, useState } from 'react';

import type { ScreenProps } from '@/services/routes/routeTypes';
import { useDiscardGuard } from '@/ui/dialogs/useDiscardGuard';

import { BirthForm } from './BirthForm';

export function BabySetupScreen({ route, navigation }: ScreenProps<'BabySetup'>): ReactElement {
  const { t } = useLingui();
  const [status, setStatus] = useState<'unchanged' | 'changed' | 'saved'>('unchanged');
  useDiscardGuard(status === 'changed');
  // The effect runs after the render that disables the guard.
  useEffect(() => {
    if (status === 'saved') {
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  }, [status, navigation]);
  return (
    <BirthForm
      title={t`Postpartum`}
      initialValues={route.params ?? {}}
      onChange={() => setStatus('changed')}
      onSaved={() => setStatus('saved')}
    />
  );
}
