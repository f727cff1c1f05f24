import { getNetworkStateAsync } from 'expo-network';

import { expoConnectivity } from './expoConnectivity';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
  ['no network', { isConnected: false, isInternetReachable: false }, false],
  ['an unvalidated network', { isConnected: true, isInternetReachable: false }, true],
  ['an unnamed Android transport', { isConnected: false, isInternetReachable: true }, true],
])('isConnected on %s', async (_name, state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await expoConnectivity.isConnected()).toBe(expected);
});
