import {createScratchDatabase, dropDatabase, runSql} from '../../dev/database';
import {startTestServer} from '../support/backends';
import {openShop} from '../support/shop';
import {eventually} from './support/eventually';

const CLIENTS = 60;

/** PostgreSQL has counted all that a connection read by the time that it is gone. */
async function rowsRead(databaseUrl) {
  const others = 'select from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()';
  await eventually(async () => expect(await runSql(databaseUrl, others)).toEqual([]));
  const counts = 'select relname, (seq_tup_read + idx_tup_fetch)::int as rows from pg_stat_user_tables';
  return Object.fromEntries((await runSql(databaseUrl, counts)).map(({relname, rows}) => [relname, rows]));
}

test.each([
  ['no statistics', 'select'],
  ['statistics from when the shop was new', 'analyze'],
])('a receipt and a statement read only a few rows, however the shop has grown, with %s', async (_, statement) => {
  const databaseUrl = await createScratchDatabase();
  try {
    const server = await startTestServer({databaseUrl, connections: 1});
    const shop = await openShop(server);
    async function serveNewClient() {
      const client = await shop.addClient();
      await shop.issue('bring', client, '1 G21');
      await shop.owner('getStatement', {params: client});
    }
    await serveNewClient();
    await runSql(databaseUrl, statement);
    for (let served = 1; served < CLIENTS; served++) await serveNewClient();
    await server.stop();

    const {clients, receipts, entries, postings} = await rowsRead(databaseUrl);
    for (const rows of [clients, receipts, entries, postings]) {
      expect(rows / CLIENTS).toBeGreaterThanOrEqual(1);
      expect(rows / CLIENTS).toBeLessThan(15);
    }
  } finally {
    await dropDatabase(databaseUrl);
  }
});
