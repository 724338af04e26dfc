import { screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import { buildContraceptionCourse, buildCycles } from '@test/builders';
import { advanceTime, openRoute, renderApp } from '@test/renderApp';
import { pickValue, pressButton } from '@test/userActions';

const PREMIUM = { entitlement: { isPremium: true } };

async function openForecast(scenario, data) {
  const services = await renderApp({ scenario, data });
  await openRoute('Forecast');
  return services;
}

describe('Next 12 months', () => {
  test('Premium lists every period that starts within 12 months', async () => {
    await openForecast('regular-cycles', PREMIUM);
    expect(screen.getAllByRole('listitem')).toHaveLength(13);
  });

  test('a period is spoken with its margin', async () => {
    await openForecast('regular-cycles');
    expect(screen.getByRole('listitem', { name: '24 May to 28 May 2027, give or take 2 days' })).toBeVisible();
  });

  test('a locked date is absent from the view tree', async () => {
    await openForecast('regular-cycles');
    expect(screen.queryByText(/19–23 Jul/, { includeHiddenElements: true })).toBeNull();
  });

  test('a margin over half a cycle is called a rough guess', async () => {
    await openForecast('irregular-cycles');
    expect(screen.getByRole('listitem', { name: /Rough guess$/ })).toBeVisible();
  });

  test('on the pill, the list is of withdrawal bleeds', async () => {
    await openForecast('regular-cycles', {
      contraceptionCourses: [buildContraceptionCourse({ startDate: '2027-04-26' })],
    });
    expect(screen.getByRole('heading', { name: 'Withdrawal bleeds ahead' })).toBeVisible();
  });
});

describe('the planner', () => {
  test('a distant yes says why its chance is lower', async () => {
    await openForecast('regular-cycles', PREMIUM);
    await pickValue(/^From,/, '2027-10-15');
    expect(await screen.findByText(/overlaps your dates, but it could come 7 days earlier or later\.$/)).toBeVisible();
  });

  test('a yes with a chance under 7 in 10 is worded as a condition', async () => {
    await openForecast('regular-cycles', PREMIUM);
    await pickValue(/^From,/, '2027-10-15');
    expect(await screen.findByRole('heading', { name: 'Yes, if the prediction holds' })).toBeVisible();
  });

  test('a start after the end moves the end', async () => {
    await openForecast('regular-cycles');
    await pickValue(/^From,/, '2027-06-01');
    expect(await screen.findByRole('button', { name: 'To, Mon 7 Jun' })).toBeVisible();
  });

  test('an end before the start cannot be picked', async () => {
    await openForecast('regular-cycles');
    await pickValue(/^From,/, '2027-05-16');
    await pickValue(/^To,/, '2027-05-14');
    expect(await screen.findByRole('button', { name: 'To, Tue 18 May' })).toBeVisible();
  });

  test('the start follows today past midnight', async () => {
    const services = await openForecast('regular-cycles');
    await advanceTime(services, MILLISECONDS_PER_DAY);
    expect(screen.getByRole('button', { name: 'From, Thu 13 May' })).toBeVisible();
  });

  test('dates after the second period are locked in the free version', async () => {
    await openForecast('regular-cycles');
    await pickValue(/^From,/, '2027-07-19');
    expect(await screen.findByRole('heading', { name: 'Included in Premium' })).toBeVisible();
  });

  test.each([
    ['empty', 'There is no prediction to compare these dates with.'],
    ['period-late', 'Your period is late, and every later date depends on when it starts.'],
  ])('in the %s scenario it says why it cannot tell', async (scenario, message) => {
    await openForecast(scenario);
    expect(screen.getByText(message)).toBeVisible();
  });
});

describe('the track record', () => {
  const data = { dayLogs: buildCycles([28, 28, 28, 28, 34, 28, 28, 28]) };

  test('opens from the confidence badge in the free version', async () => {
    await renderApp({ data });
    await pressButton('Medium confidence');
    await pressButton(/^Track record/);
    expect(screen.getByText('Inside the margin in 7 of your last 8 cycles')).toBeVisible();
  });

  test('lists a start outside the margin', async () => {
    await renderApp({ data });
    await openRoute('TrackRecord');
    expect(screen.getByRole('listitem', { name: '1 February 2027, 6 days later, Outside the margin' })).toBeVisible();
  });

  test('has an empty state before the first complete cycle', async () => {
    await renderApp({ scenario: 'first-cycle' });
    await openRoute('TrackRecord');
    expect(screen.getByText('Nothing to check yet')).toBeVisible();
  });
});
