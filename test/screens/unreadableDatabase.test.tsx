import { screen } from '@testing-library/react-native';

import { createTestServices, launchApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

async function launchUnreadable(reason) {
  const services = await createTestServices({ scenario: 'regular-cycles' });
  services.recordRepository.unreadableReason = reason;
  return launchApp(services);
}

test.each([
  ['keyMissing', /^The key that unlocks it/],
  ['corrupt', /^The file is damaged/],
  ['newerVersion', /^A newer version of the app/],
])('the recovery screen explains the reason %s', async (reason, expectedText) => {
  await launchUnreadable(reason);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a retry shows the untouched data once the database is readable', async () => {
  const services = await launchUnreadable('keyMissing');
  services.recordRepository.unreadableReason = undefined;

  await pressButton('Try again');

  expect(screen.getByText('Mon 24 May, ± 2 days')).toBeVisible();
});

test('erasing says that a synced calendar remains', async () => {
  await launchUnreadable('keyMissing');

  await pressButton('Erase and start again');

  expect(screen.getByText(/^If calendar sync was on/)).toBeVisible();
});
