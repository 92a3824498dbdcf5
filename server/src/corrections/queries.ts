import type {Correction, Page} from '@ayar/core/api/records';
import {found} from '@ayar/core/refusal';
import {and, eq, getTableColumns, inArray, type SQL} from 'drizzle-orm';

import {mapPage, type PageRequest, readPage} from '../db/paging';
import {withoutBookkeeping} from '../db/records';
import {corrections, receipts} from '../db/schema';
import {type Reader, receiptOf, receiptRow} from '../receipts/queries';

const correctionRow = withoutBookkeeping(getTableColumns(corrections));

export const isPending = eq(corrections.status, 'pending');

export async function readCorrections(
  {db, publicUrl}: Reader,
  shopId: string,
  page: PageRequest,
  ...conditions: (SQL | undefined)[]
): Promise<Page<Correction>> {
  const selection = db.select({cursor: corrections.seq, item: correctionRow}).from(corrections);
  const rows = await readPage(selection, {
    ...page,
    by: corrections.seq,
    where: and(eq(corrections.shopId, shopId), ...conditions),
  });
  const originals = await db
    .select(receiptRow)
    .from(receipts)
    .where(
      and(
        eq(receipts.shopId, shopId),
        inArray(
          receipts.id,
          rows.items.map(row => row.receiptId),
        ),
      ),
    );
  const byId = new Map(originals.map(row => [row.id, receiptOf(row, publicUrl)]));

  return mapPage(rows, row => {
    const receipt = found(byId.get(row.receiptId));
    return {
      ...row,
      receipt,
      void: row.proposedLines.length === 0,
      replacementId: row.status === 'approved' ? receipt.replacedById : null,
    };
  });
}

export async function readCorrection(reader: Reader, shopId: string, id: string, visible?: SQL): Promise<Correction> {
  const {items} = await readCorrections(reader, shopId, {limit: 1, order: 'newest'}, eq(corrections.id, id), visible);
  return found(items[0]);
}
