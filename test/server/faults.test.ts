import {randomUUID} from 'node:crypto';

import {ROUTE_NAMES} from '@ayar/core/api/routes';

import {checkBooks} from '../../server/src/provider/checkBooks';
import {requestFor, Unreachable} from '../../src/api/client';
import {createHttpBackend} from '../../src/api/httpBackend';
import {refusal} from '../support/backends';
import {sampleInputs} from '../support/samples';
import {eventually} from './support/eventually';
import {hold, holdClient, untilWaiting} from './support/locks';
import {atOnce, tally, withTwoServers} from './support/site';

const site = withTwoServers();
let shop, aram, dana;

beforeEach(async () => {
  shop = site.shop;
  [aram, dana] = [await shop.addClient('Aram'), await shop.addClient('Dana')];
});

const allReceipts = async () => (await shop.owner('listReceipts', {query: {limit: 1000}})).items.reverse();
const outcomesOf = results => tally(results.map(result => (result.number ? 'saved' : (result.code ?? String(result)))));
const sortedIds = receipts => receipts.map(({id}) => id).sort();

async function cutConnections() {
  site.relay.cut();
  for (const server of site.servers) await eventually(() => site.through(server, {})('health'));
}

afterEach(async () => {
  const numbers = (await allReceipts()).map(({number}) => number);
  expect(numbers).toEqual(numbers.map((_, index) => index + 1));
  expect(await checkBooks(site.db, shop.owner.staff.shopId)).toEqual([]);
});

describe('at the same moment, through two processes,', () => {
  test('opposite transfers are all saved', async () => {
    await Promise.all([shop.issue('bring', aram, '100 G21'), shop.issue('bring', dana, '100 G21')]);
    const results = await atOnce(60, index =>
      index % 2 ? shop.issue('transfer', aram, '1 G21', {to: dana}) : shop.issue('transfer', dana, '3 G21', {to: aram}),
    );
    expect(outcomesOf(results)).toEqual({saved: 60});
    expect([(await shop.balances(aram)).G21, (await shop.balances(dana)).G21]).toEqual(['160.000', '40.000']);
  });

  test('competing takes get only what is there, and each receipt starts where the last one ended', async () => {
    await shop.issue('bring', aram, '20 G21');
    expect(outcomesOf(await atOnce(30, () => shop.issue('take', aram, '3 G21')))).toEqual({
      saved: 6,
      insufficient_balance: 24,
    });
    const steps = (await allReceipts()).map(({changes: [{before, after}]}) => `${Number(before)}>${Number(after)}`);
    expect(steps).toEqual(['0>20', '20>17', '17>14', '14>11', '11>8', '8>5', '5>2']);
  });

  test('a convert is checked line by line against the balance that it finds, not the one that it read', async () => {
    await shop.setPrices();
    await shop.issue('bring', aram, '8 IQD');
    const release = await holdClient(site.databaseUrl, aram);
    const take = shop.issue('take', aram, '8 IQD');
    await untilWaiting(site.databaseUrl, 1);
    // Its net is a gain of 6 dinars, but its first line spends the 8 that are being taken.
    const convert = shop.issue('convert', aram, ['8 IQD > USD', '0.01 USD > IQD']).catch(error => error);
    await untilWaiting(site.databaseUrl, 2);
    await Promise.all([release(), take]);
    expect(await convert).toEqual(refusal('insufficient_balance'));
    expect(await shop.balances(aram)).toMatchObject({IQD: '0', USD: '0.00'});
  });

  test('one key makes one receipt', async () => {
    const key = randomUUID();
    const results = await atOnce(12, () => shop.issue('bring', aram, '5 G21', {key}));
    expect(results).toEqual(Array(12).fill((await allReceipts())[0]));
    expect((await shop.balances(aram)).G21).toBe('5.000');
  });

  test('every other kind of write goes through among receipts, with no deadlock', async () => {
    const clerk = await shop.hire('cashier');
    const [{uid, email}, owner] = [clerk.staff, shop.owner];
    await Promise.all([shop.issue('bring', aram, '100 G21'), shop.issue('bring', dana, '100 G21')]);
    const corrected = async (from, to) =>
      shop.decide(owner, await shop.ask(clerk, await shop.issue('transfer', from, '2 G21', {to, by: clerk}), '1 G21'));
    const writes = [
      () => corrected(aram, dana),
      () => corrected(dana, aram),
      () => shop.setPrices(),
      () => shop.addClient(),
      () => shop.signIn(email),
      name => owner('updateClient', {params: aram, body: {name}}),
      name => owner('updateStaff', {params: {uid}, body: {name}}),
      name => owner('updateShop', {body: {name}}),
      name => clerk('registerDevice', {body: {deviceToken: name, platform: 'android'}}),
      note => owner('addMovement', {body: {direction: 'in', asset: 'G21', quantity: '1', note}}),
      () => clerk('settleReceipt', {body: {key: randomUUID()}}),
    ];
    await Promise.all([1, 2, 3, 4, 5].flatMap(round => writes.map(write => write(`Round${round}`))));
    expect((await owner('getVault')).assets.G21).toEqual({stock: '205.000', liabilities: '200.000', net: '5.000'});
  });
});

