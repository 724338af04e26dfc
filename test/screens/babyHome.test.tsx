import { screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_HOUR, MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { readRecords } from '@test/committedData';
import { advanceTime, restartApp, resumeAfterBackground } from '@test/renderApp';
import { enterText, pressButton, pressControl } from '@test/userActions';

import { BABY, BOTTLE, renderPostpartum, TWIN } from './babyFixtures';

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

  test('a side starts a new feed when the previous one was left paused', async () => {
    const services = await renderPostpartum();
    await pressButton('Feed on the left');
    await advanceTime(services, 10 * MILLISECONDS_PER_MINUTE);
    await pressButton(/^Pause the left side/);
    await advanceTime(services, 3 * MILLISECONDS_PER_HOUR);
    await pressButton(/^Feed on the right/);
    expect(screen.getByText('2 feeds · 10 min')).toBeVisible();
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
