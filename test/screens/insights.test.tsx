import { screen } from '@testing-library/react-native';

import { buildContraceptionCourse, buildCycles, buildPregnancy } from '@test/builders';
import { openRoute, renderApp, restartApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

const PREMIUM = { entitlement: { isPremium: true } };
const WHOLE_TREE = { includeHiddenElements: true };

async function openInsights(scenario, data) {
  await renderApp({ scenario, data });
  await pressControl('tab', 'Insights');
}

async function openHistory(scenario, data) {
  await renderApp({ scenario, data });
  await openRoute('CycleHistory');
}

describe('the Insights tab', () => {
  test.each([
    ['regular-cycles', 'Usual cycle, 28 days, In the typical range of 24 to 38 days'],
    ['long-cycles', 'Usual cycle, 56 days, Longer than the typical 24 to 38 days'],
    ['first-cycle', 'Usual cycle, 28 days, From your settings, for now'],
  ])('the %s scenario shows "%s"', async (scenario, label) => {
    await openInsights(scenario);
    expect(screen.getByLabelText(label)).toBeVisible();
  });

  test('the free version has no pattern in the view tree', async () => {
    await openInsights('near-pattern');
    expect(screen.queryByText(/of your last 8 cycles/, WHOLE_TREE)).toBeNull();
  });

  test('the free version has no chart in the view tree', async () => {
    await openInsights('regular-cycles');
    expect(screen.queryByLabelText(/^Cycle lengths|most often on day|Highest on day/, WHOLE_TREE)).toBeNull();
  });

  test('the cycle-length chart speaks its lengths', async () => {
    await openInsights('regular-cycles', PREMIUM);
    expect(screen.getByRole('img', { name: /oldest first: 28, 27, 29, 28, 27, 30, 28, 28$/ })).toBeVisible();
  });

  test.each([
    ['Mood', /^Calm: most often on day/],
    ['Pain', /^Pain, Highest on day 1:/],
    ['Energy', /^Energy, Highest on day 15:/],
  ])('choosing %s shows its chart by cycle day', async (topic, expectedLabel) => {
    await openInsights('regular-cycles', PREMIUM);
    await pressControl('radio', topic);
    expect(screen.getByRole('img', { name: expectedLabel })).toBeVisible();
  });

  test('a pattern comes with its evidence', async () => {
    await openInsights('regular-cycles', PREMIUM);
    expect(screen.getByText('Logged 1–3 days before your period, in 6 of your last 8 cycles.')).toBeVisible();
  });

  test('pregnancy mode links to the history without the usual lengths', async () => {
    const pregnancies = [buildPregnancy({ gestationalStartDate: '2027-03-29' })];
    await openInsights('regular-cycles', { profile: { mode: 'pregnancy' }, pregnancies });
    expect(screen.getByRole('button', { name: /^Cycle history/ })).toBeVisible();
    expect(screen.queryByText('Usual cycle')).toBeNull();
  });
});

describe('the history', () => {
  test('starts with the current cycle', async () => {
    await openHistory('regular-cycles');
    expect(screen.getAllByRole('button', { name: /Day \d+$|\d+ days$/ })[0]).toHaveTextContent(/Since 26 Apr/);
  });

  test('says that an excluded cycle is not counted', async () => {
    await openHistory('regular-cycles');
    await pressButton('1–28 Mar, 28 days');
    await pressControl('switch', 'Count in predictions');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: '1–28 Mar, 28 days, Not counted: your choice' })).toBeVisible();
  });

  test('lets the user include a cycle that is too short', async () => {
    await openHistory(undefined, { dayLogs: buildCycles([28, 12]) });
    await pressButton('14–25 Apr, 12 days, Not counted: under 15 days');
    await pressControl('switch', 'Count in predictions');
    expect(screen.getByRole('switch', { name: 'Count in predictions' })).toBeChecked();
  });

  test('does not let the user include a cycle on hormones', async () => {
    const contraceptionCourses = [buildContraceptionCourse({ method: 'implant', startDate: '2027-04-01' })];
    await openHistory('regular-cycles', { contraceptionCourses });
    await pressButton('29 Mar – 25 Apr, 28 days, Not counted: hormonal birth control');
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('shows a cycle that overlaps a pregnancy in neutral words, without a review', async () => {
    await openHistory('interrupted-history');
    expect(screen.getByText('Not counted: predictions were paused')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^13 Nov/ })).toBeNull();
  });
});

