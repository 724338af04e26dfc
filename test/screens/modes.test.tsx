import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { buildContraceptionCourse, buildCycles, buildDayLog, buildPregnancy } from '@test/builders';
import { readRecords, readSettings } from '@test/committedData';
import { renderApp, restartApp } from '@test/renderApp';
import { chooseMode, pickValue, pressButton, pressControl } from '@test/userActions';

const ON_THE_PILL = {
  contraceptionCourses: [buildContraceptionCourse({ startDate: '2027-04-26', isReminderEnabled: false })],
};
const POSITIVE_TEST = { dayLogs: [buildDayLog({ date: '2027-05-11', pregnancyTest: 'positive' })] };

async function readMode(services) {
  return (await readSettings(services, 'profile')).mode;
}

async function readCourseEndDate(services) {
  return (await readRecords(services, 'contraceptionCourses'))[0].endDate;
}

test('the mode chosen in onboarding is the mode of Home', async () => {
  await renderApp();

  await pressButton('Get started');
  await pressButton('I understand');
  await pressControl('radio', /^Track perimenopause/);
  await pressButton('Continue');
  await pressButton('Skip the setup');

  expect(await screen.findByRole('button', { name: 'Switch mode, Perimenopause' })).toBeVisible();
});

describe('going back in onboarding to choose another mode', () => {
  async function startOnboarding(modeName) {
    const services = await renderApp();
    await pressButton('Get started');
    await pressButton('I understand');
    await pressControl('radio', modeName);
    await pressButton('Continue');
    return services;
  }

  async function changeModeAndSkip(backCount, modeName) {
    for (let index = 0; index < backCount; index += 1) {
      await pressButton('Back');
    }
    await pressControl('radio', modeName);
    await pressButton('Skip the setup');
  }

  test.each([
    ['pregnancy', /^Follow my pregnancy/, /^First day of your last period/, 'Continue'],
    ['baby', /^Care for my baby/, /^Date of birth/, 'Continue'],
    ['birth without a profile', /^Care for my baby/, /^Date of birth/, 'Continue without a baby profile'],
  ])('leaves no %s that pauses predictions', async (_record, modeName, dateName, submitName) => {
    await startOnboarding(modeName);
    await pickValue(dateName, '2027-04-05');
    await pressButton(submitName);

    await changeModeAndSkip(2, /^Track my cycle/);

    expect(await screen.findByText('Log your first period')).toBeVisible();
  });

  test('leaves no pill reminder in conceive mode', async () => {
    const { reminderScheduler } = await startOnboarding(/^Track perimenopause/);
    await pressButton('I don’t remember');
    await pressButton(/^Pill/);
    await pressButton('Continue');

    await changeModeAndSkip(3, /^Try to conceive/);

    expect(reminderScheduler.pendingReminders).toEqual([]);
  });
});

test('switching from Settings shows Home in the new mode', async () => {
  await renderApp({ data: {} });

  await pressControl('tab', 'Settings');
  await pressButton('Mode, Cycle');
  await pressControl('radio', /^Try to conceive/);

  expect(screen.getByRole('button', { name: 'Switch mode, Conceive' })).toBeVisible();
});

test('switching keeps every day log', async () => {
  const dayLogs = buildCycles([28, 28]);
  const services = await renderApp({ data: { dayLogs } });

  await chooseMode(/^Try to conceive/);
  await chooseMode(/^Track perimenopause/);
  await chooseMode(/^Track my cycle/);

  expect(await readRecords(services, 'dayLogs')).toEqual(dayLogs);
});

describe('entering conceive mode on the pill', () => {
  test('ends the course on the chosen date', async () => {
    const services = await renderApp({ data: ON_THE_PILL });

    await chooseMode(/^Try to conceive/);
    await pickValue(/^Stopped on/, '2027-05-09');
    await pressButton('Yes, I’ve stopped');

    expect([await readMode(services), await readCourseEndDate(services)]).toEqual(['conceive', '2027-05-09']);
  });

  test('deletes a course that is stopped on its first day without entries', async () => {
    const services = await renderApp({ data: ON_THE_PILL });

    await chooseMode(/^Try to conceive/);
    await pickValue(/^Stopped on/, '2027-04-26');
    await pressButton('Yes, I’ve stopped');

    expect(await readRecords(services, 'contraceptionCourses')).toEqual([]);
  });

  test('keeps the course after "Not yet"', async () => {
    const services = await renderApp({ data: ON_THE_PILL });

    await chooseMode(/^Try to conceive/);
    await pressButton('Not yet');

    expect([await readMode(services), await readCourseEndDate(services)]).toEqual(['conceive', undefined]);
  });

  test('changes nothing when the question is closed', async () => {
    const services = await renderApp({ data: ON_THE_PILL });

    await chooseMode(/^Try to conceive/);
    await pressButton('Close');

    expect([await readMode(services), await readCourseEndDate(services)]).toEqual(['cycle', undefined]);
  });

  test('is undone as a whole', async () => {
    const services = await renderApp({ data: ON_THE_PILL });

    await chooseMode(/^Try to conceive/);
    await pressButton('Yes, I’ve stopped');
    await pressButton('Undo');

    expect([await readMode(services), await readCourseEndDate(services)]).toEqual(['cycle', undefined]);
  });
});

test.each([
  [/^Follow my pregnancy/, 'PregnancySetup'],
  [/^Care for my baby/, 'BabySetup'],
])('choosing %s opens %s without saving the mode', async (name, expectedRouteName) => {
  const services = await renderApp({ data: {} });

  await chooseMode(name);

  expect([navigationRef.getCurrentRoute().name, await readMode(services)]).toEqual([expectedRouteName, 'cycle']);
});

test('leaving an ongoing pregnancy opens EndPregnancy with the next mode', async () => {
  await renderApp({
    data: { profile: { mode: 'pregnancy' }, pregnancies: [buildPregnancy({ gestationalStartDate: '2027-03-01' })] },
  });

  await chooseMode(/^Try to conceive/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'EndPregnancy', params: { nextMode: 'conceive' } });
});

describe('a positive pregnancy test', () => {
  test.each(['cycle', 'conceive', 'perimenopause'])('offers pregnancy mode in %s mode', async (mode) => {
    await renderApp({ data: { ...POSITIVE_TEST, profile: { mode } } });

    expect(screen.getByText('Positive pregnancy test on 11 May')).toBeVisible();
  });

  test('opens the pregnancy setup when the offer is accepted', async () => {
    await renderApp({ data: POSITIVE_TEST });

    await pressButton('Use pregnancy mode');

    expect(navigationRef.getCurrentRoute().name).toBe('PregnancySetup');
  });

  test('stays dismissed after a restart', async () => {
    const services = await renderApp({ data: POSITIVE_TEST });

    await pressButton('Dismiss');
    await restartApp(services);

    expect(screen.queryByText('Positive pregnancy test on 11 May')).toBeNull();
  });
});

describe('pregnancy mode with a course that was not stopped', () => {
  const data = {
    ...ON_THE_PILL,
    profile: { mode: 'pregnancy' },
    pregnancies: [buildPregnancy({ gestationalStartDate: '2027-03-29' })],
  };

  test('shows the advice to call on Home', async () => {
    await renderApp({ data });

    expect(screen.getByText(/^If you are pregnant and still on birth control/)).toBeVisible();
  });

  test('stops the course from Home', async () => {
    const services = await renderApp({ data });

    await pressButton('Yes, I’ve stopped');
    await pressButton('Save');

    expect(await readCourseEndDate(services)).toBe('2027-05-12');
  });
});
