import { screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import { buildCycles } from '@test/builders';
import { readRecords } from '@test/committedData';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

async function openCalendar(data = {}) {
  const services = await renderApp({ data: { dayLogs: buildCycles([28, 28]), ...data } });
  await pressControl('tab', 'Calendar');
  return services;
}

test.each([
  / 26 April 2027, Period, Has a log$/,
  / 5 May 2027, Fertile window$/,
  / 10 May 2027, Likely ovulation$/,
  / 12 May 2027, Today$/,
  / 21 May 2027, Inside the margin of a prediction$/,
  / 24 May 2027, Predicted bleeding$/,
])('a day is spoken as %s', async (name) => {
  await openCalendar();

  expect(screen.getByRole('radio', { name })).toBeVisible();
});

test('selecting a day shows its summary', async () => {
  await openCalendar();

  await pressControl('radio', / 27 April 2027/);

  expect(screen.getByText('Cycle day 2 · Period')).toBeVisible();
});

test('a future day cannot be logged', async () => {
  await openCalendar();

  await pressControl('radio', / 13 May 2027/);

  expect(screen.queryByRole('button', { name: 'Log this day' })).toBeNull();
});

test.each([
  [false, 0],
  [true, 5],
])('with isPremium %s, the month of the third period has %i predicted days', async (isPremium, expectedCount) => {
  await openCalendar({ entitlement: { isPremium } });

  await pressButton('Next month');
  await pressButton('Next month');

  expect(screen.queryAllByRole('radio', { name: /Predicted bleeding/ })).toHaveLength(expectedCount);
});

test('the selection follows today past midnight after "Go to today"', async () => {
  const services = await openCalendar();
  await pressButton('Next month');
  await pressButton('Go to today');

  await advanceTime(services, MILLISECONDS_PER_DAY);

  expect(screen.getByRole('heading', { name: 'Today, 13 May' })).toBeVisible();
});

test('a year that passes the forecast says where it ends', async () => {
  await openCalendar({ entitlement: { isPremium: true } });

  await pressControl('radio', 'Year');
  await pressButton('Next year');

  expect(screen.getByText('Predictions end on 12 May 2028')).toBeVisible();
});

test('a month of the year view opens that month', async () => {
  await openCalendar();

  await pressControl('radio', 'Year');
  await pressButton('March 2027, 8 period days');

  expect(screen.getByRole('heading', { name: 'March' })).toBeVisible();
});

test('unticking a period day keeps its other fields', async () => {
  const services = await openCalendar({ dayLogs: [{ date: '2027-05-03', flow: 'heavy', mood: 'calm' }] });

  await pressButton('Edit period dates');
  await pressControl('checkbox', '3 May 2027');
  await pressButton('Save');

  expect(await readRecords(services, 'dayLogs')).toEqual([{ date: '2027-05-03', mood: 'calm' }]);
});

test('a future period day cannot be ticked', async () => {
  await openCalendar();

  await pressButton('Edit period dates');

  expect(screen.getByRole('checkbox', { name: '13 May 2027' })).toBeDisabled();
});

describe('after a save on another tab', () => {
  const LOGGED_DAY_LABEL = / 12 May 2027, Today, Period, Has a log$/;

  beforeEach(async () => {
    await openCalendar();
    await pressControl('tab', 'Today');
    await pressButton('Period started');
  });

  test('the hidden calendar does not render again', () => {
    expect(screen.queryByLabelText(LOGGED_DAY_LABEL, { includeHiddenElements: true })).toBeNull();
  });

  test('the calendar shows the change once it is selected', async () => {
    await pressControl('tab', 'Calendar');

    expect(screen.getByLabelText(LOGGED_DAY_LABEL)).toBeVisible();
  });
});