describe('the review', () => {
  async function openReview(scenario, data) {
    await renderApp({ scenario, data });
    await openRoute('CycleReview', { startDate: '2027-03-29' });
  }

  test('compares the length with the usual length', async () => {
    await openHistory('regular-cycles');
    await pressButton('30 Jan – 28 Feb, 30 days');
    expect(screen.getByText('2 days longer than usual')).toBeVisible();
  });

  test('has no details in the view tree of the free version', async () => {
    await openReview('regular-cycles');
    expect(screen.queryByText(/Ibuprofen|Heaviest on day|Highest pain|Cramps ·/, WHOLE_TREE)).toBeNull();
  });

  test('lists medication with Premium', async () => {
    await openReview('regular-cycles', PREMIUM);
    expect(screen.getByText('Ibuprofen 400 mg · 2 days')).toBeVisible();
  });

  test('says that pain, medication, energy and symptoms were not logged', async () => {
    await openReview('missed-period', PREMIUM);
    expect(screen.getAllByLabelText(/^(Pain|Medication|Energy|Symptoms), Nothing logged$/)).toHaveLength(4);
  });

  test('shows a symptom that is added from it', async () => {
    await openReview('missed-period', PREMIUM);
    await pressButton('Add what you remember');
    await pressControl('checkbox', 'Cramps');
    await pressButton('Save');
    expect(screen.getByText('Cramps · 1 day')).toBeVisible();
  });
});

describe('Home', () => {
  test('after a first-ever period, the review card says when the length comes', async () => {
    await renderApp({ scenario: 'first-cycle' });
    expect(screen.getByText('The cycle length comes with your next period.')).toBeVisible();
  });

  test('shows the dates of an upcoming pattern with Premium', async () => {
    await renderApp({ scenario: 'near-pattern', data: PREMIUM });
    expect(screen.getByText('Possible 13–15 May')).toBeVisible();
  });

  test('adding a missed period splits the long cycle', async () => {
    await renderApp({ scenario: 'missed-period' });
    await pressButton('Add the dates');
    await pressControl('checkbox', '4 January 2027');
    await pressButton('Save');
    await openRoute('CycleHistory');
    expect(screen.getByRole('button', { name: '4–31 Jan, 28 days' })).toBeVisible();
  });

  test('counting a probable missed period lowers the confidence', async () => {
    await renderApp({ scenario: 'missed-period' });
    await pressButton('No, count it');
    expect(screen.getByRole('button', { name: 'Low confidence' })).toBeVisible();
  });

  test('dismissing one missed-period question shows the next', async () => {
    await renderApp({ data: { dayLogs: buildCycles([31, 31, 62, 31, 62, 31]) } });
    await pressButton('Dismiss');
    expect(screen.getByText(/Was there a period around 22 November 2026\?/)).toBeVisible();
  });

  test('a health notice says whom to contact and how soon', async () => {
    await renderApp({ scenario: 'health-notices' });
    expect(screen.getByText(/Contact a doctor this week/)).toBeVisible();
  });

  test('a dismissed health notice stays dismissed after a restart', async () => {
    const services = await renderApp({ data: { dayLogs: buildCycles([], '2027-02-01') } });
    expect(screen.getByText('90 days without a period')).toBeVisible();
    await pressButton('Dismiss');
    await restartApp(services);
    expect(screen.queryByText('90 days without a period')).toBeNull();
  });
});

test('the history gives both years of a gap of 2 years', async () => {
  await openHistory(undefined, { dayLogs: buildCycles([760]) });
  expect(screen.getByText('27 Mar 2025 – 25 Apr 2027')).toBeVisible();
});
