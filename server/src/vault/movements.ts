import type {VaultMovement} from '@ayar/core/api/records';
import type {Parsed} from '@ayar/core/api/routes';
import {measureLine} from '@ayar/core/ledger/lines';
import {termsOf} from '@ayar/core/ledger/receipts';
import {ownStockMovedBy} from '@ayar/core/ledger/totals';
import {and, eq, getTableColumns, type SQL, sql} from 'drizzle-orm';

import type {Caller} from '../auth/caller';
import {type Queries, theRow} from '../db/database';
import {mapPage, type PageRequest, readPage} from '../db/paging';
import {withoutBookkeeping} from '../db/records';
import {shops, vaultMovements} from '../db/schema';
import {amountsLiteral} from '../db/schema/columns';
import type {Writing} from '../shop/lock';

const movementRow = withoutBookkeeping(getTableColumns(vaultMovements));

const movementOf = ({line, ...row}: Omit<typeof vaultMovements.$inferSelect, 'shopId' | 'seq'>): VaultMovement => ({
  ...row,
  ...line,
});

export async function readMovements(db: Queries, shopId: string, page: PageRequest, condition?: SQL) {
  const selection = db.select({cursor: vaultMovements.seq, item: movementRow}).from(vaultMovements);
  return mapPage(
    await readPage(selection, {
      ...page,
      by: vaultMovements.seq,
      where: and(eq(vaultMovements.shopId, shopId), condition),
    }),
    movementOf,
  );
}

export async function addMovement(
  {tx, shopId, seq, now}: Writing,
  caller: Caller,
  body: Parsed<'addMovement'>['body'],
): Promise<VaultMovement> {
  const stamp = {shopId, seq, createdAt: now, createdBy: caller.staff.uid, createdByName: caller.staff.name};
  const added = await tx
    .insert(vaultMovements)
    .values({...stamp, direction: body.direction, note: body.note, line: measureLine(body, termsOf(caller))})
    .returning(movementRow);
  const movement = movementOf(theRow(added));
  await tx
    .update(shops)
    .set({stock: sql`add_amounts(${shops.stock}, ${amountsLiteral(ownStockMovedBy(movement))})`})
    .where(eq(shops.id, shopId));
  return movement;
}
