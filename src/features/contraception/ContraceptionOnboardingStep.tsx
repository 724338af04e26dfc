import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { ContraceptionMethod } from '@/domain/contraception/contraception';
import { getDeletionChanges } from '@/storage/contraceptionChanges';
import { useCourseLog, useCurrentCourseLog } from '@/storage/contraceptionHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import type { OnboardingStepProps } from '@/ui/screen/OnboardingStepProps';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';

import { CourseFields } from './form/CourseFields';
import { SubmitButton } from './form/SubmitButton';
import { useCourseForm } from './form/useCourseForm';
import { MethodGrid } from './MethodGrid';

type ScheduleStepProps = OnboardingStepProps & { method: ContraceptionMethod; onClearMethod: () => void };

function ScheduleStep({ header, onContinue, method, onClearMethod }: ScheduleStepProps): ReactElement {
  const { t } = useLingui();
  const saveChanges = useSaveChanges();
  const currentCourse = useCurrentCourseLog()?.course;
  const { draft, changeDraft, errors, isValid, saveDraft } = useCourseForm(
    currentCourse?.method === method ? currentCourse : method,
  );
  const savedLog = useCourseLog(draft.id);

  async function saveCourse(): Promise<void> {
    if (await saveDraft()) {
      onContinue();
    }
  }

  /** The user may have returned from a later step. A course with events was imported, and stays. */
  async function clearMethod(): Promise<void> {
    if (savedLog && !savedLog.events.some(({ courseId }) => courseId === draft.id)) {
      await saveChanges(getDeletionChanges(savedLog));
    }
    onClearMethod();
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <SubmitButton label={t`Continue`} isValid={isValid} onPress={saveCourse} />
          <Button label={t`Another method, or none`} variant="text" onPress={clearMethod} />
        </>
      }
    >
      <CourseFields draft={draft} errors={errors} onChange={changeDraft} />
    </Screen>
  );
}

export function ContraceptionOnboardingStep(props: OnboardingStepProps): ReactElement {
  const { t } = useLingui();
  const [method, setMethod] = useState(useCurrentCourseLog()?.course.method);
  if (method) {
    return <ScheduleStep {...props} method={method} onClearMethod={() => setMethod(undefined)} />;
  }
  return (
    <Screen header={props.header} footer={<Button label={t`Continue`} onPress={props.onContinue} />}>
      <PageTitle title={t`Do you use birth control?`} description={t`Choose your method, or continue without one.`} />
      <MethodGrid onSelect={setMethod} />
    </Screen>
  );
}
