import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { getEarlierDate, type LocalDate } from '@/domain/dates/localDate';
import type { Mode } from '@/domain/profile/profile';
import { useToday } from '@/services/TodayProvider';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/forms/PickerFields';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/screen/Sheet';
import { Text } from '@/ui/Text';

export type StopAnswer = { status: 'stopped'; endDate: LocalDate } | { status: 'inUse' };

type ContraceptionStopSheetProps = {
  course: ContraceptionCourse;
  nextMode: Mode;
  onAnswer: (answer: StopAnswer) => void;
};

export function ContraceptionStopSheet({ course, nextMode, onAnswer }: ContraceptionStopSheetProps): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const [endDate, setEndDate] = useState(today);
  return (
    <Sheet title={t`Have you stopped your birth control?`}>
      <Text color="textMuted">{t`If you have, its reminders end. Everything you logged stays.`}</Text>
      {nextMode === 'pregnancy' && (
        <Notice
          tone="warning"
          message={t`If you are pregnant and still on birth control, call a doctor or midwife today. With an IUD in place, it is urgent.`}
        />
      )}
      <DateField
        label={t`Stopped on`}
        value={endDate}
        minimumDate={getEarlierDate(course.startDate, today)}
        maximumDate={today}
        onChange={setEndDate}
      />
      <Button label={t`Yes, I’ve stopped`} onPress={() => onAnswer({ status: 'stopped', endDate })} />
      <Button label={t`Not yet`} variant="soft" tone="neutral" onPress={() => onAnswer({ status: 'inUse' })} />
    </Sheet>
  );
}
