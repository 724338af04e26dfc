import { screen } from '@testing-library/react-native';

import { createTestServices, launchApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

test('acceptance check 12: in flight mode, logging a day, the calendar and the PDF export all succeed', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  const services = await createTestServices({ scenario: 'regular-cycles', data: { entitlement: { isPremium: true } } });
  services.paymentProvider.connection = 'offline';
  await launchApp(services);

  await pressButton('Log today');
  await pressControl('checkbox', 'Nausea');
  await pressButton('Save');

  await pressControl('tab', 'Calendar');
  expect(screen.getByText('Nausea')).toBeVisible();

  await pressControl('tab', 'Settings');
  await pressButton(/^Report for my doctor/);
  await pressButton('Create PDF');
  expect(new TextDecoder().decode(services.fileSystem.sharedFiles[0].bytes)).toContain('Nausea');
  expect(fetchSpy).not.toHaveBeenCalled();
});
