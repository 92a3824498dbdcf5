import {memoryDevice} from '../../../../test/support/device';
import {holderOfCopy, openCopy, wipeCopy} from './copy';

const HOUR_MS = 3_600_000;
const holder = (uid, role, hoursAgo = 0) => ({
  account: {staff: {uid, role}},
  lastContactAt: Date.now() - hoursAgo * HOUR_MS,
});

async function deviceWithCopy(of) {
  const device = memoryDevice();
  const copy = await openCopy(device, of);
  await copy.write('vault', {net: '1.000'});
  await device.keychain.write('verifier');
  device.files.removeAll.mockClear();
  return {device, copy};
}

test.each([
  ['owner', 7 * 24 - 1, true],
  ['owner', 7 * 24 + 1, false],
  ['manager', 47, true],
  ['manager', 49, false],
  ['owner', -2, false],
])("the %s's copy, %i hours after the last contact, is kept: %s", async (role, hours, kept) => {
  const {device} = await deviceWithCopy(holder('a', role, hours));
  expect([Boolean(await holderOfCopy(device)), device.values.size > 0, Boolean(await device.keychain.read())]).toEqual([
    kept,
    kept,
    kept,
  ]);
});

test.each([
  ['the same person', 'a', 'manager', {net: '1.000'}],
  ['another person', 'b', 'manager', undefined],
  ['a new role', 'a', 'cashier', undefined],
])(
  'the copy and the exported files are kept only for the same person in the same role: %s',
  async (_, uid, role, found) => {
    const {device} = await deviceWithCopy(holder('a', 'manager'));
    expect(await (await openCopy(device, holder(uid, role))).read('vault')).toEqual(found);
    expect(device.files.removeAll).toHaveBeenCalledTimes(found ? 0 : 1);
  },
);

test('nothing that was on its way lands after a wipe', async () => {
  const {device, copy} = await deviceWithCopy(holder('a', 'owner'));
  await device.storage.setItem('unsettled.a', 'kept');
  await Promise.all([copy.write('early', 1), wipeCopy(device), copy.write('late', 2)]);
  expect([...device.values.keys()]).toEqual(['unsettled.a']);
});

test.each(['', '{', '{"net":5}', '1/2|{}x'])('the damaged value %j reads as missing', async damaged => {
  const {device, copy} = await deviceWithCopy(holder('a', 'owner'));
  device.values.set('copy.vault', damaged);
  expect(await copy.read('vault')).toBeUndefined();
});
