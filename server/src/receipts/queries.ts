import type {Receipt} from '@ayar/core/api/records';
import {verifyLink} from '@ayar/core/codes';
import {found} from '@ayar/core/refusal';
import {and, eq, getTableColumns, type SQL, sql} from 'drizzle-orm';

import type {Queries} from '../db/database';
import {withoutBookkeeping} from '../db/records';
import {receipts} from '../db/schema';

export interface Reader {
  db: Queries;
  publicUrl: string;
}

type Replacement = Pick<Receipt, 'id' | 'number'> | null;

export const receiptRow = {
  ...withoutBookkeeping(getTableColumns(receipts)),
  replacedBy: sql<Replacement>`case when receipts.status = 'corrected' then
    (select json_build_object('id', next.id, 'number', next.number) from receipts next where next.replaces_id = receipts.id) end`,
};

export type ReceiptRow = Omit<typeof receipts.$inferSelect, 'shopId'> & {replacedBy: Replacement};

export const receiptOf = ({issuedWith, replacedBy, ...row}: ReceiptRow, publicUrl: string): Receipt =>
  Object.assign(row, issuedWith, {
    verifyUrl: verifyLink(publicUrl, row.verifyToken),
    replacedById: replacedBy?.id ?? null,
    replacedByNumber: replacedBy?.number ?? null,
  });

export async function findReceipt(
  {db, publicUrl}: Reader,
  ...conditions: (SQL | undefined)[]
): Promise<Receipt | undefined> {
  const [row] = await db
    .select(receiptRow)
    .from(receipts)
    .where(and(...conditions));
  return row && receiptOf(row, publicUrl);
}

export const theReceipt = (shopId: string, id: string) => and(eq(receipts.shopId, shopId), eq(receipts.id, id));

export const readReceipt = async (reader: Reader, shopId: string, id: string): Promise<Receipt> =>
  found(await findReceipt(reader, theReceipt(shopId, id)));
