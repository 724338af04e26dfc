import { setItemAsync } from 'expo-secure-store';

import { expoSecureStorage } from './expoSecureStorage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'deviceOnly', setItemAsync: jest.fn() }));

test('an item is stored for this device only, without requireAuthentication', async () => {
  await expoSecureStorage.setItem('databaseKey', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('databaseKey', 'value', { keychainAccessible: 'deviceOnly' });
});
