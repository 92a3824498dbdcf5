import {DeviceEventEmitter} from 'react-native';

import {nativeModule} from '../test/phone/nativeModule';

// The system's own verdict is that the internet is away, as when Google is blocked and our server is not.
nativeModule('RNCNetInfo', {
  configure() {},
  getCurrentState: async () => ({type: 'wifi', isConnected: true, isInternetReachable: false}),
});
const {createNetwork} = jest.requireActual('./network');

test('only our own server is asked, and its answer alone decides', async () => {
  jest.useFakeTimers();
  const probe = jest.spyOn(globalThis, 'fetch').mockResolvedValue({status: 204});
  const heard = [];
  const stop = createNetwork('https://ayar.example').onChange(reachable => heard.push(reachable));

  await jest.advanceTimersByTimeAsync(1_000);
  expect(new Set(heard)).toEqual(new Set([true]));

  probe.mockResolvedValue({status: 503});
  await jest.advanceTimersByTimeAsync(60_000);
  expect(heard.at(-1)).toBe(false);
  probe.mockResolvedValue({status: 204});
  await jest.advanceTimersByTimeAsync(5_000);
  expect(heard.at(-1)).toBe(true);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {type: 'none', isConnected: false});
  expect(heard.at(-1)).toBe(false);
  expect(new Set(probe.mock.calls.map(([url]) => url))).toEqual(new Set(['https://ayar.example/health']));
  stop();
});
