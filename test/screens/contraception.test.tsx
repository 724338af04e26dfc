import { screen } from '@testing-library/react-native';

import { buildContraceptionCourse } from '@test/builders';
import { readRecords } from '@test/committedData';
import { formatWallClock } from '@test/reminderBuilders';
import { openRoute, renderApp } from '@test/renderApp';
import { pickValue, pressButton, pressControl } from '@test/userActions';

async function openOverview(scenario) {
  const services = await renderApp({ scenario });
  await openRoute('Contraception');
  return services;
}

describe('Home', () => {
  test.each([
    ['pill', 'Pill 12 is due at 21:00'],
    ['pill-not-logged', 'Pill 12 isn’t logged yet'],
    ['pill-break', 'New pack in 4 days'],
    ['patch', 'New patch in 4 days'],
    ['ring', 'Ring out in 8 days'],
    ['injection', 'Next injection in 32 days'],
    ['copper-iud', 'Checkup on 21 June'],
    ['implant', 'Replacement is due'],
    ['pill', 'Withdrawal bleed in'],
    ['hormonal-iud', 'Year 3'],
  ])('in the scenario %s shows "%s"', async (scenario, expectedText) => {
    await renderApp({ scenario });
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('shows the time on an implant when no bleeding was ever logged', async () => {
    const course = buildContraceptionCourse({ method: 'implant', startDate: '2027-01-10' });
    await renderApp({ data: { contraceptionCourses: [course] } });
    expect(screen.getByRole('button', { name: 'Implant, Year 1, In place since 10 Jan 2027' })).toBeVisible();
  });

  test('logs a pill with one press', async () => {
    await renderApp({ scenario: 'pill' });
    await pressButton('Mark as taken');
    expect(screen.getByRole('button', { name: 'Pill 12 taken, Today at 09:41' })).toBeVisible();
  });

  test('restores the reminder of a pill after Undo', async () => {
    const { reminderScheduler } = await renderApp({ scenario: 'pill' });
    await pressButton('Mark as taken');
    await pressButton('Undo');
    expect(formatWallClock(reminderScheduler.pendingReminders[0].firesAt)).toBe('2027-05-12 21:00');
  });

  test('counts the next injection from the one logged today', async () => {
    const { reminderScheduler } = await renderApp({ scenario: 'injection-overdue' });
    await pressButton('Mark as done');
    expect(reminderScheduler.pendingReminders.map(({ firesAt }) => formatWallClock(firesAt))).toEqual([
      '2027-07-28 21:00',
      '2027-08-04 21:00',
      '2027-08-04 21:30',
    ]);
  });

  test('logs a replacement as a new course', async () => {
    const services = await renderApp({ scenario: 'implant' });
    await pressButton('Log the replacement');
    await pressControl('radio', '3 years');
    await pressButton('Save');
    expect(await readRecords(services, 'contraceptionCourses')).toMatchObject([
      { endDate: '2027-05-12' },
      { startDate: '2027-05-12', replacementDate: '2030-05-12' },
    ]);
  });

  test('in postpartum mode, says that an implant can stop bleeding', async () => {
    await renderApp({ scenario: 'implant', data: { profile: { mode: 'postpartum' } } });
    expect(screen.getByText('Bleeding may be irregular or absent')).toBeVisible();
  });

  test('invites to add a method in postpartum mode', async () => {
    await renderApp({ data: { profile: { mode: 'postpartum' } } });
    expect(screen.getByRole('button', { name: /^Birth control/ })).toBeVisible();
  });
});

describe('the log', () => {
  test('back-dates a pill from the pack', async () => {
    await openOverview('pill-not-logged');
    await pressButton('Day 11, Tuesday 11 May, Not logged');
    await pickValue(/^Time, Taken on/, '12:30');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Day 11, Tuesday 11 May, Late' })).toBeVisible();
  });

  test('deletes an entry', async () => {
    await openOverview('pill');
    await pressButton('Day 11, Tuesday 11 May, Taken');
    await pressButton('Delete entry');
    expect(screen.getByRole('button', { name: 'Day 11, Tuesday 11 May, Not logged' })).toBeVisible();
  });

  test.each([
    [/^Time, Taken on/, '22:00', 'That time hasn’t come yet. Choose an earlier one.'],
    [/^Pill for/, '2027-05-11', 'That day already has this entry. Choose another day.'],
  ])('refuses the field %s set to %s', async (fieldName, value, expectedMessage) => {
    await openOverview('pill');
    await pressButton('Day 12, Wednesday 12 May');
    await pickValue(fieldName, value);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('moves the countdown when the date of an injection is corrected', async () => {
    await openOverview('injection');
    await pressButton(/^Entries/);
    await pressButton(/^Injection given/);
    await pickValue(/^Date/, '2027-03-19');
    await pressButton('Save');
    await pressButton('Back');
    expect(screen.getByText('Next injection in 30 days')).toBeVisible();
  });

  test('shows under the selected day of the calendar', async () => {
    await renderApp({ scenario: 'pill' });
    await pressButton('Mark as taken');
    await pressControl('tab', 'Calendar');
    expect(screen.getByRole('button', { name: 'Pill 12 taken, Wed 12 May, 09:41' })).toBeVisible();
  });
});

describe('the schedule', () => {
  test('starts a new pack today', async () => {
    await openOverview('pill-break');
    await pressButton('Start a new pack today');
    await pressButton('Move the schedule');
    expect(screen.getByText('Pill 1 is due at 21:00')).toBeVisible();
  });

  test('accepts a custom regimen', async () => {
    const services = await openOverview('regular-cycles');
    await pressButton('Pill, Every day');
    await pressControl('radio', 'Custom');
    await pressButton('Increase: Hormone days');
    await pressButton('Decrease: Break days');
    await pressButton('Save');
    expect(await readRecords(services, 'contraceptionCourses')).toMatchObject([
      { pill: { activeDayCount: 22, breakDayCount: 6 } },
    ]);
  });

  test('keeps both methods in the history after a switch', async () => {
    await openOverview('pill');
    await pressButton('Switch method');
    await pressButton('Ring, Every month');
    await pressButton('Save');
    await pressButton('Method history');
    expect(screen.getByRole('button', { name: /^Ring.*Start: 12 May 2027$/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Pill.*3 Apr 2027 – 12 May 2027$/ })).toBeVisible();
  });

  test('refuses a method that starts before the current one', async () => {
    await openOverview('pill');
    await pressButton('Switch method');
    await pressButton(/^Implant/);
    await pickValue(/^Inserted on/, '2027-03-01');
    expect(screen.getByRole('alert')).toHaveTextContent(/^These dates overlap another method/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('writes one course when a failed save is repeated', async () => {
    const services = await openOverview('regular-cycles');
    await pressButton('Patch, Every week');
    services.disk.isFull = true;
    await pressButton('Save');
    services.disk.isFull = false;
    await pressButton('Save');
    expect(await readRecords(services, 'contraceptionCourses')).toHaveLength(1);
  });

  test('deletes the events together with their course', async () => {
    const services = await openOverview('pill');
    await pressButton(/^Method and schedule/);
    await pressButton('Delete method');
    await pressButton('Delete');
    expect(await readRecords(services, 'contraceptionEvents')).toEqual([]);
  });
});

test('missed-dose help gives the time limits of a progestin-only pill', async () => {
  await openOverview('pill-progestin');
  await pressButton(/^Late or missed a pill/);
  expect(screen.getByText(/12 for desogestrel and only 3 for the others/)).toBeVisible();
});

test.each([
  ['patch', 'The third patch stayed on into the break'],
  ['ring', 'The ring stayed in for more than 4 weeks'],
  ['copper-iud', 'Get medical help now'],
])('missed-dose help in the scenario %s has the case "%s"', async (scenario, expectedHeading) => {
  await renderApp({ scenario });
  await openRoute('MissedDoseHelp');
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

describe('the entries of a pill', () => {
  test('show a day without an entry as not logged', async () => {
    await openOverview('pill-not-logged');
    await pressButton(/^Entries/);
    expect(screen.getByRole('button', { name: 'Day 11, Tuesday 11 May, Not logged' })).toBeVisible();
  });

  test('open a pill of an earlier pack for editing', async () => {
    await openOverview('pill');
    await pressButton(/^Entries/);
    await pressButton('Day 1, Saturday 3 April, Taken');
    expect(screen.getByRole('button', { name: 'Delete entry' })).toBeVisible();
  });
});

describe('onboarding', () => {
  async function saveRing() {
    const services = await renderApp();
    await openRoute('Onboarding', { stepIndex: 4 });
    await pressButton('Ring, Every month');
    await pickValue(/^Latest ring put in on/, '2027-05-03');
    await pressButton('Continue');
    return services;
  }

  test('saves the chosen method', async () => {
    expect(await readRecords(await saveRing(), 'contraceptionCourses')).toMatchObject([
      { method: 'ring', startDate: '2027-05-03' },
    ]);
  });

  test('removes the method when the user goes back and clears it', async () => {
    const services = await saveRing();
    await pressButton('Back');
    await pressButton('Another method, or none');
    expect(await readRecords(services, 'contraceptionCourses')).toEqual([]);
  });
});
