import { useLingui } from '@lingui/react/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import {
  createEvent,
  type EventError,
  type EventFields,
  findEventError,
  getEventFields,
} from '@/domain/contraception/doseEvents';
import type { CourseLog } from '@/domain/contraception/doseSchedule';
import type { LocalDate } from '@/domain/dates/localDate';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useServices } from '@/services/ServicesContext';
import { useTimeZone } from '@/services/TodayProvider';
import { deleteRecord, putRecord } from '@/storage/changes';
import { useCourseLog } from '@/storage/contraceptionHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import { useDiscardGuard } from '@/ui/dialogs/useDiscardGuard';
import { Sheet } from '@/ui/screen/Sheet';
import { UnavailableScreen } from '@/ui/screen/UnavailableScreen';

import { EventFieldsEditor } from './form/EventFieldsEditor';
import { getMissedDoseAdvice } from './missedDoseAdvice';

function EntryForm({ log, date, eventId }: { log: CourseLog; date: LocalDate; eventId?: string }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { clock, randomSource } = useServices();
  const timeZone = useTimeZone();
  const saveChanges = useSaveChanges();
  const [initialFields] = useState(() =>
    getEventFields(log, { id: eventId ?? randomSource.createId(), date, now: clock.getNow(), timeZone }),
  );
  const [fields, setFields] = useState(initialFields);
  const [error, setError] = useState<EventError | null>(null);
  const closeSheet = useDiscardGuard(JSON.stringify(fields) !== JSON.stringify(initialFields));

  function changeFields(newFields: EventFields): void {
    setFields(newFields);
    setError(null);
  }

  async function saveEntry(): Promise<void> {
    const event = createEvent(log, fields, timeZone);
    const eventError = findEventError(log, event, clock.getNow());
    setError(eventError);
    if (
      !eventError &&
      (await saveChanges([putRecord('contraceptionEvents', event)], { undoMessage: t`Entry saved` }))
    ) {
      closeSheet();
    }
  }

  async function deleteEntry(): Promise<void> {
    if (await saveChanges([deleteRecord('contraceptionEvents', fields.id)], { undoMessage: t`Entry deleted` })) {
      closeSheet();
    }
  }

  return (
    <Sheet title={eventId ? t`Edit entry` : t`Add an entry`}>
      <EventFieldsEditor course={log.course} fields={fields} error={error} onChange={changeFields} />
      <Button label={t`Save`} onPress={saveEntry} />
      {eventId !== undefined && <Button label={t`Delete entry`} variant="text" tone="period" onPress={deleteEntry} />}
      {eventId === undefined && log.course.endDate === undefined && (
        <Button
          label={i18n._(getMissedDoseAdvice(log.course).title)}
          variant="text"
          onPress={() => navigation.dispatch(StackActions.replace('MissedDoseHelp'))}
        />
      )}
    </Sheet>
  );
}

export function EntrySheet({ route }: ScreenProps<'ContraceptionEntry'>): ReactElement {
  const { courseId, date, eventId } = route.params;
  const log = useCourseLog(courseId);
  return log ? <EntryForm log={log} date={date} eventId={eventId} /> : <UnavailableScreen />;
}
