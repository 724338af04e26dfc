import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import { buildCycles } from '@test/builders';
import { readRecords } from '@test/committedData';
import { confirmDeletion, openBackupFile, submitBackupForm } from '@test/privacyActions';
import { flushPendingWork, openRoute, renderApp, resumeAfterBackground } from '@test/renderApp';
import { enterText, pressButton, pressControl } from '@test/userActions';

/** Both presses land before the first save has committed. */
async function pressTwice(name) {
  const button = await screen.findByRole('button', { name });
  await flushPendingWork(() => {
    button.props.onClick({ nativeEvent: {} });
    button.props.onClick({ nativeEvent: {} });
  });
}

async function startKickCount() {
  await openRoute('KickCounter');
  await pressButton('I felt a kick');
}

describe('a double tap on Save', () => {
  test('adds one appointment', async () => {
    const services = await renderApp({ scenario: 'pregnancy-early', data: { appointments: [] } });
    await openRoute('Appointment', { pregnancyId: 'pregnancy' });
    await enterText('What is it for?', 'Scan');

    await pressTwice('Save');

    expect(await readRecords(services, 'appointments')).toHaveLength(1);
  });

  test('closes one screen', async () => {
    await renderApp({ data: {} });
    await openRoute('Contraception');
    await pressButton(/^Pill/);

    await pressTwice('Save');

    expect(navigationRef.getCurrentRoute().name).toBe('Contraception');
  });

  test('after a birth opens the baby form', async () => {
    await renderApp({ scenario: 'pregnancy-term' });
    await openRoute('EndPregnancy');
    await pressControl('switch', /^I gave birth/);

    await pressTwice('Save and add a baby profile');

    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'BabySetup']);
  });
});

describe('during a kick count', () => {
  test('a restore cancels its safety notification', async () => {
    const { fileSystem, reminderScheduler } = await renderApp({
      scenario: 'pregnancy-term',
      data: { appointments: [] },
    });
    await submitBackupForm();
    await pressButton('Yes, it’s saved');
    fileSystem.fileToPick = fileSystem.sharedFiles[0];
    await startKickCount();

    await openBackupFile();
    await pressButton('Replace my data');

    expect(reminderScheduler.pendingReminders).toEqual([]);
  });

  test('deleting all data cancels its safety notification', async () => {
    const { reminderScheduler } = await renderApp({ scenario: 'pregnancy-term' });
    await startKickCount();

    await confirmDeletion();

    expect(reminderScheduler.pendingReminders).toEqual([]);
  });
});

test.each([
  ['CycleReview', { startDate: '2020-01-01' }],
  ['Fertility', { cycleStartDate: '2020-01-01' }],
  ['ContraceptionCourse', { courseId: 'deleted' }],
  ['ContraceptionLog', { courseId: 'deleted' }],
  ['ContraceptionEntry', { courseId: 'deleted', date: '2027-05-12' }],
  ['ContraceptionReminder', undefined],
  ['MissedDoseHelp', undefined],
  ['PregnancyWeek', undefined],
  ['PastPregnancy', { pregnancyId: 'deleted' }],
  ['KickSession', { sessionId: 'deleted' }],
  ['Contraction', { contractionId: 'deleted' }],
  ['Appointments', undefined],
  ['BumpPhoto', { pregnancyId: 'deleted', photoId: 'deleted' }],
  ['BumpComparison', { pregnancyId: 'deleted' }],
  ['BabyProfile', { babyId: 'deleted' }],
  ['CareLog', { babyId: 'deleted', category: 'feeds' }],
  ['Growth', { babyId: 'deleted' }],
])('%s can be left when its record is gone', async (routeName, params) => {
  await renderApp({ data: {} });

  await openRoute(routeName, params);

  expect(screen.queryAllByRole('button', { name: /^(Back|Close)$/ })).not.toHaveLength(0);
});

test.each(['pill', 'conceive', 'pregnancy-early', 'baby-twins', 'perimenopause-confirm'])(
  'the scenario %s shows every tab after the clock is set back 90 days',
  async (scenario) => {
    const services = await renderApp({ scenario, data: { entitlement: { isPremium: true } } });

    services.clock.now -= 90 * MILLISECONDS_PER_DAY;
    await resumeAfterBackground(services, 0);
    await pressControl('tab', 'Calendar');
    await pressControl('tab', 'Insights');

    expect(screen.queryByText('This screen couldn’t be shown', { includeHiddenElements: true })).toBeNull();
  },
);

test('bleeding on day 5 rejoins a period that was logged on days 1 and 2 only', async () => {
  const services = await renderApp({ today: '2027-05-24', data: { dayLogs: buildCycles([28, 28]) } });
  await pressButton('Period started');
  await resumeAfterBackground(services, MILLISECONDS_PER_DAY);
  await pressButton('Still bleeding');
  await resumeAfterBackground(services, 3 * MILLISECONDS_PER_DAY);

  await pressButton('Log bleeding');

  expect(screen.getByRole('button', { name: /^Cycle wheel, day 5, Period Day 5/ })).toBeVisible();
});
