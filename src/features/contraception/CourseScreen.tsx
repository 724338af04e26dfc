import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import type { ContraceptionMethod } from '@/domain/contraception/contraception';
import type { CourseLog } from '@/domain/contraception/doseSchedule';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { getDeletionChanges } from '@/storage/contraceptionChanges';
import { useCourseLog } from '@/storage/contraceptionHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { IconButton } from '@/ui/Button';
import { useConfirmation } from '@/ui/dialogs/useConfirmation';
import { useDiscardGuard } from '@/ui/dialogs/useDiscardGuard';
import { Screen } from '@/ui/screen/Screen';
import { UnavailableScreen } from '@/ui/screen/UnavailableScreen';

import { CourseFields } from './form/CourseFields';
import { SubmitButton } from './form/SubmitButton';
import { useCourseForm } from './form/useCourseForm';

function CourseForm({ source }: { source: CourseLog | ContraceptionMethod }): ReactElement {
  const { t } = useLingui();
  const saveChanges = useSaveChanges();
  const requestConfirmation = useConfirmation();
  const isNew = typeof source === 'string';
  const { draft, changeDraft, hasChanges, errors, isValid, saveDraft } = useCourseForm(isNew ? source : source.course);
  const closeScreen = useDiscardGuard(hasChanges);

  async function saveCourse(): Promise<void> {
    if (await saveDraft()) {
      closeScreen();
    }
  }

  async function deleteCourse(log: CourseLog): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t`Delete this method?`,
      message: t`It leaves your history with all its entries, as if you had never used it.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    if (isConfirmed && (await saveChanges(getDeletionChanges(log), { undoMessage: t`Method deleted` }))) {
      closeScreen();
    }
  }

  return (
    <Screen
      title={t`Method and schedule`}
      titleAction={!isNew && <IconButton label={t`Delete method`} icon={Trash} onPress={() => deleteCourse(source)} />}
      footer={<SubmitButton label={t`Save`} isValid={isValid} onPress={saveCourse} />}
    >
      <CourseFields draft={draft} errors={errors} onChange={changeDraft} />
    </Screen>
  );
}

export function CourseScreen({ route: { params } }: ScreenProps<'ContraceptionCourse'>): ReactElement {
  const log = useCourseLog('courseId' in params ? params.courseId : undefined);
  // The form stays mounted while it closes after a deletion.
  const [source] = useState('method' in params ? params.method : log);
  return source ? <CourseForm source={source} /> : <UnavailableScreen />;
}
