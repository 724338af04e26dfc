import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { getEarlierDate, type LocalDate } from '@/domain/dates/localDate';
import { isMarkedAsPeriodDay } from '@/domain/dayLog/editBleeding';
import { editPeriodDates } from '@/domain/dayLog/editPeriodDates';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/TodayProvider';
import { putDayLog } from '@/storage/changes';
import { useRecords } from '@/storage/readHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import { DaySelector } from '@/ui/calendar/DaySelector';
import { useDiscardGuard } from '@/ui/dialogs/useDiscardGuard';
import { Row } from '@/ui/layout';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';
import { Tag } from '@/ui/Tag';

export function EditPeriodDatesScreen({ route }: ScreenProps<'EditPeriodDates'>): ReactElement {
  const { t } = useLingui();
  const { haptics } = useServices();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const dayLogs = useRecords('dayLogs');
  const [initialDates] = useState(() => new Set(dayLogs.filter(isMarkedAsPeriodDay).map((dayLog) => dayLog.date)));
  const [toggledDates, setToggledDates] = useState<readonly LocalDate[]>([]);
  const closeScreen = useDiscardGuard(toggledDates.length > 0);
  const addedDates = toggledDates.filter((date) => !initialDates.has(date));
  const removedDates = toggledDates.filter((date) => initialDates.has(date));
  const addedCount = addedDates.length;
  const removedCount = removedDates.length;

  function toggleDate(date: LocalDate): void {
    haptics.playEffect('selection');
    setToggledDates((dates) => (dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date]));
  }

  async function saveDates(): Promise<void> {
    const changes = editPeriodDates(dayLogs, { addedDates, removedDates }).map(putDayLog);
    if (await saveChanges(changes, { undoMessage: t`Period dates saved` })) {
      closeScreen();
    }
  }

  return (
    <Screen
      title={t`Edit period dates`}
      footer={<Button label={t`Save`} isDisabled={toggledDates.length === 0} onPress={saveDates} />}
    >
      <PageTitle
        title={t`Tap the days you bled`}
        description={t`Tap a day again to remove it. Everything else you logged stays.`}
      />
      <DaySelector
        role="checkbox"
        color="period"
        initialMonth={getEarlierDate(route.params?.date ?? today, today)}
        maximumDate={today}
        isDateSelected={(date) => initialDates.has(date) !== toggledDates.includes(date)}
        onPressDate={toggleDate}
      />
      <Row isWrapping justify="center" gap={8}>
        {addedCount > 0 && (
          <Tag
            tone="period"
            label={t({ message: plural(addedCount, { one: '# day added', other: '# days added' }) })}
          />
        )}
        {removedCount > 0 && (
          <Tag
            tone="neutral"
            label={t({ message: plural(removedCount, { one: '# day removed', other: '# days removed' }) })}
          />
        )}
      </Row>
    </Screen>
  );
}
