import {deedOf} from '@ayar/core/api/activity';
import type {Client} from '@ayar/core/api/records';
import type {Parsed} from '@ayar/core/api/routes';
import {Refusal} from '@ayar/core/refusal';
import {eq, sql} from 'drizzle-orm';

import {logActivity} from '../activity/log';
import {theRow} from '../db/database';
import {clientRecord} from '../db/records';
import {clients, deletedClients, shops} from '../db/schema';
import type {Writing} from '../shop/lock';
import {readClient, theClient} from './queries';

export async function addClient(writing: Writing, details: Parsed<'addClient'>['body']): Promise<Client> {
  const {tx, shopId, seq, now} = writing;
  const {next} = theRow(
    await tx
      .update(shops)
      .set({nextClientCode: sql`${shops.nextClientCode} + 1`})
      .where(eq(shops.id, shopId))
      .returning({next: shops.nextClientCode}),
  );
  const client = theRow(
    await tx
      .insert(clients)
      .values({...details, shopId, code: next - 1, createdAt: now, revision: seq})
      .returning(clientRecord),
  );
  await logActivity(writing, deedOf('client.created', client, {after: client}));
  return client;
}

export async function changeClient(
  writing: Writing,
  id: string,
  changes: Parsed<'updateClient'>['body'],
): Promise<Client> {
  const {tx, shopId, seq} = writing;
  const before = await readClient(tx, shopId, id);
  const after = theRow(
    await tx
      .update(clients)
      .set({...changes, revision: seq})
      .where(theClient(shopId, id))
      .returning(clientRecord),
  );
  await logActivity(writing, deedOf('client.changed', after, {before, after}));
  return after;
}

export async function deleteClient(writing: Writing, id: string): Promise<void> {
  const {tx, shopId, seq} = writing;
  const before = await readClient(tx, shopId, id);
  if (before.lastReceiptAt) throw new Refusal('client_has_receipts');
  await tx.delete(clients).where(theClient(shopId, id));
  await tx.insert(deletedClients).values({shopId, id, revision: seq});
  await logActivity(writing, deedOf('client.deleted', before, {before}));
}
