import {hash} from 'node:crypto';

import {canonicalRequest, type KeyUse, replayOf} from '@ayar/core/api/admit';
import type {RouteName} from '@ayar/core/api/routes';
import {and, eq, sql} from 'drizzle-orm';

import type {Queries} from '../db/database';
import {requestKeys, shops} from '../db/schema';
import type {Writing} from './lock';

export const fingerprintOf = (name: RouteName, body: unknown): string =>
  hash('sha256', canonicalRequest(name, body), 'base64url');

export async function readKey(db: Queries, shopId: string, key: string): Promise<KeyUse | undefined> {
  const [use] = await db
    .select()
    .from(requestKeys)
    .where(and(eq(requestKeys.shopId, shopId), eq(requestKeys.key, key)));
  return use;
}

/** It queues on the shop's row like any write, so it cannot come between a request's look at its key and its use of it. */
export async function cancelUnusedKey(db: Queries, shopId: string, key: string): Promise<void> {
  await db.execute(sql`
    insert into ${requestKeys} (shop_id, key) select id, ${key} from ${shops} where id = ${shopId} for no key update
    on conflict do nothing`);
}

/** Creates a record, unless its key has already made one, which is then read back. */
export async function oncePerKey<Made extends {id: string}>(
  {tx, shopId}: Writing,
  {key, fingerprint}: {key: string | undefined; fingerprint: string},
  {create, read}: {create: () => Promise<Made>; read: (id: string) => Promise<Made>},
): Promise<Made> {
  if (!key) return create();
  const use = await readKey(tx, shopId, key);
  if (use) return read(replayOf(use, fingerprint));
  const made = await create();
  await tx.insert(requestKeys).values({shopId, key, fingerprint, recordId: made.id});
  return made;
}
