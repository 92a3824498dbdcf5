import type {Staff} from '@ayar/core/api/records';
import {Refusal} from '@ayar/core/refusal';
import {eq, sql} from 'drizzle-orm';

import {type Caller, type Parties, readCaller} from '../auth/caller';
import type {Context} from '../context';
import {type Queries, theRow, transaction} from '../db/database';
import {shops} from '../db/schema';

/** A transaction that holds a shop's lock. */
export interface Writing {
  tx: Queries;
  shopId: string;
  /** This write's place in the shop's order. The value below it is this write's too. */
  seq: number;
  now: string;
  /** Null for the provider. */
  by: Staff | null;
}

export async function lockShop(tx: Queries, shopId: string): Promise<number> {
  const locked = await tx
    .update(shops)
    .set({revision: sql`${shops.revision} + 2`, termsVersion: sql`${shops.termsVersion} + 1`})
    .where(eq(shops.id, shopId))
    .returning({seq: shops.revision});
  return theRow(locked).seq;
}

/** Runs `write` while nobody else can change the shop, with the caller read afresh. */
export const withShopLock = <Result>(
  {db, clock}: Context,
  asked: Caller,
  write: (writing: Writing, caller: Caller) => Promise<Result>,
  parties?: Parties,
): Promise<Result> =>
  transaction(db, async tx => {
    const seq = await lockShop(tx, asked.shop.id);
    const caller = await readCaller(tx, clock, asked.tokenHash, parties);
    if (caller.staff.role !== asked.staff.role) throw new Refusal('forbidden');
    return write({tx, shopId: caller.shop.id, seq, now: caller.now, by: caller.staff}, caller);
  });
