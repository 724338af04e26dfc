import { expect, test } from '../fixtures';

test('a pill is set up, reminded and logged from its notification', async ({ app, page }) => {
  await app.launchApp({ scenario: 'regular-cycles' });
  await page.evaluate(() => (globalThis.fakeServices.reminderScheduler.permission = 'undetermined'));
  await app.pressControl('tab', 'Settings');
  await app.pressButton('Birth control');
  await app.pressButton('Pill');
  await app.pickValue('First day of this pack', '2027-05-10');
  await app.pickValue('Time', '10:00');
  await app.pressButton('Save');
  await app.pressButton('Continue');
  await expect(page.getByRole('heading', { name: 'Pill 3 is due at 10:00' })).toBeVisible();
  await page.waitForFunction(() => globalThis.fakeServices.reminderScheduler.pendingReminders.length === 40);

  await app.advanceTime(20 * 60_000);
  await page.evaluate(() => globalThis.fakeServices.reminderScheduler.pressLatestReminder('logDose'));

  await expect(page.getByRole('heading', { name: 'Pill 3 taken' })).toBeVisible();
});

test('calendar sync writes two neutral events and removes them when it is turned off', async ({ app, page }) => {
  function listEventTitles() {
    return page.evaluate(() =>
      globalThis.fakeServices.deviceCalendar.calendars.flatMap(({ events }) => events.map(({ title }) => title)),
    );
  }
  await app.launchApp({ scenario: 'regular-cycles' });
  await app.pressControl('tab', 'Settings');
  await app.pressButton('Calendar sync');

  await app.pressControl('switch', 'Add predicted periods');
  await app.pressButton('Turn on sync');
  await expect.poll(listEventTitles).toEqual(['Reminder', 'Reminder']);

  await app.pressControl('switch', 'Add predicted periods');
  await expect.poll(listEventTitles).toEqual([]);
});
