import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createDeviceConnectivity } from './connectivity';

/** Runs the real NetInfo over a native module that, like iOS's, reports no `isInternetReachable`. */
async function subscribeToReconnect() {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  const listener = jest.fn();
  createDeviceConnectivity().subscribeToReconnect(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

function emitStates(...states) {
  for (const isConnected of states)
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
}

beforeEach(() => {
  globalThis.fetch = jest.fn();
});

test('reports a reconnect once', async () => {
  const listener = await subscribeToReconnect();

  emitStates(true, false, true, true);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('makes no reachability request', async () => {
  await subscribeToReconnect();

  emitStates(false, true);

  expect(fetch).not.toHaveBeenCalled();
});
