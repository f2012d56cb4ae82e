import * as Network from 'expo-network';
import { AppState } from 'react-native';

import { deviceServices } from '../deviceServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('../shareService', () => ({}));

test('the network state is read again on resume', async () => {
  const listener = jest.fn();
  Network.getNetworkStateAsync
    .mockResolvedValueOnce({ isConnected: false })
    .mockResolvedValueOnce({ isConnected: true });
  deviceServices.network.subscribe(listener);
  const [[, emitAppState]] = AppState.addEventListener.mock.calls;

  await emitAppState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
