import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import type { ImportRefusal } from '@/importers/ImportRefusal';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { describeRefusal } from './describeRefusal';
import { ImportLayout } from './ImportLayout';
import { SpreadsheetExampleCard, SupportedFilesCard } from './refusalHelpCards';
import { SkippedCard } from './SkippedCard';

function RefusalHelp({ refusal }: { refusal: ImportRefusal }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  switch (refusal.reason) {
    case 'unrecognizedFormat':
      return (
        <>
          <SupportedFilesCard />
          <ListRow
            icon={ArchiveRestore}
            tone="fertile"
            title={t`Restore a backup`}
            subtitle={t`If the file’s name ends in “.backup”`}
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      );
    case 'unsupportedArchive':
      return <SupportedFilesCard />;
    case 'spreadsheetWorkbook':
    case 'unsupportedEncoding':
    case 'mixedDateOrder':
      return <SpreadsheetExampleCard />;
    case 'noCycleData':
      return <SkippedCard groups={refusal.skippedGroups} />;
    default:
      return <Notice tone="neutral" icon={ShieldCheck} message={t`Nothing has been changed or deleted.`} />;
  }
}

type RefusalStepProps = { refusal: ImportRefusal; onPickFile: () => unknown; onShowInstructions: () => void };

export function RefusalStep({ refusal, onPickFile, onShowInstructions }: RefusalStepProps): ReactElement {
  const { t, i18n } = useLingui();
  const { icon, title, message } = describeRefusal(refusal);
  useAnnouncement(i18n._(title));
  return (
    <ImportLayout
      glow="warning"
      footer={
        <>
          <Button label={t`Choose another file`} onPress={onPickFile} />
          <Button label={t`How to get the file`} variant="text" onPress={onShowInstructions} />
        </>
      }
    >
      <Column justify="center" style={{ flexGrow: 1 }}>
        <EmptyState icon={icon} tone="warning" title={i18n._(title)} message={i18n._(message)} />
        <RefusalHelp refusal={refusal} />
      </Column>
    </ImportLayout>
  );
}
