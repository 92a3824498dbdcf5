import {destination, pino} from 'pino';

import {fail} from './fail';
import {jsonFeed} from './prices/spot';
import {startServer} from './server';
import {serverSettings} from './settings';

async function main(): Promise<void> {
  const settings = serverSettings(process.env);
  const {SPOT_GOLD_URL: gold, SPOT_SILVER_URL: silver, SPOT_PRICE_PATH: pricePath, HOST: host} = settings;
  const logger = pino({level: settings.LOG_LEVEL}, destination({sync: false, minLength: 4096, periodicFlush: 100}));

  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    connections: settings.DATABASE_CONNECTIONS,
    databaseTimeoutMs: settings.DATABASE_TIMEOUT_MS,
    publicUrl: settings.PUBLIC_URL,
    host,
    port: settings.PORT,
    trustProxy: settings.TRUST_PROXY,
    spotFeed: gold && silver && pricePath ? jsonFeed({gold, silver}, pricePath) : undefined,
    logger,
  });

  // The handlers stay on, because npm passes along a signal that the whole process group has already had.
  const signalled = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info({host, port: server.port}, 'listening');
  await signalled;
  await server.stop();
  logger.info('stopped');
}

main().catch(fail);
