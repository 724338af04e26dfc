import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import type { ContraceptionCourse, ContraceptionMethod } from '@/domain/contraception/contraception';
import { restartPack } from '@/domain/contraception/courseDraft';
import type { CourseLog } from '@/domain/contraception/doseSchedule';
import { getPackDay } from '@/domain/contraception/packSchedule';
import { useToday } from '@/services/TodayProvider';
import { putRecord } from '@/storage/changes';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { useConfirmation } from '@/ui/dialogs/useConfirmation';
import { useDialog } from '@/ui/dialogs/useDialog';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/screen/Sheet';

import { HistoryRow } from './HistoryRow';
import { MethodGrid } from './MethodGrid';
import { useStopCourse } from './useStopCourse';

const RESTART_LABELS: Partial<Record<ContraceptionMethod, MessageDescriptor>> = {
  pill: msg`Start a new pack today`,
  patch: msg`Start week 1 today`,
  ring: msg`Start a new ring today`,
};

function RestartRow({ course }: { course: ContraceptionCourse }): ReactElement | null {
  const { t, i18n } = useLingui();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const requestConfirmation = useConfirmation();
  const label = RESTART_LABELS[course.method];
  if (!label || (getPackDay(course, today)?.dayNumber ?? 1) === 1) {
    return null;
  }
  const title = i18n._(label);

  async function confirmRestart(): Promise<void> {
    const message = t`Today becomes day 1. Reminders and the next break move with it.`;
    if (await requestConfirmation({ title, message, confirmLabel: t`Move the schedule` })) {
      await saveChanges([putRecord('contraceptionCourses', restartPack(course, today))], {
        undoMessage: t`Schedule moved`,
      });
    }
  }

  return <ListRow icon={RotateCcw} tone="neutral" title={title} onPress={confirmRestart} />;
}

/** Restarting, switching and stopping the current course. */
export function CourseActions({ log }: { log: CourseLog }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const stopMethod = useStopCourse();

  async function switchMethod(): Promise<void> {
    const method = await showDialog<ContraceptionMethod>((closeDialog) => (
      <Sheet title={t`Switch method`}>
        <MethodGrid onSelect={closeDialog} />
      </Sheet>
    ));
    if (method) {
      navigation.navigate('ContraceptionCourse', { method });
    }
  }

  return (
    <ListGroup>
      <RestartRow course={log.course} />
      <ListRow icon={ArrowLeftRight} tone="neutral" title={t`Switch method`} onPress={switchMethod} />
      <ListRow icon={CircleStop} tone="neutral" title={t`Stop this method`} onPress={() => stopMethod(log)} />
      <HistoryRow />
    </ListGroup>
  );
}
