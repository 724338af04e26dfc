import { screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { buildCycles } from '@test/builders';
import { readRecords } from '@test/committedData';
import { advanceTime, renderApp, resumeAfterBackground } from '@test/renderApp';
import { pickValue, pressButton } from '@test/userActions';

const data = { dayLogs: buildCycles([28, 28]) };

test.each([
  ['2027-04-27', 'Cycle wheel, day 2, Period Day 2, Next: Mon 24 May, ± 3 days'],
  ['2027-05-12', 'Cycle wheel, day 17, Period in 12 days, Mon 24 May, ± 3 days'],
  ['2027-05-25', 'Cycle wheel, day 30, Period due Any day, Mon 24 May, ± 3 days'],
  ['2027-06-05', 'Cycle wheel, day 41, Period is late Day 41, Expected 24 May'],
  ['2027-08-01', 'Cycle wheel, day 98, No period logged Day 98, Expected 24 May'],
])('on %s the wheel is spoken as "%s"', async (today, name) => {
  await renderApp({ today, data });

  expect(screen.getByRole('button', { name })).toBeVisible();
});

test('a late period offers a pregnancy test', async () => {
  await renderApp({ today: '2027-06-05', data });

  await pressButton('Log a pregnancy test');

  expect(screen.getByRole('radio', { name: 'Pregnancy test, Positive' })).toBeVisible();
});

test('a stale log asks for missed periods', async () => {
  await renderApp({ today: '2027-08-01', data });

  await pressButton('Add missed periods');

  expect(screen.getByRole('heading', { name: 'May 2027' })).toBeVisible();
});

test('the wheel opens the log of today', async () => {
  await renderApp({ data });

  await pressButton(/^Cycle wheel/);

  expect(screen.getByRole('heading', { name: 'Wednesday 12 May' })).toBeVisible();
});

test('the confidence badge gives its reason', async () => {
  await renderApp({ data });

  await pressButton('Low confidence');

  expect(screen.getByText(/^There are only a few cycles to go on/)).toBeVisible();
});

test('the confidence sheet shows the dates of the margin', async () => {
  await renderApp({ data });

  await pressButton('Low confidence');

  expect(screen.getByText('21–27 May')).toBeVisible();
});

test('fertile days come with the caveat', async () => {
  await renderApp({ data });

  expect(screen.getByText('Estimated from the calendar. Pregnancy is possible on any day.')).toBeVisible();
});

test('a hidden fertile window gives its reason', async () => {
  await renderApp({ scenario: 'irregular-cycles' });

  expect(screen.getByText(/^Your cycles vary too much/)).toBeVisible();
});

test('"Period started" stores one day of unspecified flow and no estimate', async () => {
  const services = await renderApp({ today: '2027-05-24', data });

  await pressButton('Period started');

  expect((await readRecords(services, 'dayLogs')).slice(15)).toEqual([{ date: '2027-05-24', flow: 'unspecified' }]);
});

test('Undo removes a started period', async () => {
  const services = await renderApp({ today: '2027-05-24', data });

  await pressButton('Period started');
  await pressButton('Undo');

  expect(await readRecords(services, 'dayLogs')).toEqual(data.dayLogs);
});

test('a start date chosen on the empty Home gives a prediction', async () => {
  await renderApp({ data: {} });

  await pickValue('Choose the start date', '2027-05-01');

  expect(screen.getByText('Sat 29 May, ± 5 days')).toBeVisible();
});

test('today advances at midnight', async () => {
  const services = await renderApp({ time: '23:59', data });

  await advanceTime(services, MILLISECONDS_PER_MINUTE);

  expect(screen.getByText('Thursday 13 May')).toBeVisible();
});

test('after a flight today changes and the prediction does not', async () => {
  const services = await renderApp({ time: '20:00', data });
  services.clock.timeZone = 'Pacific/Auckland';

  await resumeAfterBackground(services, 0);

  expect(
    screen.getByRole('button', { name: 'Cycle wheel, day 18, Period in 11 days, Mon 24 May, ± 3 days' }),
  ).toBeVisible();
});
