import { Linking } from 'react-native';

import type { PhoneDialer } from '@/services/PhoneDialer';

export const nativePhoneDialer: PhoneDialer = {
  // `openURL` rejects when no installed app handles the `tel:` scheme.
  dialNumber: (dialString) =>
    Linking.openURL(`tel:${dialString}`).then(
      () => 'opened',
      () => 'unavailable',
    ),
};
