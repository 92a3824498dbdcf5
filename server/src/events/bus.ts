import {type Topic, TOPICS} from '@ayar/core/api/events';
import {sql} from 'drizzle-orm';
import pg from 'pg';
import type {Logger} from 'pino';

import {connectionTo, type Database, type Queries} from '../db/database';

const CHANNEL = 'ayar_changes';
const BATCH_MS = 150;
const RETRY_MS = 1_000;

interface Hearer {
  changed(shopId: string, topics: Topic[]): void;
  /** The listener was away for a time, so anything may have changed. */
  missed(): void;
}

/** Tells every server process which topics of which shops have changed. Inside a transaction, it waits for the commit. */
export async function sendHints(db: Queries, hints: [shopId: string, topics: Iterable<Topic>][]): Promise<void> {
  const payloads = hints.map(([shopId, topics]) => [shopId, ...topics].join(' '));
  await db.execute(sql`select pg_notify(${CHANNEL}, payload) from unnest(${sql.param(payloads)}::text[]) payload`);
}

/**
 * Carries hints between the server processes, through LISTEN and NOTIFY. Hints go out after the commit and in
 * batches, because a NOTIFY inside each receipt's transaction would make all shops' commits queue.
 */
export async function openBus(db: Database, databaseUrl: string, logger: Logger, hearer: Hearer) {
  const waiting = new Map<string, Set<Topic>>();
  let batch: ReturnType<typeof setTimeout> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let listener: pg.Client | undefined;
  let closed = false;

  function announce(shopId: string, topics: Iterable<Topic>, delayMs = BATCH_MS): void {
    waiting.set(shopId, new Set([...(waiting.get(shopId) ?? []), ...topics]));
    if (!closed) batch ??= setTimeout(() => void flush(), delayMs);
  }

  async function flush(): Promise<void> {
    const hints = [...waiting];
    waiting.clear();
    clearTimeout(batch);
    batch = undefined;
    await sendHints(db, hints).catch(() => {
      for (const [shopId, topics] of hints) announce(shopId, topics, RETRY_MS);
    });
  }

  async function listen(): Promise<void> {
    const client = new pg.Client(connectionTo(databaseUrl));
    listener = client;
    function lost() {
      if (closed || listener !== client) return;
      listener = undefined;
      logger.warn('lost the connection that listens for changes');
      void client.end();
      retry = setTimeout(() => void listen(), RETRY_MS);
    }
    client.on('error', lost).on('end', lost);
    client.on('notification', ({payload = ''}) => {
      const [shopId = '', ...named] = payload.split(' ');
      hearer.changed(
        shopId,
        TOPICS.filter(topic => named.includes(topic)),
      );
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      hearer.missed();
    } catch {
      lost();
    }
  }

  await listen();
  return {
    announce,
    async close() {
      closed = true;
      clearTimeout(retry);
      await Promise.all([flush(), listener?.end()]);
    },
  };
}
