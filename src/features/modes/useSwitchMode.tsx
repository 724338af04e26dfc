import { useLingui } from '@lingui/react/macro';
import { StackActions, useNavigation } from '@react-navigation/native';

import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { stopCourse } from '@/domain/contraception/reviseCourses';
import { planModeSwitch } from '@/domain/modes/planModeSwitch';
import type { Mode } from '@/domain/profile/profile';
import { useToday } from '@/services/TodayProvider';
import { type Change, patchSettings } from '@/storage/changes';
import { getRevisionChanges } from '@/storage/contraceptionChanges';
import { useCycleHistory } from '@/storage/cycleHooks';
import { useRecords } from '@/storage/readHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { useDialog } from '@/ui/dialogs/useDialog';

import { ContraceptionStopSheet, type StopAnswer } from './ContraceptionStopSheet';

/** Returns a function that asks what `nextMode` needs, then saves it or opens the form that does. */
export function useSwitchMode(): (nextMode: Mode) => Promise<void> {
  const { t } = useLingui();
  const navigation = useNavigation();
  const history = useCycleHistory();
  const events = useRecords('contraceptionEvents');
  const today = useToday();
  const saveChanges = useSaveChanges();
  const showDialog = useDialog();

  /** Resolves to null when the user dismisses the question, which cancels the switch. */
  async function requestCourseChanges(course: ContraceptionCourse, nextMode: Mode): Promise<Change[] | null> {
    const answer = await showDialog<StopAnswer>((closeDialog) => (
      <ContraceptionStopSheet course={course} nextMode={nextMode} onAnswer={closeDialog} />
    ));
    if (!answer) {
      return null;
    }
    return answer.status === 'stopped' ? getRevisionChanges(stopCourse({ course, events }, answer.endDate)) : [];
  }

  return async (nextMode) => {
    const { conflictingCourse, step } = planModeSwitch(history, nextMode, today);
    const courseChanges = conflictingCourse ? await requestCourseChanges(conflictingCourse, nextMode) : [];
    if (!courseChanges) {
      return;
    }
    const modeChange = patchSettings('profile', { mode: nextMode });
    const isSaved =
      step === 'saveMode'
        ? await saveChanges([...courseChanges, modeChange], { undoMessage: t`Mode switched` })
        : await saveChanges(courseChanges);
    if (!isSaved) {
      return;
    }
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
    if (step === 'setUpPregnancy') navigation.navigate('PregnancySetup');
    if (step === 'setUpBaby') navigation.navigate('BabySetup');
    if (step === 'endPregnancy') navigation.navigate('EndPregnancy', { nextMode });
  };
}
