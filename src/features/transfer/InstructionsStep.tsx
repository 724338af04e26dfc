import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/forms/Chip';
import { IconList } from '@/ui/IconList';
import { PageTitle } from '@/ui/screen/PageTitle';
import { StepList } from '@/ui/StepList';

import { ImportLayout } from './ImportLayout';
import { IMPORT_SOURCES, type ImportSource, SOURCE_GUIDES } from './importSources';
import { TransferIllustration } from './TransferIllustration';

export function InstructionsStep({
  isPicking,
  onPickFile,
}: {
  isPicking: boolean;
  onPickFile: () => unknown;
}): ReactElement {
  const { t, i18n } = useLingui();
  const [source, setSource] = useState<ImportSource>('clue');
  return (
    <ImportLayout
      footer={<Button label={t`Choose a file`} icon={FolderOpen} isBusy={isPicking} onPress={onPickFile} />}
    >
      <TransferIllustration direction="import" />
      <PageTitle title={t`Bring your history along`} description={t`Where is it now?`} />
      <ChipGroup
        label={t`Where is it now?`}
        options={IMPORT_SOURCES.map((value) => ({ value, label: i18n._(SOURCE_GUIDES[value].name) }))}
        value={source}
        onChange={(value) => setSource(value ?? source)}
      />
      <Card title={t`How to get the file`}>
        <StepList steps={SOURCE_GUIDES[source].steps.map((step) => ({ text: i18n._(step) }))} />
      </Card>
      <IconList
        items={[
          { icon: ShieldCheck, text: t`The file never leaves this phone.` },
          { icon: Eye, text: t`You see a preview before anything is saved.` },
        ]}
      />
    </ImportLayout>
  );
}
