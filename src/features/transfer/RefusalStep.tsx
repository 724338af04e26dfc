import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { ImportRefusal } from '@/importers/ImportRefusal';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { describeRefusal } from './describeRefusal';
import { ImportLayout } from './ImportLayout';
import { SkippedCard } from './SkippedCard';

type RefusalStepProps = { refusal: ImportRefusal; onPickFile: () => unknown; onShowInstructions: () => void };

export function RefusalStep({ refusal, onPickFile, onShowInstructions }: RefusalStepProps): ReactElement {
  const { t, i18n } = useLingui();
  const { icon, title, message } = describeRefusal(refusal);
  useAnnouncement(i18n._(title));
  return (
    <ImportLayout
      footer={
        <>
          <Button label={t`Choose another file`} onPress={onPickFile} />
          <Button label={t`How to get the file`} variant="text" onPress={onShowInstructions} />
        </>
      }
    >
      <Column justify="center" style={{ flexGrow: 1 }}>
        <EmptyState icon={icon} tone="warning" title={i18n._(title)} message={i18n._(message)} />
        {refusal.reason === 'noCycleData' && <SkippedCard groups={refusal.skippedGroups} />}
      </Column>
    </ImportLayout>
  );
}
