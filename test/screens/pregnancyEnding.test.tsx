import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { analyzeCycles } from '@/domain/cycle/analyzeCycles';
import { buildCycleHistory, buildCycles, buildPeriod, buildPregnancy } from '@test/builders';
import { readCommittedStore, readRecords, readSettings } from '@test/committedData';
import { flushPendingWork, openRoute, renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

describe('ending', () => {
  async function endPregnancy(retentionName) {
    await pressButton(/^This pregnancy has ended/);
    await pressControl('radio', retentionName);
    await pressButton('Save');
  }

  test('a loss at 8 weeks leaves no pregnancy content on Home', async () => {
    await renderApp({ scenario: 'pregnancy-early' });

    await endPregnancy(/^Keep them/);

    expect(await screen.findByText('Predictions are paused')).toBeVisible();
    expect(screen.queryByText(/week|due|baby|kick/i)).toBeNull();
  });

  test('a loss at 8 weeks cancels the appointment reminder', async () => {
    const appointments = [
      {
        id: 'scan',
        pregnancyId: 'pregnancy',
        title: 'Scan',
        startsAt: Date.parse('2027-05-20T09:00Z'),
        reminderLeadMinutes: 120,
      },
    ];
    const { reminderScheduler } = await renderApp({ scenario: 'pregnancy-early', data: { appointments } });
    expect(reminderScheduler.pendingReminders).toHaveLength(1);

    await endPregnancy(/^Keep them/);

    expect(reminderScheduler.pendingReminders).toEqual([]);
  });

  test('a loss at 8 weeks adds no cycle to the statistics', () => {
    const history = buildCycleHistory({
      pregnancies: [buildPregnancy({ gestationalStartDate: '2027-03-01', endDate: '2027-04-26' })],
      dayLogs: [
        ...buildCycles([28, 28], '2027-03-01'),
        ...buildPeriod('2027-04-25', 8),
        { date: '2027-05-30', flow: 'medium', periodOverride: 'newPeriod' },
      ],
    });

    expect(analyzeCycles(history, '2027-06-05').eligibleCycleCount).toBe(2);
  });

  test('birth is not mentioned at 8 weeks', async () => {
    await renderApp({ scenario: 'pregnancy-early' });

    await pressButton(/^This pregnancy has ended/);

    expect(screen.queryByRole('switch', { name: 'I gave birth' })).toBeNull();
  });

  test('a pregnancy that is ended long after its due date ends at 44+0 by default', async () => {
    const pregnancies = [buildPregnancy({ gestationalStartDate: '2026-03-01' })];
    const services = await renderApp({ data: { profile: { mode: 'pregnancy' }, pregnancies } });

    await endPregnancy(/^Keep them/);

    expect(await readRecords(services, 'pregnancies')).toMatchObject([{ endDate: '2027-01-03' }]);
  });

  test('going back during a deletion closes no second screen', async () => {
    const services = await renderApp({ scenario: 'pregnancy-past' });
    await openRoute('Pregnancies');
    await openRoute('PastPregnancy', { pregnancyId: 'pregnancy' });
    const pendingWrite = Promise.withResolvers();
    jest.spyOn(services.recordRepository, 'writeChanges').mockReturnValue(pendingWrite.promise);
    await pressButton('Delete');
    await pressButton('Delete for good');

    await pressButton('Back');
    await flushPendingWork(pendingWrite.resolve);

    expect(navigationRef.getCurrentRoute().name).toBe('Pregnancies');
  });

  test('the nextMode parameter sets the mode', async () => {
    const services = await renderApp({ scenario: 'pregnancy-early' });

    await openRoute('EndPregnancy', { nextMode: 'conceive' });
    await pressButton('Save');

    expect((await readSettings(services, 'profile')).mode).toBe('conceive');
  });

  test('a reported birth can lead to a baby profile', async () => {
    await renderApp({ scenario: 'pregnancy-twins' });

    await pressButton(/^This pregnancy has ended/);
    await pressControl('switch', 'I gave birth');
    await pressButton('Save and add a baby profile');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'BabySetup',
      params: { birthDate: '2027-05-12', babyCount: 2 },
    });
  });

  test('a birth can be saved without opening the baby form', async () => {
    const services = await renderApp({ scenario: 'pregnancy-term' });

    await pressButton(/^This pregnancy has ended/);
    await pressControl('switch', 'I gave birth');
    await pressButton('Save without a profile');

    expect(navigationRef.getCurrentRoute().name).toBe('Today');
    expect((await readSettings(services, 'profile')).mode).toBe('postpartum');
  });

  test('deleting removes the pregnancy, its entries and its photo bytes', async () => {
    const services = await renderApp({ scenario: 'pregnancy-term' });

    await endPregnancy(/^Delete them/);
    await pressButton('Delete for good');
    await flushPendingWork();

    const store = await readCommittedStore(services);
    const tableIds = ['pregnancies', 'kickSessions', 'contractions', 'appointments', 'bumpPhotos'];
    expect(tableIds.flatMap((tableId) => store.getRecords(tableId))).toEqual([]);
    expect(await services.photoRepository.listPhotoIds()).toEqual([]);
  });

  test('deleting right after a birth keeps the date of the birth', async () => {
    const services = await renderApp({ scenario: 'pregnancy-term' });

    await pressButton(/^This pregnancy has ended/);
    await pressControl('switch', 'I gave birth');
    await pressControl('radio', /^Delete them/);
    await pressButton('Save without a profile');
    await pressButton('Delete for good');

    expect((await readSettings(services, 'profile')).reportedBirthDate).toBe('2027-05-12');
  });

  test('deleting a past pregnancy keeps no date of the birth', async () => {
    const services = await renderApp({ scenario: 'pregnancy-past' });

    await openRoute('PastPregnancy', { pregnancyId: 'pregnancy' });
    await pressButton('Delete');
    await pressButton('Delete for good');

    const store = await readCommittedStore(services);
    expect(store.getRecords('pregnancies')).toEqual([]);
    expect(store.getSettings('profile').reportedBirthDate).toBeUndefined();
  });

  test('predictions stay paused after a deletion', async () => {
    await renderApp({ scenario: 'pregnancy-early' });

    await endPregnancy(/^Delete them/);
    await pressButton('Delete for good');

    expect(await screen.findByText('Predictions are paused')).toBeVisible();
  });

  test('removing a mistaken setup restores the cycle wheel', async () => {
    await renderApp({ scenario: 'pregnancy-early' });

    await pressButton(/^This pregnancy has ended/);
    await pressButton('I set this up by mistake');
    await pressButton('Delete for good');

    expect(await screen.findByRole('button', { name: /^Cycle wheel, day 59/ })).toBeVisible();
  });

  test('a hidden pregnancy is listed only on request', async () => {
    await renderApp({ scenario: 'pregnancy-early' });
    await endPregnancy(/^Hide them/);
    await openRoute('Pregnancies');
    expect(screen.queryByText('Mar 2027 – May 2027')).toBeNull();

    await pressControl('switch', 'Show hidden entries');

    expect(screen.getByText('Mar 2027 – May 2027')).toBeVisible();
  });

  test('a pregnancy that was ended by mistake can be resumed', async () => {
    await renderApp({ scenario: 'pregnancy-loss' });

    await openRoute('PastPregnancy', { pregnancyId: 'pregnancy' });
    await pressButton('I marked it as ended by mistake');

    expect(await screen.findByText('9 weeks, 3 days')).toBeVisible();
  });
});
