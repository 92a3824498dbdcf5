import {randomUUID} from 'node:crypto';
import {once} from 'node:events';

import {SESSION_ENDED} from '@ayar/core/api/events';
import {WebSocket} from 'ws';

import {runSql} from '../../dev/database';
import {createSocketPushChannel} from '../../platform/socketPushChannel';
import {resetOwnerPassword, setSuspended} from '../../server/src/provider/shops';
import {openShop} from '../support/shop';
import {eventually} from './support/eventually';
import {withTwoServers} from './support/site';

const closeCodes = [];
globalThis.WebSocket = class extends WebSocket {
  constructor(...address) {
    super(...address);
    this.on('close', code => closeCodes.push(code)).on('error', () => undefined);
  }
};

const site = withTwoServers();
const channels = [];
let shop, client, owner, clerk;

/** Every write goes through the first process, and every phone is connected to the second. */
const writing = member => Object.assign(site.through(site.servers[0], member), {...member});

beforeEach(async () => {
  shop = site.shop;
  owner = shop.owner = writing(shop.owner);
  [client, clerk] = [await shop.addClient(), writing(await shop.hire('cashier', 'Dana'))];
});
afterEach(() => Promise.all(channels.splice(0).map(channel => channel.unregister())));

async function phoneOf({token}, deviceToken = randomUUID()) {
  const channel = createSocketPushChannel({apiUrl: site.servers[1].url, token, platform: 'android'});
  const phone = {
    notices: [],
    topics: new Set(),
    close: channel.unregister,
    reopen: () => phoneOf({token}, deviceToken),
    async hears(topic, cause) {
      phone.topics.clear();
      await cause();
      await eventually(() => expect(phone.topics).toContain(topic));
    },
    /** Its alerts, once all that was sent before now has arrived: a line delivers in order. */
    async alerts() {
      await phone.hears('prices', shop.setPrices);
      return phone.notices.map(({kind, receiptNumber, byName}) => `${receiptNumber} ${kind} by ${byName}`);
    },
  };
  channels.push(channel);
  channel.onMessage(({notice, topics}) =>
    notice ? phone.notices.push(notice) : topics.forEach(topic => phone.topics.add(topic)),
  );
  await phone.hears('ledger', () => channel.register(deviceToken));
  return phone;
}

const askToVoid = async (by = clerk) => shop.ask(by, await shop.issue('bring', client, '1 G21'));

test("a receipt saved through one process reaches a phone on the other, and no other shop's phone", async () => {
  const otherShop = await openShop(site);
  otherShop.owner = writing(otherShop.owner);
  const [phone, stranger] = await Promise.all([phoneOf(clerk), phoneOf(otherShop.owner)]);
  await stranger.hears('prices', async () => {
    await phone.hears('ledger', askToVoid);
    await otherShop.setPrices();
  });
  expect([...stranger.topics].filter(topic => topic !== 'shop')).toEqual(['prices']);
  expect(stranger.notices).toEqual([]);
});

test('a request alerts the other approvers, and a decision only its author', async () => {
  const [manager, accountant] = [writing(await shop.hire('manager', 'Lana')), await shop.hire('accountant')];
  const phones = await Promise.all([owner, manager, accountant, clerk].map(member => phoneOf(member)));
  const [request] = [await askToVoid(clerk), await askToVoid(manager)];
  await eventually(() => expect(phones.map(({notices}) => notices.length)).toEqual([2, 1, 0, 0]));
  await shop.decide(manager, request);
  expect(await Promise.all(phones.map(phone => phone.alerts()))).toEqual([
    ['1 requested by Dana', '2 requested by Lana'],
    ['1 requested by Dana'],
    [],
    ['1 approved by Lana'],
  ]);
});

describe('a phone that was away', () => {
  test('hears what is still waiting, and nothing that it has heard or that was decided meanwhile', async () => {
    const phone = await phoneOf(owner);
    await askToVoid();
    expect(await phone.alerts()).toEqual(['1 requested by Dana']);
    const acknowledged = [
      'select from devices where staff_id = $1 and seen_seq = $2',
      [owner.staff.uid, phone.notices[0].seq],
    ];
    await eventually(async () => expect(await runSql(site.databaseUrl, ...acknowledged)).toHaveLength(1));
    await phone.close();

    await shop.decide(clerk, await askToVoid(), 'withdraw');
    await askToVoid();
    expect(await (await phone.reopen()).alerts()).toEqual(['3 requested by Dana']);
  });

  test('hears of no request once its holder may no longer decide it', async () => {
    const manager = await shop.hire('manager');
    const phone = await phoneOf(manager);
    await phone.close();
    await askToVoid();
    await owner('updateStaff', {params: manager.staff, body: {role: 'cashier'}});
    expect(await (await phone.reopen()).alerts()).toEqual([]);
  });

  test('because its server was killed reconnects by itself, and alerts once for each request', async () => {
    const phone = await phoneOf(owner);
    await askToVoid();
    await phone.alerts();
    await site.servers[1].stop('SIGKILL');
    // As if the acknowledgement had died with the process, so that the first notice is sent again.
    await runSql(site.databaseUrl, 'update devices set seen_seq = 0');
    await askToVoid();
    site.servers[1] = await site.start({PORT: new URL(site.servers[1].url).port});
    await eventually(() => expect(phone.notices.at(-1).receiptNumber).toBe(2));
    expect(await phone.alerts()).toEqual(['1 requested by Dana', '2 requested by Dana']);
  });
});

test('a process whose listener was cut listens again, and passes on what it missed', async () => {
  const phone = await phoneOf(owner);
  const cut = await runSql(
    site.databaseUrl,
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'",
  );
  expect(cut).toHaveLength(2);
  await phone.hears('corrections', askToVoid);
  expect(await phone.alerts()).toEqual(['1 requested by Dana']);
});

const office = () => ({db: site.db, clock: () => new Date()});

test.each([
  ['signing out', member => member('signOut')],
  ['being signed out', ({staff}) => owner('signOutStaff', {params: staff})],
  ['being disabled', ({staff}) => owner('updateStaff', {params: staff, body: {active: false}})],
  ["the provider's new password", ({staff}) => resetOwnerPassword(office(), staff.email, 'a new password')],
  ["the shop's suspension", ({staff}) => setSuspended(office(), staff.shopId, true)],
])('%s closes the line with the code that stops the phone from reconnecting', async (_, end) => {
  const partner = writing(await shop.hire('owner'));
  await (await phoneOf(partner)).alerts();
  closeCodes.length = 0;
  await end(partner);
  await eventually(() => expect(closeCodes).toContain(SESSION_ENDED));
});

test.each([
  ['an unknown token', JSON.stringify({type: 'hello', token: 'unknown', deviceToken: 'phone'}), SESSION_ENDED],
  ['a message that is not JSON', 'hello', 1013],
  ['a message that is too long', 'x'.repeat(3000), 1009],
])('a line that opens with %s is closed, having heard nothing', async (_, message, expected) => {
  const heard = [];
  const socket = new WebSocket(`${site.servers[1].url}/events`).on('message', data => heard.push(data));
  await once(socket, 'open');
  socket.send(message);
  const [code] = await once(socket, 'close');
  expect({code, heard}).toEqual({code: expected, heard: []});
});
