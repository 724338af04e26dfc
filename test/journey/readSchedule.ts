import { screen } from '@testing-library/react-native';

import { formatWallClock } from '@test/reminderBuilders';
import { pressButton, pressControl } from '@test/userActions';

const LISTED_REMINDER_COUNT = 3;
const DATE_PATTERN = /\d+ \w+(?= \d{4})/;
const MARK_PATTERN =
  /Period|Withdrawal bleed|Predicted bleeding|Spotting or other bleeding|Likely ovulation|Hormone day|Appointment/;

function getSpokenLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

function listDayLabels() {
  return screen.getAllByRole('radio', { name: DATE_PATTERN }).map(getSpokenLabel);
}

/** The first day of each run of equally marked days, in the grids of this month and the next. */
async function readCalendarMarks() {
  await pressControl('tab', 'Calendar');
  const firstMonthLabels = listDayLabels();
  await pressButton('Next month');
  return [...new Set([...firstMonthLabels, ...listDayLabels()])]
    .map((label) => ({ date: label.match(DATE_PATTERN)[0], mark: label.match(MARK_PATTERN)?.[0] }))
    .filter(({ mark }, index, days) => mark && mark !== days[index - 1]?.mark)
    .map(({ date, mark }) => `${date}: ${mark}`);
}

/** The rows of Next 12 months. The Calendar tab must be open. */
async function readForecast() {
  await pressControl('radio', 'Year');
  await pressButton(/^Next 12 months/);
  return screen.queryByText('Predictions are paused') ? 'paused' : screen.getAllByRole('listitem').map(getSpokenLabel);
}

/** What both calendars, the forecast and the next three reminders show. It navigates away from Home. */
export async function readSchedule({ deviceCalendar, reminderScheduler }) {
  return {
    calendar: await readCalendarMarks(),
    forecast: await readForecast(),
    reminders: reminderScheduler.pendingReminders
      .slice(0, LISTED_REMINDER_COUNT)
      .map(({ firesAt, title }) => `${formatWallClock(firesAt)} ${title}`),
    deviceEvents: deviceCalendar.calendars
      .flatMap(({ events }) => events)
      .map(({ startDate, title }) => `${startDate} ${title}`),
  };
}
