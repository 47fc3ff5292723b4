import { addNetworkStateListener, NetworkStateType, type NetworkState } from 'expo-network';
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

describe("expo-network's events", () => {
  const WIFI_STATE = { type: NetworkStateType.WIFI, isConnected: true, isInternetReachable: true };

  function countListenerCalls(...states: NetworkState[]) {
    const listener = jest.fn();
    services.subscribeToNetwork(listener);
    states.forEach((state) => jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state));
    return listener.mock.calls.length;
  }

  test('a repeated state does not reach the listener', () => {
    expect(countListenerCalls(WIFI_STATE, { ...WIFI_STATE })).toBe(1);
  });

  test.each([
    { type: NetworkStateType.CELLULAR },
    { isConnected: false },
    { isInternetReachable: false },
  ])('the change %j reaches the listener', (change) => {
    expect(countListenerCalls(WIFI_STATE, { ...WIFI_STATE, ...change })).toBe(2);
  });
});
