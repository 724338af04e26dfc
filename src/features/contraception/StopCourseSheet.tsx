import { useLingui } from '@lingui/react/macro';
import BellOff from 'lucide-react-native/icons/bell-off';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';

import { type ContraceptionCourse, isHormonalMethod } from '@/domain/contraception/contraception';
import { getEarlierDate, type LocalDate } from '@/domain/dates/localDate';
import { PAUSE_MESSAGES } from '@/i18n/cycleLabels';
import { useToday } from '@/services/TodayProvider';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { DateField } from '@/ui/forms/PickerFields';
import { IconList } from '@/ui/IconList';
import { Sheet } from '@/ui/screen/Sheet';

type StopCourseSheetProps = { course: ContraceptionCourse; onConfirm: (endDate: LocalDate) => void };

export function StopCourseSheet({ course, onConfirm }: StopCourseSheetProps): ReactElement {
  const { t, i18n } = useLingui();
  const today = useToday();
  const [endDate, setEndDate] = useState(today);
  const consequence = isHormonalMethod(course.method)
    ? i18n._(PAUSE_MESSAGES.afterHormones)
    : t`Pregnancy is possible as soon as it is out.`;
  return (
    <Sheet title={t`Stop this method`}>
      <Card>
        <IconList
          items={[
            { icon: BellOff, text: t`Its reminders end. Your entries stay in the history.` },
            { icon: Info, text: consequence },
          ]}
        />
      </Card>
      <DateField
        label={t`Stopped on`}
        value={endDate}
        minimumDate={getEarlierDate(course.startDate, today)}
        maximumDate={today}
        onChange={setEndDate}
      />
      <Button label={t`Save`} onPress={() => onConfirm(endDate)} />
    </Sheet>
  );
}
