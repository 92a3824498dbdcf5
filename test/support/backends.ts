import {randomUUID} from 'node:crypto';

import {pino} from 'pino';

import {createShop} from '../../server/src/provider/shops';
import {startServer} from '../../server/src/server';
import {createHttpBackend} from '../../src/api/httpBackend';
import {createMemoryBackend} from '../memory/backend';
import {openShop} from './shop';

const MORNING = '2027-01-08T06:00:00.000Z';

export async function startTestServer(options = {}) {
  const server = await startServer({
    databaseUrl: process.env.TEST_DATABASE_URL,
    publicUrl: 'https://ayar.example',
    host: '127.0.0.1',
    port: 0,
    trustProxy: 1,
    logger: pino({level: 'error'}),
    spotFeed: async metal => (metal === 'gold' ? 4299 : 65.5),
    ...options,
  });
  const url = `http://127.0.0.1:${server.port}`;
  // Suites share a database, and together sign in more often than one address may.
  const from = {'X-Forwarded-For': `suite-${randomUUID()}`};
  const backend = {send: request => createHttpBackend(url).send({...request, headers: {...from, ...request.headers}})};
  return {...server, url, backend, createShop: details => createShop(server, details)};
}

const STARTERS = {
  'the real server': clock => startTestServer({clock}),
  'the in-memory backend': clock => {
    const backend = createMemoryBackend(clock);
    return {backend, createShop: backend.createShop, stop: () => undefined};
  },
};

/** Runs a backend for the tests around it, and gives each test a new shop on the morning of 8 January 2027. */
export function withWorld(kind = 'the real server') {
  const world = {
    now: MORNING,
    openShop: () => openShop(world),
    /** Moves the server's clock, and signs the owner in again. */
    async travel(to) {
      world.now = to;
      world.shop.owner = await world.shop.signIn(world.shop.owner.staff.email);
    },
  };
  beforeAll(async () => Object.assign(world, await STARTERS[kind](() => new Date(world.now))));
  afterAll(() => world.stop());
  beforeEach(async () => {
    world.now = MORNING;
    world.shop = await world.openShop();
  });
  return world;
}

/** One suite of the contract, run against both backends. */
export const contract = suite => describe.each(Object.keys(STARTERS))('%s', kind => suite(withWorld(kind)));

export const refusal = (code, status = 422, message = /./) =>
  expect.objectContaining({code, status, message: expect.stringMatching(message)});
