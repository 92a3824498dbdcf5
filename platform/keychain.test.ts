import {nativeModule} from '../test/phone/nativeModule';

let entries = new Map();
const system = nativeModule('RNKeychainManager', {
  setGenericPasswordForOptions: jest.fn(async (options, _, password) => entries.set(options.service, {password})),
  getGenericPasswordForOptions: async ({service}) => entries.get(service) ?? false,
  resetGenericPasswordForOptions: async ({service}) => entries.delete(service),
});
const {keychain} = jest.requireActual('./keychain');

beforeEach(() => void (entries = new Map()));

test('a secret is read back until it is cleared', async () => {
  await keychain.write('secret');
  expect(await keychain.read()).toBe('secret');
  await keychain.clear();
  expect(await keychain.read()).toBeNull();
});

test('a secret stays on this phone', async () => {
  await keychain.write('secret');
  const [options] = system.setGenericPasswordForOptions.mock.lastCall;
  expect(options.accessible).toMatch(/ThisDeviceOnly$/);
  expect(options.cloudSync).toBeUndefined();
});

test('a secret that was not stored is a failure, or wrong tries would go uncounted', async () => {
  system.setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(keychain.write('secret')).rejects.toThrow('did not store');
});
