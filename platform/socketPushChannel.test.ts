import {HEARTBEAT_MS, SESSION_ENDED} from '@ayar/core/api/events';
import {DeviceEventEmitter} from 'react-native';

import {nativeModule} from '../test/phone/nativeModule';

const system = nativeModule('WebSocketModule', {connect: jest.fn(), send: jest.fn(), close: jest.fn()});
nativeModule('BlobModule', {addWebSocketHandler() {}, removeWebSocketHandler() {}});

// Node's own classes would hide what the phone lacks, so partysocket gets React Native's, and the app's polyfills.
const phones = path => jest.requireActual(`react-native/${path}`).default;
Object.assign(globalThis, {
  Event: phones('src/private/webapis/dom/events/Event'),
  EventTarget: phones('src/private/webapis/dom/events/EventTarget'),
  WebSocket: phones('Libraries/WebSocket/WebSocket'),
  MessageEvent: undefined,
  fetch: jest.fn(async () => ({status: 201, json: async () => ({})})),
});
jest.requireActual('./polyfills');
const {createSocketPushChannel} = jest.requireActual('./socketPushChannel');

const after = ms => jest.advanceTimersByTimeAsync(ms);
const sent = () => system.send.mock.calls.map(([text]) => JSON.parse(text));
const notice = seq => ({type: 'notice', notice: {seq}});

function socket(event, details = {}) {
  DeviceEventEmitter.emit(`websocket${event}`, {id: system.connect.mock.lastCall.at(-1), ...details});
  return after(0);
}
const receive = frame => socket('Message', {type: 'text', data: JSON.stringify(frame)});

let channel;
let heard;

beforeEach(async () => {
  jest.useFakeTimers().clearAllMocks();
  heard = [];
  channel = createSocketPushChannel({apiUrl: 'https://ayar.example', token: 'secret', platform: 'android'});
  channel.onMessage(message => heard.push(message));
  await channel.register('device');
  await after(0);
  await socket('Open');
});

// React Native logs what an event's listener throws, and carries on.
const logged = jest.spyOn(console, 'error');

afterEach(async () => {
  await channel.unregister();
  expect(logged).not.toHaveBeenCalled();
});

test('the device is registered, and the token goes in the first frame and not in the address', () => {
  expect(fetch.mock.lastCall[0]).toBe('https://ayar.example/devices');
  expect(system.connect.mock.lastCall[0]).toBe('wss://ayar.example/events');
  expect(sent()).toEqual([{type: 'hello', token: 'secret', deviceToken: 'device'}]);
});

test('after a broken connection it catches up without repeating a notice', async () => {
  await receive(notice(1));
  await socket('Failed', {message: 'Connection reset'});
  await after(5_000);
  expect(system.connect).toHaveBeenCalledTimes(2);

  await socket('Open');
  await receive(notice(1));
  await receive(notice(2));
  expect(heard).toEqual([notice(1), notice(2)]);
  expect(sent().at(-1)).toEqual({type: 'seen', seq: 2});
});

test('a connection that falls silent is replaced', async () => {
  await after(2 * HEARTBEAT_MS);
  await receive({type: 'heartbeat'});
  await after(2 * HEARTBEAT_MS);
  expect(system.connect).toHaveBeenCalledTimes(1);
  await after(HEARTBEAT_MS);
  expect(system.connect).toHaveBeenCalledTimes(2);
});

test('a session that has ended is not tried again', async () => {
  await socket('Closed', {code: SESSION_ENDED});
  await after(10 * HEARTBEAT_MS);
  expect(system.connect).toHaveBeenCalledTimes(1);
  expect(heard).toEqual([{type: 'changed', topics: ['shop']}]);
});
