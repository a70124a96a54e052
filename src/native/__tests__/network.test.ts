import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from '../network';

jest.mock('expo-network');

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false }, false],
  [{}, true],
])('maps the state %j to isOnline=%s', async (state, isOnline) => {
  getNetworkStateAsync.mockResolvedValue(state);
  expect(await network.isOnline()).toBe(isOnline);
});

test('reports only changes of connectivity', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  for (const isConnected of [true, true, false, false, true]) emitState({ isConnected });
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});
