import {changesPage, revisionSince} from '@ayar/core/api/directory';
import type {Client, ClientChanges} from '@ayar/core/api/records';
import {found} from '@ayar/core/refusal';
import {and, eq, gt, lte} from 'drizzle-orm';

import type {Caller} from '../auth/caller';
import type {Queries} from '../db/database';
import {type PageRequest, readPage} from '../db/paging';
import {clientRecord} from '../db/records';
import {clients, deletedClients} from '../db/schema';

export const theClient = (shopId: string, id: string) => and(eq(clients.shopId, shopId), eq(clients.id, id));

export async function readClient(db: Queries, shopId: string, id: string): Promise<Client> {
  const [client] = await db.select(clientRecord).from(clients).where(theClient(shopId, id));
  return found(client);
}

export const readClients = (db: Queries, shopId: string, page: PageRequest) =>
  readPage(db.select({cursor: clients.code, item: clientRecord}).from(clients), {
    ...page,
    by: clients.code,
    where: eq(clients.shopId, shopId),
  });

/** A shop's writes commit in the order of their revisions, so reading on from a cursor misses nothing. */
export async function readChanges(
  db: Queries,
  {shop, books}: Caller,
  {since: cursor, limit}: {since?: string; limit: number},
): Promise<ClientChanges> {
  const since = revisionSince(cursor, books);
  const changed = await db
    .select({client: clientRecord, revision: clients.revision})
    .from(clients)
    .where(and(eq(clients.shopId, shop.id), gt(clients.revision, since)))
    .orderBy(clients.revision)
    .limit(limit + 1);
  const {page, reached} = changesPage(changed, {since, limit, now: books});
  const deleted = await db
    .select({id: deletedClients.id})
    .from(deletedClients)
    .where(
      and(
        eq(deletedClients.shopId, shop.id),
        gt(deletedClients.revision, since),
        lte(deletedClients.revision, reached),
      ),
    );
  return {...page, deletedIds: deleted.map(({id}) => id)};
}
