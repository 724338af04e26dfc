import { Linking } from 'react-native';

import { bundledAdProvider } from './bundledAdProvider';

test('the ad changes from one day to the next', () => {
  expect(bundledAdProvider.selectAd('2027-05-12')).not.toEqual(bundledAdProvider.selectAd('2027-05-13'));
});

test('a link opens unchanged, with no parameter added', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await bundledAdProvider.openLink('https://example.com/offer');
  expect(openUrl).toHaveBeenCalledWith('https://example.com/offer');
});
