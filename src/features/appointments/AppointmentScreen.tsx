import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { toInstant } from '@/domain/dates/instant';
import { addDays } from '@/domain/dates/localDate';
import { MAXIMUM_NOTE_LENGTH } from '@/domain/dayLog/dayLog';
import { type Appointment, MAXIMUM_APPOINTMENT_TITLE_LENGTH } from '@/domain/pregnancy/pregnancy';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useServices } from '@/services/ServicesContext';
import { useTimeZone, useToday } from '@/services/TodayProvider';
import { deleteRecord, putRecord } from '@/storage/changes';
import { useOngoingPregnancy } from '@/storage/pregnancyHooks';
import { useRecord } from '@/storage/readHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useDiscardGuard } from '@/ui/dialogs/useDiscardGuard';
import { ChipGroup } from '@/ui/forms/Chip';
import { DeleteButton } from '@/ui/forms/DeleteButton';
import { InstantField } from '@/ui/forms/PickerFields';
import { TextField } from '@/ui/forms/TextField';
import { Screen } from '@/ui/screen/Screen';

import { DEFAULT_LEAD_MINUTES, ReminderLeadSection } from './ReminderLeadSection';

const DEFAULT_TIME = '10:00';
const TITLE_SUGGESTIONS = [msg`Midwife`, msg`Checkup`, msg`Ultrasound`, msg`Blood test`, msg`Birth class`];

export function AppointmentScreen({ route }: ScreenProps<'Appointment'>): ReactElement {
  const { t, i18n } = useLingui();
  const { randomSource } = useServices();
  const today = useToday();
  const timeZone = useTimeZone();
  const saveChanges = useSaveChanges();
  const { pregnancyId, appointmentId, date } = route.params;
  const isOngoing = useOngoingPregnancy()?.id === pregnancyId;
  const storedAppointment = useRecord('appointments', appointmentId);
  const [initialDraft] = useState<Appointment>(
    () =>
      storedAppointment ?? {
        id: randomSource.createId(),
        pregnancyId,
        title: '',
        startsAt: toInstant(date ?? addDays(today, 1), DEFAULT_TIME, timeZone),
        reminderLeadMinutes: DEFAULT_LEAD_MINUTES,
      },
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const closeScreen = useDiscardGuard(draft !== initialDraft);
  const title = draft.title.trim();

  function updateDraft(fields: Partial<Appointment>): void {
    setDraft((current) => ({ ...current, ...fields }));
  }

  async function saveAppointment(): Promise<void> {
    setIsSubmitted(true);
    const appointment = { ...draft, title, note: draft.note?.trim() || undefined };
    if (
      title !== '' &&
      (await saveChanges([putRecord('appointments', appointment)], { undoMessage: t`Appointment saved` }))
    ) {
      closeScreen();
    }
  }

  async function deleteAppointment(): Promise<void> {
    if (await saveChanges([deleteRecord('appointments', draft.id)], { undoMessage: t`Appointment deleted` })) {
      closeScreen();
    }
  }

  return (
    <Screen
      title={appointmentId ? t`Appointment` : t`New appointment`}
      glow="accent"
      footer={<Button label={t`Save`} onPress={saveAppointment} />}
    >
      <Card>
        <TextField
          label={t`What is it for?`}
          value={draft.title}
          maxLength={MAXIMUM_APPOINTMENT_TITLE_LENGTH}
          returnKeyType="done"
          error={isSubmitted && title === '' ? t`Enter a title, or choose one below.` : undefined}
          onChangeText={(text) => updateDraft({ title: text })}
        />
        <ChipGroup
          label={t`Suggested titles`}
          options={TITLE_SUGGESTIONS.map((message) => ({ value: i18n._(message), label: i18n._(message) }))}
          value={title}
          onChange={(suggestion) => updateDraft({ title: suggestion ?? '' })}
        />
      </Card>
      <InstantField label={t`Date`} value={draft.startsAt} onChange={(startsAt) => updateDraft({ startsAt })} />

      {isOngoing && (
        <ReminderLeadSection
          startsAt={draft.startsAt}
          leadMinutes={draft.reminderLeadMinutes}
          onChange={(reminderLeadMinutes) => updateDraft({ reminderLeadMinutes })}
        />
      )}
      <TextField
        label={t`Questions and notes`}
        multiline
        value={draft.note ?? ''}
        maxLength={MAXIMUM_NOTE_LENGTH}
        onChangeText={(note) => updateDraft({ note })}
      />
      {appointmentId !== undefined && <DeleteButton label={t`Delete`} onPress={deleteAppointment} />}
    </Screen>
  );
}
