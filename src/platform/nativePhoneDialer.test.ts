import { Linking } from 'react-native';

import { nativePhoneDialer } from './nativePhoneDialer';

test('the dialer opens a tel: URL', async () => {
  const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await nativePhoneDialer.dialNumber('+442079460123');

  expect(openUrlSpy).toHaveBeenCalledWith('tel:+442079460123');
});

test('a device without a dialer reports unavailable', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'));

  expect(await nativePhoneDialer.dialNumber('02079460123')).toBe('unavailable');
});
