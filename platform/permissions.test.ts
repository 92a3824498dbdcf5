import {Platform} from 'react-native';
import * as system from 'react-native-permissions';

import {onPlatform} from '../test/phone/onPlatform';
import {createPermissions} from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'askable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])("the system's %s is %s", async (status, state) => {
  system.check.mockResolvedValue(status);
  expect(await createPermissions().check('camera')).toBe(state);
});

test.each(['android', 'ios'])('%s is asked for its own camera permission', async platform => {
  onPlatform(platform);
  await createPermissions().request('camera');
  expect(system.request).toHaveBeenLastCalledWith(`${platform}.permission.CAMERA`);
});

test('a block that Android reports once is remembered, until the settings lift it', async () => {
  const permissions = createPermissions();
  system.request.mockResolvedValue('blocked');
  system.check.mockResolvedValue('denied');
  await permissions.request('camera');
  expect(await permissions.check('camera')).toBe('blocked');

  system.check.mockResolvedValueOnce('granted');
  expect(await permissions.check('camera')).toBe('granted');
  expect(await permissions.check('camera')).toBe('askable');
});

test.each([
  [32, 'blocked'],
  [33, 'askable'],
])('at Android API level %d, notifications that are off are %s', async (level, state) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
  system.checkNotifications.mockResolvedValue({status: 'denied'});
  expect(await createPermissions().check('notifications')).toBe(state);
});

test('each feature opens its own page of the settings', async () => {
  await createPermissions().openSettings('camera');
  await createPermissions().openSettings('notifications');
  expect(system.openSettings.mock.calls).toEqual([['application'], ['notifications']]);
});
