import getPort from 'get-port';
import {pino} from 'pino';

import {createHttpBackend} from '@/api/httpBackend';

import {createShop} from '../server/src/provider/shops';
import {startServer} from '../server/src/server';
import {ensureDatabase, runSql} from './database';
import {DEMO_STAFF} from './demo/logins';
import {seedDemoShop} from './demo/seed';
import {serveApp} from './serveApp.mjs';
import {standInFeed} from './spotFeed';
import {LOOPBACK} from './webConfig.mjs';

async function findDatabase(): Promise<string> {
  try {
    const databaseUrl = process.env.DATABASE_URL || (await ensureDatabase('ayar_dev'));
    await runSql(databaseUrl, 'select');
    return databaseUrl;
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    console.error(
      `PostgreSQL is not available (${message || code}): start it, or set DATABASE_URL=postgres://user:password@host/database, or run "npm run dev:fake", which needs none.`,
    );
    process.exit(1);
  }
}

let pretendedTime: Date | undefined;
const port = Number(process.env.PORT) || (await getPort({host: LOOPBACK, port: 3000}));
const apiUrl = `http://${LOOPBACK}:${port}`;
const databaseUrl = await findDatabase();
const server = await startServer({
  databaseUrl,
  publicUrl: process.env.PUBLIC_URL || apiUrl,
  host: LOOPBACK,
  port,
  spotFeed: standInFeed,
  clock: () => pretendedTime ?? new Date(),
  logger: pino({level: 'warn'}),
});

const [seeded] = await runSql(databaseUrl, 'select from staff where email = $1', [DEMO_STAFF.owner.email]);
if (!seeded) {
  console.log('Making the demo shop…');
  await seedDemoShop({
    backend: createHttpBackend(apiUrl),
    createShop: shop => createShop(server, shop),
    setClock: time => (pretendedTime = time),
  });
}
await serveApp('', port);
console.log(`\nThe API is at ${apiUrl}`);
if (!process.env.DATABASE_URL) console.log(`For the provider's commands: export DATABASE_URL='${databaseUrl}'`);
