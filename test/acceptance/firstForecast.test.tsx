import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

test('acceptance check 1: skipping onboarding on a fresh install shows the empty state and no wheel', async () => {
  await renderApp();

  await pressButton('Get started');
  await pressButton('I understand');
  await pressButton('Skip the setup');

  expect(await screen.findByText('Log your first period')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Cycle wheel/ })).toBeNull();
});

test('acceptance check 2: periods on 1 March, 29 March and 26 April predict 24 May with low confidence', async () => {
  await renderApp({ today: '2027-05-12', data: {} });

  await pressControl('tab', 'Calendar');
  await pressButton('Edit period dates');
  await pressButton('Previous month');
  await pressControl('checkbox', '26 April 2027');
  await pressButton('Previous month');
  await pressControl('checkbox', '29 March 2027');
  await pressControl('checkbox', '1 March 2027');
  await pressButton('Save');
  await pressControl('tab', 'Today');

  expect(screen.getByText('Mon 24 May, ± 3 days')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Low confidence' })).toBeVisible();
});
