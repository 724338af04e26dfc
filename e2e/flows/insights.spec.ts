import { expect, test } from '../fixtures';

test('the planner answers for a trip, from the year view', async ({ app }) => {
  await app.launchApp({ scenario: 'regular-cycles', premium: true });
  await app.pressControl('tab', 'Calendar');
  await app.pressControl('radio', 'Year');
  await app.pressButton('Next 12 months');
  await app.pickValue('From', '2027-07-24');

  await expect(app.getControl('heading', 'Possible')).toBeVisible();
  await expect(app.page.getByText('The chance is about 4 in 10.')).toBeVisible();
});

test('a cycle excluded in its review is marked in the history', async ({ app }) => {
  await app.launchApp({ scenario: 'regular-cycles' });
  await app.pressControl('tab', 'Insights');
  await app.pressButton('Cycle history');
  await app.pressButton(/^30 Jan/);
  await app.pressControl('switch', 'Count in predictions');
  await app.pressButton('Back');

  await expect(app.getControl('button', /^30 Jan.*Not counted: your choice$/)).toBeVisible();
});
