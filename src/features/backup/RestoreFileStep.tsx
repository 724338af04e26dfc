import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import type { FileProblem } from '@/storage/backup/findFileProblem';
import { useDatabaseState } from '@/storage/StoreProvider';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { PhoneScene } from '@/ui/illustrations/PhoneScene';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';
import { StepList } from '@/ui/StepList';
import type { PressHandler } from '@/ui/Touchable';
import { useAnnouncement } from '@/ui/useAnnouncement';

export type RestoreProblem = FileProblem | 'unreadable' | 'corrupt' | 'newerVersion';

const PROBLEM_TEXTS: Record<RestoreProblem, { title: MessageDescriptor; message: MessageDescriptor }> = {
  unreadable: {
    title: msg`This file couldn’t be read`,
    message: msg`Download it to your phone first, and check that your storage isn’t full.`,
  },
  empty: {
    title: msg`This file is empty`,
    message: msg`It may not have finished copying. Copy or download it again.`,
  },
  truncated: {
    title: msg`This file isn’t a complete backup`,
    message: msg`It may not have finished copying. Copy or download it again.`,
  },
  foreign: {
    title: msg`This file isn’t a backup`,
    message: msg`Look for a file whose name ends in “.backup”.`,
  },
  corrupt: {
    title: msg`This backup is damaged`,
    message: msg`Part of the file is missing or was changed. Try another copy.`,
  },
  newerVersion: {
    title: msg`This backup needs a newer app`,
    message: msg`A newer version of the app made this backup. Update the app to open it.`,
  },
};

function ProblemDescription({ problem }: { problem: RestoreProblem }): ReactElement {
  const { t, i18n } = useLingui();
  const title = i18n._(PROBLEM_TEXTS[problem].title);
  useAnnouncement(title);
  return (
    <Column justify="center" style={{ flexGrow: 1 }}>
      <EmptyState icon={FileX} tone="warning" title={title} message={i18n._(PROBLEM_TEXTS[problem].message)} />
      <Notice tone="neutral" icon={ShieldCheck} message={t`Nothing has been changed or deleted.`} />
    </Column>
  );
}

function RestoreIntroduction(): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <PhoneScene icon={Moon} file={{ icon: LockKeyhole, direction: 'incoming' }} />
      <PageTitle title={t`Bring your history back`} description={t`Nothing on this phone changes until you confirm.`} />
      <Card>
        <StepList
          steps={[
            { text: t`Choose your backup file`, detail: t`Look for a file whose name ends in “.backup”.` },
            { text: t`Enter its passphrase`, detail: t`It’s the one from when the backup was made, not your app PIN.` },
            {
              text: t`Check what it holds`,
              detail: t`You compare it with this phone before it replaces your entries.`,
            },
          ]}
        />
      </Card>
    </>
  );
}

type RestoreFileStepProps = { problem?: RestoreProblem; onPickFile: PressHandler };

export function RestoreFileStep({ problem, onPickFile }: RestoreFileStepProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const canImport = useDatabaseState().unreadableReason === null;
  return (
    <Screen
      title={t`Restore a backup`}
      footer={
        <>
          <Button label={problem ? t`Choose another file` : t`Choose a file`} onPress={onPickFile} />
          {(problem === undefined || problem === 'foreign') && canImport && (
            <Button label={t`Import from another app`} variant="text" onPress={() => navigation.navigate('Import')} />
          )}
        </>
      }
    >
      {problem ? <ProblemDescription problem={problem} /> : <RestoreIntroduction />}
    </Screen>
  );
}
