import {AppRegistry, DeviceEventEmitter} from 'react-native';

import {nativeModule} from '../../test/phone/nativeModule';
import {onPlatform} from '../../test/phone/onPlatform';

const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const system = nativeModule('NotifeeApiModule', {
  getConstants: () => ({ANDROID_API_LEVEL: 36}),
  createChannel: jest.fn(async () => undefined),
  displayNotification: jest.fn(async () => undefined),
  getInitialNotification: jest.fn(async () => null),
  stopForegroundService: jest.fn(async () => undefined),
});
const {createNotifier} = jest.requireActual('.');
const {default: notifee, EventType} = jest.requireActual('react-native-notify-kit');

const EVENT = 'app.notifee.notification-event';
const inBackground = new Map(registerTask.mock.calls).get(EVENT)();
const inForeground = event => DeviceEventEmitter.emit(EVENT, event);

const ALERT = {title: 'Correction requested', body: 'Dana', sound: true, vibration: true, channelName: 'Approvals'};
const about = correctionId => ({notification: {data: {correctionId}}});
const given = method => method.mock.calls.map(([argument]) => argument);

beforeEach(() => void jest.clearAllMocks());

test('each combination of sound and vibration has a channel of its own', async () => {
  const notifier = createNotifier();
  for (const sound of [true, false])
    for (const vibration of [true, false]) await notifier.show({...ALERT, sound, vibration});

  const channels = given(system.createChannel);
  expect(channels.map(({id, sound, vibration}) => [id, sound, vibration])).toEqual([
    ['alerts-sound-vibration', 'default', true],
    ['alerts-sound-still', 'default', false],
    ['alerts-silent-vibration', undefined, true],
    ['alerts-silent-still', undefined, false],
  ]);
  expect(given(system.displayNotification).map(({android}) => android.channelId)).toEqual(channels.map(({id}) => id));
});

test('an alert is named after its request, and a name in it is not read as HTML', async () => {
  await createNotifier().show({...ALERT, correctionId: 'c1', body: '<b>Dana'});
  expect(given(system.displayNotification)).toMatchObject([
    {id: 'c1', data: {correctionId: 'c1'}, body: '&lt;b&gt;Dana'},
  ]);
});

test('iOS gets plain text, a sound only if wanted, and no background service', async () => {
  onPlatform('ios');
  const display = jest.spyOn(notifee, 'displayNotification').mockResolvedValue('');
  const notifier = createNotifier();
  await notifier.show({...ALERT, body: 'A & B'});
  await notifier.show({...ALERT, sound: false});
  expect(given(display).map(({body, ios}) => [body, ios.sound])).toEqual([
    ['A & B', 'default'],
    ['Dana', undefined],
  ]);
  expect(notifier.background).toBeUndefined();
  display.mockRestore();
});

test('a tap opens its request from the foreground and the background, and nothing else does', async () => {
  const open = jest.fn();
  const stop = createNotifier().onOpen(open);
  inForeground({type: EventType.PRESS, detail: about('front')});
  await inBackground({type: EventType.PRESS, detail: about('back')});
  inForeground({type: EventType.DISMISSED, detail: about('swiped')});
  inForeground({type: EventType.PRESS, detail: {notification: {id: 'stay-connected'}}});
  stop();
  inForeground({type: EventType.PRESS, detail: about('late')});
  expect(given(open)).toEqual(['front', 'back']);
});

test('the tap that started the app waits for sign-in, and is heard once', async () => {
  system.getInitialNotification.mockResolvedValueOnce(about('cold'));
  const notifier = createNotifier();
  await new Promise(setImmediate);

  const open = jest.fn();
  notifier.onOpen(open)();
  notifier.onOpen(open)();
  expect(given(open)).toEqual(['cold']);
});

test('stopping the service straight after starting it leaves it stopped', async () => {
  const {background} = createNotifier();
  await Promise.all([background.start(ALERT), background.stop()]);
  expect(given(system.displayNotification)).toMatchObject([{android: {asForegroundService: true}}]);
  expect(system.stopForegroundService.mock.invocationCallOrder[0]).toBeGreaterThan(
    system.displayNotification.mock.invocationCallOrder[0],
  );
});
