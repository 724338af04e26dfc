import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useEffect, useState } from 'react';

import type { ScreenProps } from '@/services/routes/routeTypes';
import { Screen } from '@/ui/screen/Screen';

import { ProgressStep } from './ProgressStep';
import { RestoreFileStep } from './RestoreFileStep';
import { RestorePassphraseStep } from './RestorePassphraseStep';
import { RestoreReviewStep } from './RestoreReviewStep';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactElement {
  const { t } = useLingui();
  const { state, pickFile, openBackup, replaceData } = useRestoreFlow();
  const [passphrase, setPassphrase] = useState('');

  // Above Welcome or Recovery, the change of root screen has already closed this route.
  useEffect(() => {
    if (state.step === 'restored') {
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  }, [navigation, state.step]);

  switch (state.step) {
    case 'file':
      return <RestoreFileStep problem={state.problem} onPickFile={pickFile} />;
    case 'passphrase':
      return (
        <RestorePassphraseStep
          fileName={state.file.name}
          passphrase={passphrase}
          hasFailed={state.hasFailed}
          onChange={setPassphrase}
          onSubmit={() => openBackup(state.file, passphrase)}
          onPickFile={pickFile}
        />
      );
    case 'verifying':
      return <ProgressStep title={t`Checking your backup`} fraction={state.fraction} />;
    case 'review':
      return (
        <RestoreReviewStep
          createdAt={state.backup.createdAt}
          comparison={state.comparison}
          hasFailed={state.failure !== undefined}
          onConfirm={() => replaceData(state.backup)}
        />
      );
    case 'restoring':
      return <ProgressStep title={t`Restoring your backup`} fraction={state.fraction} />;
    case 'restored':
      return <Screen />;
  }
}
