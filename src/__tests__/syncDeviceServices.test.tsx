import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';

import { createDeviceSyncServices } from '@/services/device/createDeviceSyncServices';

jest.mock('expo-network');
jest.mock('expo-secure-store');

const services = createDeviceSyncServices('https://diary.example.com');
const SESSION = { token: 'token', accountId: 'account' };

test('the token is stored for this device only', async () => {
  await services.sessionStore.write(SESSION);

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', JSON.stringify(SESSION), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test.each([
  [JSON.stringify(SESSION), SESSION],
  [null, null],
])('the stored value %s reads as %j', async (storedValue, expectedSession) => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValueOnce(storedValue);

  expect(await services.sessionStore.read()).toEqual(expectedSession);
});

test("expo-network's event reaches the listener", () => {
  const listener = jest.fn();
  services.subscribeToNetwork(listener);
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: true });

  expect(listener).toHaveBeenCalledTimes(1);
});
