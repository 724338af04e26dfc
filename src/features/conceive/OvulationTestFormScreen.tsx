import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/services/routes/routeTypes';
import { useToday } from '@/services/TodayProvider';
import { useRecord } from '@/storage/readHooks';
import { useUpdateDayLogs } from '@/storage/useUpdateDayLogs';
import { Button } from '@/ui/Button';
import { useDiscardGuard } from '@/ui/dialogs/useDiscardGuard';
import { DeleteButton } from '@/ui/forms/DeleteButton';
import { DateField } from '@/ui/forms/PickerFields';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/screen/Screen';

import { TestResultChoice } from './TestResultChoice';

export function OvulationTestFormScreen({ route }: ScreenProps<'OvulationTestForm'>): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const updateDayLogs = useUpdateDayLogs();
  const [initialDate] = useState(route.params?.date ?? today);
  const [initialResult] = useState(useRecord('dayLogs', route.params?.date)?.ovulationTest);
  const [date, setDate] = useState(initialDate);
  const [result, setResult] = useState(initialResult);
  const closeScreen = useDiscardGuard(date !== initialDate || result !== initialResult);
  const storedResult = useRecord('dayLogs', date)?.ovulationTest;
  const isEditing = initialResult !== undefined;
  const isMoved = isEditing && date !== initialDate;
  const isReplacingResult = (!isEditing || isMoved) && storedResult !== undefined && storedResult !== result;

  async function saveTest(): Promise<void> {
    const dates = isMoved ? [initialDate, date] : [date];
    const isSaved = await updateDayLogs(
      dates,
      (dayLog) => ({ ...dayLog, ovulationTest: dayLog.date === date ? result : undefined }),
      { undoMessage: t`Test saved` },
    );
    if (isSaved) {
      closeScreen();
    }
  }

  async function deleteTest(): Promise<void> {
    const undoMessage = t`Test deleted`;
    if (await updateDayLogs([initialDate], (dayLog) => ({ ...dayLog, ovulationTest: undefined }), { undoMessage })) {
      closeScreen();
    }
  }

  return (
    <Screen
      title={t`Ovulation test`}
      footer={<Button label={t`Save`} isDisabled={result === undefined} onPress={saveTest} />}
    >
      <DateField label={t`Date`} value={date} maximumDate={today} onChange={setDate} />
      {isReplacingResult && (
        <Notice
          tone="warning"
          message={t`This day already has a result, and saving replaces it. If any test that day was positive, keep Positive.`}
        />
      )}
      <TestResultChoice value={result} onChange={setResult} />
      {isEditing && <DeleteButton label={t`Delete this test`} onPress={deleteTest} />}
    </Screen>
  );
}
