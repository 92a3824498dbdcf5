import {randomUUID} from 'node:crypto';

import {parseInput} from '@ayar/core/api/admit';
import * as field from '@ayar/core/api/fields';
import type {Account, Staff} from '@ayar/core/api/records';
import {LIMITS} from '@ayar/core/limits';
import {DEFAULT_TIME_ZONE, isTimeZone} from '@ayar/core/text/calendar';
import {and, eq, gt, sql} from 'drizzle-orm';

import {hashPassword} from '../auth/passwords';
import type {Context} from '../context';
import {type Queries, theRow, transaction} from '../db/database';
import {shopRecord, staffRecord} from '../db/records';
import {clients, sessions, shops, staff} from '../db/schema';
import {sendHints} from '../events/bus';
import {lockShop, type Writing} from '../shop/lock';
import {addMember, changeMember} from '../staff/members';

export type Office = Pick<Context, 'db' | 'clock'>;

export interface NewShop {
  name: string;
  ownerName: string;
  ownerEmail: string;
  password: string;
  timeZone?: string;
}

async function asProvider(tx: Queries, shopId: string, now: Date): Promise<Writing> {
  await sendHints(tx, [[shopId, ['shop']]]);
  return {tx, shopId, seq: await lockShop(tx, shopId), now: now.toISOString(), by: null};
}

export async function createShop(
  {db, clock}: Office,
  {timeZone = DEFAULT_TIME_ZONE, ...given}: NewShop,
): Promise<Account> {
  if (!isTimeZone(timeZone))
    throw new Error(`--time-zone: "${timeZone}" is not a time zone. Use a name like ${DEFAULT_TIME_ZONE}.`);
  const name = parseInput(field.text(LIMITS.nameLength), given.name, '--name');
  const owner = {
    name: parseInput(field.text(LIMITS.nameLength), given.ownerName, '--owner-name'),
    email: parseInput(field.email, given.ownerEmail, '--owner-email'),
    passwordHash: await hashPassword(parseInput(field.password, given.password, 'password')),
  };
  return transaction(db, async tx => {
    const shop = theRow(
      await tx.insert(shops).values({name, timeZone, createdAt: clock().toISOString()}).returning(shopRecord),
    );
    return {shop, staff: await addMember(await asProvider(tx, shop.id, clock()), {...owner, role: 'owner'})};
  });
}

export const listShops = ({db}: Office) =>
  db
    .select({
      id: shops.id,
      name: shops.name,
      owners: sql<string>`(select string_agg(email, ' ' order by seq) from ${staff} where shop_id = shops.id and role = 'owner' and active)`,
      clients: db.$count(clients, and(eq(clients.shopId, shops.id), gt(clients.code, 0))),
      receipts: sql<number>`${shops.nextReceiptNo} - 1`,
      suspended: shops.suspended,
    })
    .from(shops)
    .orderBy(shops.createdAt);

export async function resetOwnerPassword({db, clock}: Office, ownerEmail: string, password: string): Promise<Staff> {
  const email = parseInput(field.email, ownerEmail, '--owner-email');
  const passwordHash = await hashPassword(parseInput(field.password, password, 'password'));
  const [owner] = await db
    .select(staffRecord)
    .from(staff)
    .where(and(eq(staff.email, email), eq(staff.role, 'owner'), staff.active));
  if (!owner) throw new Error(`No active owner has the email ${email}.`);
  return transaction(db, async tx =>
    changeMember(await asProvider(tx, owner.shopId, clock()), owner.uid, {passwordHash}),
  );
}

/** Nobody can sign in to a suspended shop, but its receipts still verify. Returns the shop's name. */
export const setSuspended = ({db, clock}: Office, shopId: string, suspended: boolean): Promise<string> =>
  transaction(db, async tx => {
    const id = parseInput(field.id, shopId, '--shop');
    const [shop] = await tx.update(shops).set({suspended}).where(eq(shops.id, id)).returning({name: shops.name});
    if (!shop) throw new Error(`No shop has the id ${id}.`);
    await asProvider(tx, id, clock());
    if (suspended) await tx.update(sessions).set({revoked: true}).where(eq(sessions.shopId, id));
    return shop.name;
  });

/** Phones may hold balances newer than a restored backup. A new edition makes each load its directory again. */
export async function startNewEdition({db}: Office): Promise<void> {
  await db.update(shops).set({edition: randomUUID()});
  await db.update(sessions).set({revoked: true});
}