describe('settling a key', () => {
  const settle = async key => (await shop.owner('settleReceipt', {body: {key}})).receipt;

  test('agrees with the request that it races, whichever wins', async () => {
    const races = await atOnce(40, () => {
      const key = randomUUID();
      return Promise.all([shop.issue('bring', aram, '1 G21', {key}).catch(error => error), settle(key)]);
    });
    for (const [reply, settled] of races) expect(reply).toEqual(settled ?? refusal('key_cancelled'));
    expect(sortedIds(await allReceipts())).toEqual(sortedIds(races.flatMap(([, settled]) => settled ?? [])));
  });

  test('waits for a late request that has already found the key unused', async () => {
    const key = randomUUID();
    const releaseClient = await holdClient(site.databaseUrl, aram);
    // New terms make the request start again under the shop's lock, where it looks its key up before it writes.
    const changeTerms = await hold(site.databaseUrl, 'update shops set terms_version = terms_version + 1');
    const late = shop.issue('bring', aram, '1 G21', {key}).catch(error => error);
    await untilWaiting(site.databaseUrl, 1);
    await changeTerms();
    await untilWaiting(site.databaseUrl, 1);
    const settled = settle(key);
    await Promise.race([settled, untilWaiting(site.databaseUrl, 2)]);
    await releaseClient();
    expect(await late).toEqual(await settled);
  });
});

describe('a receipt sent again with its key is neither lost nor doubled', () => {
  async function killAndRestart() {
    await site.servers[0].stop('SIGKILL');
    site.servers[0] = await site.start();
  }
  const FAULTS = [
    ['a process is killed', killAndRestart],
    ['the database connections are cut', cutConnections],
  ];

  /** As the app does: no answer means asking again, and any answer is final. */
  const untilAnswered = call =>
    eventually(() => call().catch(error => (error instanceof Unreachable ? Promise.reject(error) : error)));

  test.each(FAULTS)('when %s between the request and its commit', async (_, strike) => {
    const key = randomUUID();
    const release = await holdClient(site.databaseUrl, aram);
    const by = site.through(site.servers[0], shop.owner);
    const unanswered = shop.issue('bring', aram, '5 G21', {key, by}).catch(error => error);
    await untilWaiting(site.databaseUrl, 1);
    await strike();
    expect(await unanswered).toBeInstanceOf(Unreachable);
    await release();
    expect(await untilAnswered(() => shop.issue('bring', aram, '5 G21', {key}))).toMatchObject({number: 1});
    expect((await shop.balances(aram)).G21).toBe('5.000');
  });

  test.each(FAULTS)('when %s again and again under load', async (_, strike) => {
    const confirmed = [await shop.issue('bring', aram, '500 G21')];
    let striking = Promise.resolve();
    await atOnce(8, async () => {
      for (let sent = 0; sent < 15; sent++) {
        const key = randomUUID();
        confirmed.push(await untilAnswered(() => shop.issue('transfer', aram, '1 G21', {key, to: dana})));
        if (confirmed.length % 45 === 0) striking = striking.then(strike);
        await striking;
      }
    });
    expect(outcomesOf(confirmed)).toEqual({saved: 121});
    expect(sortedIds(await allReceipts())).toEqual(sortedIds(confirmed));
    expect([(await shop.balances(aram)).G21, (await shop.balances(dana)).G21]).toEqual(['380.000', '120.000']);
  });

  test.each(FAULTS)('and an approval is undone whole when %s after its postings', async (_, strike) => {
    const request = await shop.ask(await shop.hire('cashier'), await shop.issue('bring', aram, '100 G21'), '10 G21');
    const release = await hold(site.databaseUrl, 'select from corrections where id = $1 for update', [request.id]);
    const unanswered = shop.decide(site.through(site.servers[0], shop.owner), request).catch(error => error);
    await untilWaiting(site.databaseUrl, 1);
    await strike();
    expect(await unanswered).toBeInstanceOf(Unreachable);
    await release();
    expect(await untilAnswered(allReceipts)).toMatchObject([{status: 'active'}]);
    expect(await untilAnswered(() => shop.decide(shop.owner, request))).toMatchObject({status: 'approved'});
    expect((await shop.balances(aram)).G21).toBe('10.000');
  });
});

describe('the server answers 503, and then recovers by itself,', () => {
  const AWAY = {status: 503, body: {code: 'database_away', message: expect.stringMatching(/try again/i)}};

  test('on every route while the database is away', async () => {
    const inputs = await sampleInputs(shop);
    const [{verifyToken}] = await allReceipts();
    const verify = async () => (await fetch(`${site.servers[0].url}/verify/${verifyToken}`, {method: 'HEAD'})).status;

    site.relay.goAway();
    const answers = await Promise.all(
      ROUTE_NAMES.map(async name => [name, await site.backend.send(requestFor(name, inputs[name], shop.owner))]),
    );
    const verifiedWhileAway = await verify();
    site.relay.comeBack();

    expect(answers).toEqual(ROUTE_NAMES.map(name => [name, AWAY]));
    expect([verifiedWhileAway, await verify()]).toEqual([503, 200]);
    expect(outcomesOf(await atOnce(12, () => shop.issue('bring', aram, '1 G21')))).toEqual({saved: 12});
  });

  test('when its connection goes silent in mid-write, which frees the shop for the other processes too', async () => {
    const impatient = await site.start({DATABASE_CONNECTIONS: '2', DATABASE_TIMEOUT_MS: '1000'});
    const rename = name =>
      createHttpBackend(impatient.url).send(requestFor('updateClient', {params: aram, body: {name}}, shop.owner));
    const release = await holdClient(site.databaseUrl, aram);
    const unanswered = rename('Lost');
    await Promise.race([unanswered, untilWaiting(site.databaseUrl, 1)]);
    site.relay.silence();
    await release();

    try {
      expect(await unanswered).toEqual(AWAY);
      await eventually(async () => expect(await rename('Saved')).toMatchObject({status: 200}));
    } finally {
      await cutConnections();
      await impatient.stop();
    }
    const [last] = (await shop.owner('listActivity')).items;
    expect(last.changes).toEqual([{field: 'name', from: 'Aram', to: 'Saved'}]);
  });
});
