import { screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_HOUR, MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';

import { buildPeriod } from '../builders';
import { readRecords } from '../committedData';
import {
  advanceTime,
  flushPendingWork,
  openRoute,
  readCommittedStore,
  renderApp,
  restartApp,
  resumeAfterBackground,
} from '../renderApp';
import { enterText, pickValue, pressButton, pressControl } from '../userActions';

const BABY = { id: 'baby-a', name: 'Baby A', birthDate: '2027-05-01', sex: 'female' };
const TWIN = { ...BABY, id: 'baby-b', name: 'Baby B' };
const BOTTLE = {
  id: 'bottle',
  babyId: 'baby-a',
  type: 'bottle',
  startedAt: Date.parse('2027-05-12T06:10+02:00'),
  volumeMilliliters: 100,
};
const NIGHT_SLEEP = {
  id: 'sleep',
  babyId: 'baby-a',
  startedAt: Date.parse('2027-05-11T22:30+02:00'),
  endedAt: Date.parse('2027-05-12T01:30+02:00'),
};

function renderPostpartum({ profile, ...data } = {}, options = {}) {
  return renderApp({ ...options, data: { profile: { mode: 'postpartum', ...profile }, babies: [BABY], ...data } });
}

async function renderRoute(name, params, data) {
  const services = await renderPostpartum(data);
  await openRoute(name, { babyId: 'baby-a', ...params });
  return services;
}

describe('the breastfeeding timer', () => {
  test('excludes a pause from the time of the feed', async () => {
    const services = await renderPostpartum();
    await pressButton('Feed on the left');
    await advanceTime(services, 10 * MILLISECONDS_PER_MINUTE);
    await pressButton(/^Pause the left side/);
    await advanceTime(services, 2 * MILLISECONDS_PER_MINUTE);
    await pressButton(/^Feed on the right/);
    await advanceTime(services, 10 * MILLISECONDS_PER_MINUTE);
    await pressButton('Finish the feed');
    expect(screen.getByText('1 feed · 20 min')).toBeVisible();
  });

  test('shows the side used last', async () => {
    await renderPostpartum();
    await pressButton('Feed on the right');
    await pressButton('Finish the feed');
    expect(screen.getByText('Last time you ended on the right')).toBeVisible();
  });

  test('survives a restart', async () => {
    const services = await renderPostpartum();
    await pressButton('Feed on the left');
    services.clock.now += 7 * MILLISECONDS_PER_MINUTE;
    await restartApp(services);
    expect(screen.getByRole('timer', { name: '7:00' })).toBeVisible();
  });

  test('survives the lock', async () => {
    const services = await renderPostpartum({ lockSettings: { isEnabled: true } });
    await pressButton('Feed on the left');
    await resumeAfterBackground(services, 7 * MILLISECONDS_PER_MINUTE);
    expect(await screen.findByRole('timer', { name: '7:00' })).toBeVisible();
  });

  test.each([
    ['midnight', '2027-05-12', '23:55'],
    ['the end of daylight saving time', '2027-10-31', '02:55'],
  ])('runs across %s', async (_description, today, time) => {
    const services = await renderPostpartum({}, { today, time });
    await pressButton('Feed on the left');
    await advanceTime(services, 10 * MILLISECONDS_PER_MINUTE);
    expect(screen.getByRole('timer', { name: '10:00' })).toBeVisible();
  });

  test('Undo removes a feed that was just started', async () => {
    const services = await renderPostpartum();
    await pressButton('Feed on the left');
    await pressButton('Undo');
    expect(await readRecords(services, 'feeds')).toEqual([]);
  });

  test('a forgotten timer is queried and can be corrected', async () => {
    const services = await renderPostpartum();
    await pressButton('Feed on the left');
    await advanceTime(services, 5 * MILLISECONDS_PER_HOUR);
    await pressButton('Finish the feed');
    await pressButton('Correct it');
    await enterText('Left', '15');
    await pressButton('Save');
    expect(screen.getByText('1 feed · 15 min')).toBeVisible();
  });

  test('two babies run two timers', async () => {
    const services = await renderPostpartum({ babies: [BABY, TWIN] });
    await pressButton('Feed on the left');
    await advanceTime(services, 3 * MILLISECONDS_PER_MINUTE);
    await pressControl('radio', /^Baby B/);
    await pressButton('Feed on the right');
    await advanceTime(services, 2 * MILLISECONDS_PER_MINUTE);
    expect(screen.getByRole('radio', { name: 'Baby A, Feeding now, 5:00' })).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Baby B, Feeding now, 2:00' })).toBeVisible();
  });
});

test.each([
  ['2027-05-12', 'Day of birth'],
  ['2027-05-11', '1 day old'],
])('Home gives the age of a baby born on %s as "%s"', async (birthDate, expected) => {
  await renderPostpartum({ babies: [{ ...BABY, birthDate }] });
  expect(screen.getByText(expected)).toBeVisible();
});

describe('the Home tiles', () => {
  test('a bottle starts from the previous amount', async () => {
    await renderPostpartum({ feeds: [BOTTLE] });
    await pressButton(/^Log a bottle/);
    await pressButton('Increase: Amount');
    await pressButton('Save');
    expect(await screen.findByText('110 ml, just now')).toBeVisible();
  });

  test('a diaper shows the time since it was changed', async () => {
    const services = await renderPostpartum();
    await pressButton(/^Log a diaper/);
    await pressButton('Wet');
    await advanceTime(services, 40 * MILLISECONDS_PER_MINUTE);
    expect(screen.getByText('Wet, 40 min ago')).toBeVisible();
  });

  test('the sleep timer survives a restart after midnight', async () => {
    const services = await renderPostpartum({}, { time: '22:30' });
    await pressButton(/^Start sleep/);
    services.clock.now += 3 * MILLISECONDS_PER_HOUR;
    await restartApp(services);
    expect(screen.getByRole('button', { name: 'End sleep, For 3 h' })).toBeVisible();
  });

  test('ending an implausibly long sleep is queried', async () => {
    const services = await renderPostpartum();
    await pressButton(/^Start sleep/);
    await advanceTime(services, 20 * MILLISECONDS_PER_HOUR);
    await pressButton(/^End sleep/);
    expect(await screen.findByText('Did it last 20 h?')).toBeVisible();
  });
});

describe('the log', () => {
  test('counts an overnight sleep toward both days', async () => {
    await renderRoute('CareLog', { category: 'sleeps' }, { sleeps: [NIGHT_SLEEP] });
    expect(screen.getAllByText('1 h 30 min of sleep')).toHaveLength(2);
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

describe('profiles', () => {
  test('set-up numbers unnamed twins and opens their Home', async () => {
    await renderApp({ scenario: 'empty' });
    await openRoute('BabySetup', { birthDate: '2027-05-10', babyCount: 2 });
    await pressButton('Continue');
    expect(screen.getByRole('radio', { name: /^Baby 1/, checked: true })).toBeVisible();
    expect(screen.getByRole('radio', { name: /^Baby 2/, checked: false })).toBeVisible();
  });

  test('set-up saves a typed name without asking to discard it', async () => {
    await renderApp({ scenario: 'empty' });
    await openRoute('BabySetup', { birthDate: '2027-05-10' });
    await enterText('Name (optional)', ' Baby A ');
    await pressButton('Continue');
    expect(screen.getByRole('heading', { name: 'Baby A' })).toBeVisible();
  });

  test('set-up requires a date for a profile', async () => {
    await renderApp({ scenario: 'empty' });
    await openRoute('BabySetup');
    await pressButton('Continue');
    expect(screen.getByText('Choose the date of birth.')).toBeVisible();
  });

  test('answering the onboarding step again replaces the earlier answer', async () => {
    const services = await renderPostpartum({ profile: { isOnboarded: false }, babies: [BABY, TWIN] });
    await openRoute('Onboarding', { stepIndex: 2 });
    await pressControl('radio', '1');
    await pressButton('Continue');
    expect(await readRecords(services, 'babies')).toEqual([BABY]);
  });

  test('a profile that is added later replaces the reported birth date', async () => {
    const services = await renderPostpartum({ babies: [], profile: { reportedBirthDate: '2027-05-03' } });
    await openRoute('BabyProfile');
    await pressButton('Save');
    const store = await readCommittedStore(services);
    expect(store.getRecords('babies')).toMatchObject([{ birthDate: '2027-05-03' }]);
    expect(store.getSettings('profile').reportedBirthDate).toBeUndefined();
  });

  test('the breastfeeding timer can be hidden', async () => {
    await renderRoute('BabyProfile');
    await pressControl('switch', 'Show the breastfeeding timer');
    await pressButton('Save');
    await screen.findByText('Today so far');
    expect(screen.queryByText('Breastfeeding')).toBeNull();
  });

  test('deleting a twin deletes only the entries of that twin', async () => {
    const twinBottle = { ...BOTTLE, id: 'twin-bottle', babyId: 'baby-b' };
    const services = await renderRoute('BabyProfile', {}, { babies: [BABY, TWIN], feeds: [BOTTLE, twinBottle] });
    await pressButton('Delete this profile');
    await pressButton('Delete');
    await flushPendingWork();
    expect(await readRecords(services, 'feeds')).toEqual([twinBottle]);
  });

  test('deleting the only profile keeps the postpartum pause', async () => {
    await renderRoute('BabyProfile');
    await pressButton('Delete this profile');
    await pressButton('Delete');
    expect(await screen.findByText(/^Bleeding in the six weeks after birth isn’t a period/)).toBeVisible();
  });
});

describe('recovery', () => {
  test('Home mentions no baby after continuing without a profile', async () => {
    await renderApp({ scenario: 'empty' });
    await openRoute('BabySetup', { birthDate: '2027-05-10' });
    await pressButton('Continue without a baby profile');
    await screen.findByRole('heading', { name: 'Your recovery' });
    expect(screen.queryByText(/baby/i)).toBeNull();
  });

  test('logging bleeding shows when to call for help', async () => {
    await renderPostpartum();
    await pressControl('radio', 'Heavy');
    expect(screen.getByText(/^If you soak a pad within an hour/)).toBeVisible();
  });

  test.each([
    ['with', { babies: [{ ...BABY, birthDate: '2027-03-01' }] }],
    ['without', { babies: [], profile: { reportedBirthDate: '2027-03-01' } }],
  ])('bleeding after birth starts no cycle %s a baby profile', async (_description, data) => {
    await renderPostpartum({ ...data, dayLogs: buildPeriod('2027-03-01', 43) });
    expect(screen.getByText(/^Predictions start again with your next period/)).toBeVisible();
  });

  test('confirming the first period shows the next one', async () => {
    await renderApp({ scenario: 'postpartum-bleeding' });
    await pressButton('Yes, my period');
    expect(screen.getByText('23 days')).toBeVisible();
  });

  test('several days of low mood suggest support', async () => {
    await renderApp({ scenario: 'postpartum-recovery' });
    expect(screen.getByText(/Talk to your doctor or midwife this week/)).toBeVisible();
  });
});
