import { useLingui } from '@lingui/react/macro';
import { usePreventRemove } from '@react-navigation/native';
import FileLock from 'lucide-react-native/icons/file-lock';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/screen/Screen';
import { useTheme } from '@/ui/theme/ThemeContext';
import { useAnnouncement } from '@/ui/useAnnouncement';

/** The route cannot be left while this step is shown. `fraction` stays 0 during key derivation, which reports none. */
export function ProgressStep({ title, fraction }: { title: string; fraction: number }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  useAnnouncement(title);
  usePreventRemove(true, () => undefined);
  return (
    <Screen glow="accent">
      <Column justify="center" style={{ flexGrow: 1 }}>
        <EmptyState icon={FileLock} title={title} message={t`Keep the app open. This can take a moment.`}>
          <Column justify="center" style={{ height: 40 }}>
            {fraction > 0 ? (
              <ProgressBar label={title} fraction={fraction} />
            ) : (
              <ActivityIndicator accessible role="progressbar" aria-label={title} size="large" color={colors.accent} />
            )}
          </Column>
        </EmptyState>
      </Column>
    </Screen>
  );
}
