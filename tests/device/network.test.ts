import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createNativeNetwork } from '@/device/native/network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{}, true],
])('reads the state %j as connected: %s', async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await createNativeNetwork().isConnected()).toBe(expected);
});

test('reports a change of state', () => {
  const listener = jest.fn();
  createNativeNetwork().subscribe(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test('removes the native listener on unsubscribing', () => {
  const remove = jest.fn();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });

  createNativeNetwork().subscribe(() => {})();

  expect(remove).toHaveBeenCalled();
});
