import { screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import { buildPeriod, buildPeriods } from '@test/builders';
import { advanceTime, renderApp } from '@test/renderApp';
import { pickValue, pressButton, pressControl } from '@test/userActions';

const dayLogs = buildPeriods('2027-03-01', '2027-03-29', '2027-04-26');
const REVIEW_CARD_NAME = /^Your cycle review is ready/;

async function openForecast() {
  await pressControl('tab', 'Calendar');
  await pressControl('radio', 'Year');
  await pressButton(/^Next 12 months/);
}

test('acceptance check 3: the free version shows exactly 2 periods and locks the rest', async () => {
  await renderApp({ today: '2027-05-12', data: { dayLogs } });

  await openForecast();

  expect(screen.getAllByRole('listitem')).toHaveLength(2);
  expect(screen.getByText('24–28 May')).toBeVisible();
  expect(screen.getByText('21–25 Jun')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Later periods.*Included in Premium$/ })).toBeVisible();
});

test('acceptance check 4: with Premium, the planner answers yes for 20–27 May', async () => {
  await renderApp({ today: '2027-05-12', data: { dayLogs, entitlement: { isPremium: true } } });

  await openForecast();
  await pickValue(/^From,/, '2027-05-20');
  await pickValue(/^To,/, '2027-05-27');

  expect(await screen.findByRole('button', { name: 'To, Thu 27 May' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Yes' })).toBeVisible();
});

test('acceptance check 5: the review card appears the day after the last flow day, and opening it clears it', async () => {
  const data = { dayLogs: [...buildPeriods('2027-03-01', '2027-03-29'), ...buildPeriod('2027-04-26', 4)] };
  const services = await renderApp({ today: '2027-04-30', data });

  await pressButton('Log today');
  await pressControl('radio', 'Light');
  await pressButton('Save');
  expect(screen.queryByRole('button', { name: REVIEW_CARD_NAME })).toBeNull();

  await advanceTime(services, MILLISECONDS_PER_DAY);
  await pressButton(REVIEW_CARD_NAME);
  expect(screen.getByText('29 Mar – 25 Apr')).toBeVisible();

  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Log today' })).toBeVisible();
  expect(screen.queryByRole('button', { name: REVIEW_CARD_NAME })).toBeNull();
});
