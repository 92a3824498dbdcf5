import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import {type AppOptions, createApp} from './app';
import type {Clock, Context} from './context';
import {openDatabase} from './db/database';
import {applyMigrations} from './db/migrate';
import {openBus} from './events/bus';
import {openSwitchboard} from './events/switchboard';
import {drainerOf, httpServerFor} from './http/listener';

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

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const {databaseUrl, publicUrl, logger, clock = () => new Date()} = options;
  await applyMigrations(databaseUrl);
  const db = openDatabase(databaseUrl, options.connections, options.databaseTimeoutMs);

  const context = {db, clock, publicUrl};
  const switchboard = openSwitchboard(context);
  const bus = await openBus(db, databaseUrl, logger, switchboard);
  const http = httpServerFor(createApp(context, options, bus.announce)).on('upgrade', switchboard.answer);
  const drain = drainerOf(http);
  await once(http.listen(options.port, options.host), 'listening').catch((cause: unknown) => {
    throw new Error('The server cannot listen at HOST and PORT', {cause});
  });

  async function stop() {
    switchboard.close();
    await drain();
    await bus.close();
    await db.$client.end();
  }
  return {...context, port: (http.address() as AddressInfo).port, stop};
}
