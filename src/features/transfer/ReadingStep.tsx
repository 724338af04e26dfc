import { useLingui } from '@lingui/react/macro';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { useWakeLock } from '@/services/useWakeLock';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import { ImportLayout } from './ImportLayout';

export function ReadingStep({
  progressPercent,
  onCancel,
}: {
  progressPercent: number;
  onCancel: () => void;
}): ReactElement {
  const { t } = useLingui();
  useWakeLock(true);
  return (
    <ImportLayout footer={<Button label={t`Cancel`} variant="soft" tone="neutral" onPress={onCancel} />}>
      <Column justify="center" style={{ flexGrow: 1 }}>
        <EmptyState
          icon={FileText}
          title={t`Reading your file`}
          message={t`A large file can take a few minutes. Keep the app open.`}
        >
          <ProgressBar label={t`Reading your file`} fraction={progressPercent / 100} />
          <Text variant="title" align="center" aria-hidden>{t`${progressPercent}%`}</Text>
        </EmptyState>
      </Column>
    </ImportLayout>
  );
}
