import type { ReactElement } from 'react';

import { toLocalDate, toLocalTime } from '@/domain/dates/instant';
import type { ReminderNotification } from '@/services/ReminderScheduler';

import { PanelChoice, PanelList, type PanelProps, PanelSection } from './controls';

const PERMISSION_STATUSES = ['granted', 'undetermined', 'denied'];
const PROMPT_ANSWERS = ['granted', 'denied'];
const BOOLEANS = [true, false];
const TIME_ZONES = ['Europe/Berlin', 'Europe/London', 'America/New_York', 'Asia/Tokyo'];

type FieldChoiceProps<Fake> = { label: string; fake: Fake; field: keyof Fake; values: readonly unknown[] };

/** Sets `field` of `fake` to one of `values`. */
function FieldChoice<Fake extends object>({ label, fake, field, values }: FieldChoiceProps<Fake>): ReactElement {
  return (
    <PanelChoice
      label={label}
      options={values.map(String)}
      getValue={() => String(fake[field])}
      onChange={(text) => Object.assign(fake, { [field]: values.find((value) => String(value) === text) })}
    />
  );
}

function describeNotification({ firesAt, title, body, actions }: ReminderNotification, timeZone: string): string {
  const actionLabels = actions.map(({ label }) => `[${label}]`).join(' ');
  return `${toLocalDate(firesAt, timeZone)} ${toLocalTime(firesAt, timeZone)} ${title}: ${body} ${actionLabels}`;
}

export function ReminderPanel({ services }: PanelProps): ReactElement {
  const { clock, appLifecycle, reminderScheduler: scheduler, deviceCalendar: calendar } = services;
  const timeZones = [...new Set([clock.timeZone, ...TIME_ZONES])];

  function advanceToNextReminder(): void {
    clock.advanceTime((scheduler.pendingReminders[0]?.firesAt ?? clock.now) - clock.now);
  }

  return (
    <>
      <PanelSection title="Reminders">
        <FieldChoice label="Permission" fake={scheduler} field="permission" values={PERMISSION_STATUSES} />
        <FieldChoice label="Prompt answer" fake={scheduler} field="promptAnswer" values={PROMPT_ANSWERS} />
        <FieldChoice label="Exact alarms" fake={scheduler} field="canScheduleExactAlarms" values={BOOLEANS} />
        <FieldChoice label="Scheduling fails" fake={scheduler} field="isFailing" values={BOOLEANS} />
        <FieldChoice label="Time zone" fake={clock} field="timeZone" values={timeZones} />
        <button onClick={() => appLifecycle.setState('active')}>Return from system settings</button>
        <button onClick={advanceToNextReminder}>Advance to the next reminder</button>
        <PanelList
          getLines={() => scheduler.pendingReminders.map((item) => describeNotification(item, clock.timeZone))}
        />
      </PanelSection>
      <PanelSection title="Displayed notifications">
        <PanelList
          getLines={() => scheduler.displayedReminders.map((item) => describeNotification(item, clock.timeZone))}
        />
        <button onClick={() => void scheduler.pressLatestReminder()}>Open</button>
        <button onClick={() => void scheduler.pressLatestReminder('logDose')}>Taken</button>
        <button onClick={() => void scheduler.pressLatestReminder('snooze')}>Snooze</button>
      </PanelSection>
      <PanelSection title="Device calendar">
        <FieldChoice label="Permission" fake={calendar} field="permission" values={PERMISSION_STATUSES} />
        <FieldChoice label="Prompt answer" fake={calendar} field="promptAnswer" values={PROMPT_ANSWERS} />
        <FieldChoice label="On-device account" fake={calendar} field="hasLocalAccount" values={BOOLEANS} />
        <FieldChoice label="Writing fails" fake={calendar} field="isFailing" values={BOOLEANS} />
        <button onClick={() => void calendar.deleteCalendarsExternally()}>Delete outside the app</button>
        <PanelList
          getLines={() =>
            calendar.calendars.flatMap(({ title, accountId, events }) => [
              `${title} (${accountId})`,
              ...events.map((event) => `${event.startDate} to ${event.endDate} ${event.title} ${event.notes}`),
            ])
          }
        />
      </PanelSection>
    </>
  );
}
