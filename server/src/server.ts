import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import {type AppOptions, createApp} from './app';
import type {Clock, Context} from './context';
import {openDatabase} from './db/database';
import {applyMigrations} from './db/migrate';
import {openBus} from './events/bus';
import {openSwitchboard} from './events/switchboard';
import {httpServerFor} from './http/listener';

export interface ServerOptions extends AppOptions {
  databaseUrl: string;
  connections?: number;
  databaseTimeoutMs?: number;
  publicUrl: string;
  host: string;
  port: number;
  clock?: Clock;
}

export interface RunningServer extends Context {
  port: number;
  /** Lets requests in flight finish, then closes everything. */
  stop(): Promise<void>;
}

const GRACE_MS = 15_000;

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const {databaseUrl, publicUrl, logger, clock = () => new Date()} = options;
  await applyMigrations(databaseUrl);
  const db = openDatabase(databaseUrl, options.connections, options.databaseTimeoutMs);

  const context = {db, clock, publicUrl};
  const switchboard = openSwitchboard(context);
  const bus = await openBus(db, databaseUrl, logger, switchboard);
  const http = httpServerFor(createApp(context, options, bus.announce)).on('upgrade', switchboard.answer);
  await once(http.listen(options.port, options.host), 'listening').catch((cause: unknown) => {
    throw new Error('The server cannot listen at HOST and PORT', {cause});
  });

  async function stop() {
    const closed = once(http.close(), 'close');
    switchboard.close();
    http.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
    const sweep = setInterval(() => http.closeIdleConnections(), 50);
    const deadline = setTimeout(() => http.closeAllConnections(), GRACE_MS);
    await closed;
    clearInterval(sweep);
    clearTimeout(deadline);
    await bus.close();
    await db.$client.end();
  }
  return {...context, port: (http.address() as AddressInfo).port, stop};
}
