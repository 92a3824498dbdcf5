import {NO_BALANCES} from '@ayar/core/ledger/assets';

import {createMemoryBackend} from '../../../../test/memory/backend';
import {memoryDevice} from '../../../../test/support/device';
import {openShop} from '../../../../test/support/shop';
import {openCopy} from '../../offline/data/copy';
import {comparisonFor} from '../domain/order';
import {openDirectory} from './directorySync';

const holder = {account: {staff: {uid: 'dana', role: 'cashier'}}, lastContactAt: Date.now()};
const offline = () => Promise.reject(new Error('Offline'));

async function start(device, call) {
  const opened = openDirectory(call, await openCopy(device, holder));
  await opened.restored;
  // A sync waits for the one before it to be saved.
  const syncAndSave = () => opened.sync().then(opened.sync);
  return {...opened, syncAndSave, names: compare => opened.directory.sorted(compare).map(({client}) => client.name)};
}

test('what other phones add, change and delete arrives, in order, and is there after a restart offline', async () => {
  let minute = 0;
  const backend = createMemoryBackend(() => new Date(Date.UTC(2027, 0, 8, 6, minute++)));
  const [shop, device] = [await openShop({backend, createShop: backend.createShop}), memoryDevice()];
  const [aram, bahar, cesur] = [
    await shop.addClient('Aram'),
    await shop.addClient('Bahar'),
    await shop.addClient('Cesur'),
  ];
  const largest = comparisonFor('largest', await shop.setPrices());
  const phone = await start(device, shop.owner);
  await phone.syncAndSave();
  expect([phone.names(), phone.names(largest)]).toEqual([
    ['Cesur', 'Bahar', 'Aram'],
    ['Aram', 'Bahar', 'Cesur'],
  ]);

  await shop.issue('bring', cesur, '2 G21');
  await shop.addClient('Dara');
  await shop.issue('bring', aram, '100000 IQD');
  await shop.owner('deleteClient', {params: bahar});
  await phone.syncAndSave();
  expect([phone.names(), phone.names(largest)]).toEqual([
    ['Aram', 'Dara', 'Cesur'],
    ['Cesur', 'Aram', 'Dara'],
  ]);
  expect((await start(device, offline)).names()).toEqual(['Aram', 'Dara', 'Cesur']);
});

describe('20,000 clients, a thousand of them with the longest texts', () => {
  const clients = Array.from({length: 20_000}, (_, index) => ({
    id: `id${index}`,
    code: String(1001 + index),
    createdAt: '2027',
    balances: NO_BALANCES,
    ...(index < 1000 ? {name: '💍'.repeat(120), note: '\u0001'.repeat(500)} : {name: 'دڵشاد ڕێبوار'}),
  }));
  const server = async (_, {query: {since = '0', limit}}) => {
    const end = Math.min(Number(since) + limit, clients.length);
    return {
      items: clients.slice(Number(since), end),
      deletedIds: [],
      fresh: since === '0',
      cursor: String(end),
      more: end < clients.length,
    };
  };

  test('all arrive though the connection drops in mid-load', async () => {
    const device = memoryDevice();
    let pages = 0;
    const phone = await start(device, (...request) => (++pages === 7 ? offline() : server(...request)));
    await expect(phone.sync()).rejects.toThrow('Offline');
    await phone.syncAndSave();
    expect((await start(device, offline)).names()).toHaveLength(20_000);
  });

  test("fit Android's storage, and load again from the server if one piece is damaged", async () => {
    const device = memoryDevice();
    await (await start(device, server)).syncAndSave();
    expect((await start(device, offline)).names()).toHaveLength(20_000);

    const [key, value] = [...device.values].find(([, stored]) => stored.includes('"id5000"'));
    device.values.set(key, value.slice(0, -100));
    expect((await start(device, offline)).isLoaded()).toBe(false);
    const again = await start(device, server);
    await again.sync();
    expect(again.names()).toHaveLength(20_000);
  });
});
