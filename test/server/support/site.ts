import {createScratchDatabase, dropDatabase} from '../../../dev/database';
import {openDatabase} from '../../../server/src/db/database';
import {createShop} from '../../../server/src/provider/shops';
import {clientFor} from '../../../src/api/client';
import {createHttpBackend} from '../../../src/api/httpBackend';
import {openShop} from '../../support/shop';
import {buildServer} from './process';
import {startRelay} from './relay';

/** Runs two compiled server processes on a database of their own, and gives each test a new shop. */
export function withTwoServers(settings = {}) {
  let turn = 0;
  const site = {
    start: more => site.build.start({DATABASE_URL: site.relay.url, DATABASE_CONNECTIONS: '3', ...settings, ...more}),
    /** Takes the processes in turn, as a load balancer would. */
    backend: {send: request => createHttpBackend(site.servers[turn++ % 2].url).send(request)},
    /** A staff member's calls, all through one process. */
    through: (server, member) => clientFor(createHttpBackend(server.url), member),
    createShop: details => createShop({db: site.db, clock: () => new Date()}, details),
  };

  beforeAll(async () => {
    [site.build, site.databaseUrl] = await Promise.all([buildServer(), createScratchDatabase()]);
    site.relay = await startRelay(site.databaseUrl);
    site.db = openDatabase(site.databaseUrl, 1);
    site.servers = await Promise.all([site.start(), site.start()]);
  });
  beforeEach(async () => {
    site.shop = await openShop(site);
  });
  afterAll(async () => {
    await site.build.discard();
    await Promise.all([site.relay.close(), site.db.$client.end()]);
    await dropDatabase(site.databaseUrl);
  });
  return site;
}

/** Starts `count` calls together. Each gives its reply or its error. */
export const atOnce = (count, call) =>
  Promise.all(Array.from({length: count}, (_, index) => call(index).catch(error => error)));

/** How often each value occurs. */
export const tally = values => values.reduce((counts, value) => ({...counts, [value]: (counts[value] ?? 0) + 1}), {});
