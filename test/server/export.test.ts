import {EXPORT_ENDING} from '@ayar/core/api/routes';
import {pino} from 'pino';

import {createScratchDatabase, dropDatabase, runSql} from '../../dev/database';
import {BATCH_ROWS} from '../../server/src/db/paging';
import {startTestServer} from '../support/backends';
import {openShop} from '../support/shop';
import {eventually} from './support/eventually';
import {hold, untilWaiting} from './support/locks';
import {startRelay} from './support/relay';

let databaseUrl, relay, server, shop, client;

beforeAll(async () => {
  databaseUrl = await createScratchDatabase();
  relay = await startRelay(databaseUrl);
  server = await startTestServer({databaseUrl: relay.url, connections: 5, logger: pino({level: 'silent'})});
});
afterAll(async () => {
  await server.stop();
  await relay.close();
  await dropDatabase(databaseUrl);
});
beforeEach(async () => {
  shop = await openShop(server);
  client = await shop.addClient();
  await shop.issue('bring', client, '1000 IQD');
});

/** Stops every export after its clients and receipts, and before its postings. Receipts can still be issued. */
const holdHalfway = () => hold(databaseUrl, 'lock table vault_movements');

const download = ({token}, {encoding = 'identity', signal} = {}) =>
  fetch(`${server.url}/export/full`, {
    signal,
    headers: {Authorization: `Bearer ${token}`, 'Accept-Encoding': encoding},
  });

test('an export of many batches is one snapshot, while cashiers go on working', async () => {
  const bringTen = () => Promise.all(Array.from({length: 10}, () => shop.issue('bring', client, '1000 IQD')));
  for (let issued = 0; issued < BATCH_ROWS; issued += 10) await bringTen();
  const release = await holdHalfway();
  const exporting = shop.owner('exportAll');
  await untilWaiting(databaseUrl, 1);
  await Promise.all([bringTen(), shop.addClient('Too late')]);
  await release();

  const {shop: head, clients, receipts, postings, activity, complete} = await exporting;
  const count = BATCH_ROWS + 1;
  expect(receipts.map(({number}) => number)).toEqual(Array.from({length: count}, (_, index) => index + 1));
  expect(postings.map(({receiptId}) => receiptId)).toEqual(receipts.map(({id}) => id));
  expect(clients.map(({balances}) => balances.IQD)).toEqual([String(count * 1000)]);
  expect([head.nextReceiptNo, activity.at(-1).action, complete]).toEqual([count + 1, 'shop.exported', true]);
});

test.each(['identity', 'gzip'])('an export that loses its database is a broken download (%s)', async encoding => {
  const release = await holdHalfway();
  let received = '';
  const ending = download(shop.owner, {encoding})
    .then(async ({body}) => {
      for await (const chunk of body) received += Buffer.from(chunk);
      return 'ended well';
    })
    .catch(() => 'broke off');
  await untilWaiting(databaseUrl, 1);
  relay.cut();
  await release();

  expect(await ending).toBe('broke off');
  expect(received).not.toContain(EXPORT_ENDING);
  await eventually(async () => expect(await (await download(shop.owner, {encoding})).text()).toContain(EXPORT_ENDING));
});

test('exports leave connections for the cashiers, a shop has one turn, and an abandoned download gives it up', async () => {
  const [second, third] = [await openShop(server), await openShop(server)];
  const release = await holdHalfway();
  const phones = new AbortController();
  const replaced = (await download(shop.owner, phones)).text().catch(() => 'broke off');
  const statuses = [];
  for (const {owner} of [shop, second, third]) statuses.push((await download(owner, phones)).status);
  const meanwhile = [await replaced, (await shop.issue('bring', client, '1 G21')).number];
  phones.abort();
  await release();
  expect([statuses, meanwhile]).toEqual([
    [200, 200, 429],
    ['broke off', 2],
  ]);

  await eventually(async () => expect((await third.owner('exportAll')).complete).toBe(true));
  const open = "select from pg_stat_activity where datname = current_database() and state like 'idle in transaction%'";
  await eventually(async () => expect(await runSql(databaseUrl, open)).toEqual([]));
});
