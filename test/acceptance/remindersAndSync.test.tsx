import { screen } from '@testing-library/react-native';

import { formatWallClock, parseWallClock } from '@test/reminderBuilders';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

async function turnOnSync() {
  await pressControl('tab', 'Settings');
  await pressButton('Calendar sync, Off');
  await pressControl('switch', 'Add predicted periods');
  await pressButton('Turn on sync');
}

test.each([
  [22, [], '2027-06-22'],
  [29, ['2027-06-29 09:00'], '2027-06-29'],
])(
  'acceptance check 6: on day %i of a 21/7 pill from 1 June at 09:00, the reminders are %j',
  async (_, expectedTimes, date) => {
    const services = await renderApp({ today: '2027-06-01', time: '08:00', data: {} });
    services.reminderScheduler.permission = 'undetermined';
    await pressControl('tab', 'Settings');
    await pressButton('Birth control, No method');
    await pressButton('Pill, Every day');
    await pressButton('Save');
    await advanceTime(services, 1000);
    await pressButton('Continue');
    await screen.unmount();

    services.clock.now = parseWallClock(`${date} 23:59`);

    const firedTimes = services.reminderScheduler.displayedReminders.map(({ firesAt }) => formatWallClock(firesAt));
    expect(firedTimes.filter((time) => time.startsWith(date))).toEqual(expectedTimes);
  },
);

test('acceptance check 7: sync in discreet mode creates a dedicated calendar with neutral titles', async () => {
  const { deviceCalendar } = await renderApp({ scenario: 'regular-cycles' });

  await turnOnSync();
  await pressControl('switch', 'Fertile windows too');

  expect(deviceCalendar.calendars).toMatchObject([
    {
      title: 'Almanac',
      events: [
        { title: 'Reminder', notes: '', startDate: '2027-05-24', endDate: '2027-05-28' },
        { title: 'Note', notes: '', startDate: '2027-06-02', endDate: '2027-06-08' },
        { title: 'Reminder', notes: '', startDate: '2027-06-21', endDate: '2027-06-25' },
      ],
    },
  ]);
});

test('acceptance check 8: with the calendar permission denied, the switch is off and the explanation shows', async () => {
  const { deviceCalendar } = await renderApp({ scenario: 'regular-cycles' });
  deviceCalendar.permission = 'denied';

  await turnOnSync();

  expect(screen.getByRole('switch', { name: 'Add predicted periods' })).not.toBeChecked();
  expect(screen.getByText(/^Sync stays off\. Allow full calendar access for Almanac/)).toBeVisible();
});
