import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { LocalDate } from '@/domain/dates/localDate';
import { markPeriodDay, unmarkPeriodDay } from '@/domain/dayLog/editBleeding';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useRecords } from '@/storage/readHooks';
import { useUpdateDayLogs } from '@/storage/useUpdateDayLogs';
import { Button } from '@/ui/Button';
import { DaySelector } from '@/ui/calendar/DaySelector';
import type { OnboardingStepProps } from '@/ui/screen/OnboardingStepProps';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';

export function LastPeriodOnboardingStep({ header, onContinue }: OnboardingStepProps): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const updateDayLogs = useUpdateDayLogs();
  const dayLogs = useRecords('dayLogs');
  const [selectedDate, setSelectedDate] = useState(useCycleAnalysis().cycles.at(-1)?.startDate);
  // A single day log is an earlier answer to this step, which a new answer replaces. An imported history is kept.
  const previousAnswerDates = dayLogs.length === 1 ? dayLogs.map((dayLog) => dayLog.date) : [];

  async function saveAnswer(answerDate: LocalDate | undefined): Promise<void> {
    const dates = answerDate ? [...previousAnswerDates, answerDate] : previousAnswerDates;
    if (
      await updateDayLogs(dates, (dayLog) =>
        dayLog.date === answerDate ? markPeriodDay(dayLog) : unmarkPeriodDay(dayLog),
      )
    ) {
      onContinue();
    }
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            label={t`Continue`}
            isDisabled={selectedDate === undefined}
            onPress={() => saveAnswer(selectedDate)}
          />
          <Button label={t`I don’t remember`} variant="text" onPress={() => saveAnswer(undefined)} />
        </>
      }
    >
      <PageTitle title={t`When did your last period start?`} description={t`Choose the first day of bleeding.`} />
      <DaySelector
        role="radio"
        color="period"
        initialMonth={selectedDate ?? today}
        maximumDate={today}
        isDateSelected={(date) => date === selectedDate}
        onPressDate={setSelectedDate}
      />
    </Screen>
  );
}
