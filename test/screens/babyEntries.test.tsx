import { screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';
import { readRecords } from '@test/committedData';
import { openRoute, renderApp, flushPendingWork } from '@test/renderApp';
import { enterText, pickValue, pressButton, pressControl } from '@test/userActions';

import { BABY, BOTTLE, renderPostpartum, renderRoute, TWIN } from './babyFixtures';

const NIGHT_SLEEP = {
  id: 'sleep',
  babyId: 'baby-a',
  startedAt: Date.parse('2027-05-11T22:30+02:00'),
  endedAt: Date.parse('2027-05-12T01:30+02:00'),
};

describe('the log', () => {
  test('counts an overnight sleep toward both days', async () => {
    await renderRoute('CareLog', { category: 'sleeps' }, { sleeps: [NIGHT_SLEEP] });
    expect(screen.getAllByText('1 h 30 min of sleep')).toHaveLength(2);
  });

  test('opened on an earlier day starts at that day', async () => {
    await renderRoute('CareLog', { category: 'sleeps', date: '2027-05-11' }, { sleeps: [NIGHT_SLEEP] });
    expect(screen.queryByRole('heading', { name: 'Today' })).toBeNull();
  });

  test('opened on an earlier day offers the later days', async () => {
    await renderRoute('CareLog', { category: 'sleeps', date: '2027-05-11' }, { sleeps: [NIGHT_SLEEP] });
    await pressButton('Show later days');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });

  test('shows an edit at once', async () => {
    await renderRoute('CareLog', { category: 'feeds' }, { feeds: [BOTTLE] });
    await pressButton(/^Bottle, 06:10/);
    await enterText('Amount', '130');
    await pressButton('Save');
    expect(screen.getByText('1 feed · 130 ml')).toBeVisible();
  });

  test('deletes an entry', async () => {
    const services = await renderRoute('FeedForm', { entryId: 'bottle' }, { feeds: [BOTTLE] });
    await pressButton('Delete this entry');
    expect(await readRecords(services, 'feeds')).toEqual([]);
  });

  test('Undo restores a deleted entry', async () => {
    const services = await renderRoute('FeedForm', { entryId: 'bottle' }, { feeds: [BOTTLE] });
    await pressButton('Delete this entry');
    await pressButton('Undo');
    expect(await readRecords(services, 'feeds')).toEqual([BOTTLE]);
  });

  test('excludes the entries of another baby', async () => {
    await renderRoute('CareLog', { babyId: 'baby-b', category: 'feeds' }, { babies: [BABY, TWIN], feeds: [BOTTLE] });
    expect(screen.getByText('Nothing logged yet')).toBeVisible();
  });

  test('mounts under 200 of the 2,000 feeds of a year', async () => {
    await renderApp({ scenario: 'baby-year' });
    await openRoute('CareLog', { babyId: 'baby-a', category: 'feeds' });
    expect(screen.getAllByText(/^(Breast|Bottle)$/).length).toBeLessThan(200);
  });
});

describe('the entry forms', () => {
  test('an end before its start is refused', async () => {
    const services = await renderRoute('SleepForm');
    await pickValue(/^Time, Woke up/, '08:00');
    await pressButton('Save');
    expect(screen.getByText(/^The end is before the start/)).toBeVisible();
    expect(await readRecords(services, 'sleeps')).toEqual([]);
  });

  test('a time in the future is refused', async () => {
    await renderRoute('DiaperForm');
    await pickValue(/^Time/, '23:00');
    await pressButton('Save');
    expect(screen.getByText(/^That time is in the future/)).toBeVisible();
  });

  test('an implausibly long sleep is saved once confirmed', async () => {
    await renderRoute('SleepForm');
    await pickValue(/^Fell asleep/, '2027-05-11');
    await pressButton('Save');
    await pressButton('Yes, keep it');
    expect(await screen.findByText('9 h 41 min of sleep')).toBeVisible();
  });

  test('an amount out of range names the limits', async () => {
    await renderRoute('FeedForm', { entryId: 'bottle' }, { feeds: [BOTTLE] });
    await enterText('Amount', '900');
    await pressButton('Save');
    expect(screen.getByText('Enter a number from 0 ml to 500 ml.')).toBeVisible();
  });

  test('an invalid number of another feed type does not block saving', async () => {
    const services = await renderRoute('FeedForm');
    await enterText('Left', 'x');
    await pressControl('radio', 'Solids');
    await pressButton('Save');
    expect(await readRecords(services, 'feeds')).toMatchObject([{ type: 'solids' }]);
  });

  test('editing a note does not round an amount that is shown in ounces', async () => {
    const services = await renderRoute(
      'FeedForm',
      { entryId: 'bottle' },
      { feeds: [BOTTLE], profile: { volumeUnit: 'fluidOunce' } },
    );
    await enterText('Note', 'Sleepy');
    await pressButton('Save');
    expect(await readRecords(services, 'feeds')).toEqual([{ ...BOTTLE, note: 'Sleepy' }]);
  });

  test('saving again after a failure stores one entry', async () => {
    const services = await renderRoute('DiaperForm');
    services.disk.isFull = true;
    await pressButton('Save');
    services.disk.isFull = false;
    await pressButton('Save');
    expect(await readRecords(services, 'diapers')).toHaveLength(1);
  });

  test('closing a form during its save closes no second screen', async () => {
    const services = await renderRoute('CareLog', { category: 'diapers' });
    await pressButton('Add a diaper');
    const pendingWrite = Promise.withResolvers();
    jest.spyOn(services.recordRepository, 'writeChanges').mockReturnValue(pendingWrite.promise);
    await pressButton('Save');
    await pressButton('Close');
    await flushPendingWork(pendingWrite.resolve);
    expect(screen.getByRole('button', { name: 'Add a diaper' })).toBeVisible();
  });

  test('closing a changed form asks first', async () => {
    await renderRoute('DiaperForm');
    await enterText('Note', 'Rash');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('growth', () => {
  test('a weight in pounds and ounces is stored in grams', async () => {
    const services = await renderRoute('MeasurementForm', {}, { profile: { weightUnit: 'pound' } });
    await enterText('Weight', '7');
    await enterText('Ounces', '8');
    await pressButton('Save');
    expect(await readRecords(services, 'growthMeasurements')).toMatchObject([
      { date: '2027-05-12', weightGrams: 3402 },
    ]);
  });

  test('the birth weight is dated on the day of birth', async () => {
    const services = await renderRoute('Growth');
    await pressButton('Add the birth weight');
    await enterText('Weight', '3450');
    await pressButton('Save');
    expect(await readRecords(services, 'growthMeasurements')).toMatchObject([
      { date: '2027-05-01', weightGrams: 3450 },
    ]);
  });

  test('a typed weight shows its percentile before it is saved', async () => {
    await renderRoute('MeasurementForm', { date: '2027-05-01' });
    await enterText('Weight', '3.232');
    expect(screen.getByText('50th percentile')).toBeVisible();
  });

  test('a length outside the limits shows no percentile', async () => {
    await renderRoute('MeasurementForm');
    await enterText('Length', '5');
    expect(screen.queryByText(/percentile/)).toBeNull();
  });

  test('the form shows the previous weight', async () => {
    const growthMeasurements = [{ id: 'birth', babyId: 'baby-a', date: '2027-05-01', weightGrams: 3232 }];
    await renderRoute('MeasurementForm', {}, { growthMeasurements });
    expect(screen.getByText('Before: 3.23 kg on 1 May')).toBeVisible();
  });

  test('an empty measurement is refused', async () => {
    await renderRoute('MeasurementForm');
    await pressButton('Save');
    expect(screen.getByText('Enter at least one measurement.')).toBeVisible();
  });

  test('choosing a sex shows the percentile', async () => {
    const growthMeasurements = [{ id: 'birth', babyId: 'baby-a', date: '2027-05-01', weightGrams: 3232 }];
    await renderRoute('Growth', {}, { babies: [{ ...BABY, sex: undefined }], growthMeasurements });
    await pressControl('radio', 'Girl');
    expect(screen.getByRole('img', { name: 'Growth curve, Weight, 3.23 kg, 50th percentile' })).toBeVisible();
  });
});

describe('the other tabs', () => {
  test('the average in Insights excludes today', async () => {
    const yesterdayBottle = {
      ...BOTTLE,
      id: 'yesterday',
      startedAt: BOTTLE.startedAt - 24 * MILLISECONDS_PER_HOUR,
      volumeMilliliters: 80,
    };
    await renderPostpartum({ feeds: [yesterdayBottle, BOTTLE] });
    await pressControl('tab', 'Insights');
    expect(screen.getByLabelText('Bottle a day, 80 ml')).toBeVisible();
  });

  test('the calendar shows the totals of the selected day in cycle mode too', async () => {
    await renderPostpartum({ profile: { mode: 'cycle' }, feeds: [BOTTLE] });
    await pressControl('tab', 'Calendar');
    expect(screen.getByText('1 feed · 100 ml')).toBeVisible();
  });
});
