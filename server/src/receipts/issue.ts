import {replayOf} from '@ayar/core/api/admit';
import type {Receipt} from '@ayar/core/api/records';
import {planReceipt, type ReceiptInput} from '@ayar/core/ledger/receipts';
import {attempt, found} from '@ayar/core/refusal';

import type {Caller} from '../auth/caller';
import type {Context} from '../context';
import {brokenConstraint} from '../db/database';
import {post, postLocked} from '../ledger/post';
import {findPriceSet} from '../prices/queries';
import {cancelUnusedKey, fingerprintOf, readKey} from '../shop/keys';
import {withShopLock} from '../shop/lock';
import {findReceipt, readReceipt, theReceipt} from './queries';

/**
 * Nearly every receipt is saved by one statement, on what was read along with the session. Anything else (a refusal,
 * a repeated key, a race with another write) is decided again from the start under the shop's lock.
 */
export async function issueReceipt(
  context: Context,
  caller: Caller,
  input: ReceiptInput,
  key: string,
): Promise<Receipt> {
  const request = {key, fingerprint: fingerprintOf('issueReceipt', input)};

  const booking = attempt(() => planReceipt(input, caller)).value;
  const posted =
    booking &&
    (await post(context, caller, booking, request).catch((error: unknown) => {
      if (!brokenConstraint(error)) throw error;
    }));
  if (posted?.receipt) return posted.receipt;

  return withShopLock(
    context,
    caller,
    async ({tx, shopId}, locked) => {
      const reader = {...context, db: tx};
      const use = await readKey(tx, shopId, key);
      if (use) return readReceipt(reader, shopId, replayOf(use, request.fingerprint));

      const plan = attempt(() => planReceipt(input, locked));
      if (plan.refusal?.code === 'price_changed' && input.priceSetId)
        found(await findPriceSet(tx, shopId, input.priceSetId));
      if (plan.refusal) throw plan.refusal;
      return found(await postLocked(reader, locked, plan.value, request));
    },
    input,
  );
}

/** Answers "was it saved?" for good. */
export async function settleKey(context: Context, shopId: string, key: string): Promise<Receipt | null> {
  await cancelUnusedKey(context.db, shopId, key);
  const use = await readKey(context.db, shopId, key);
  return (use?.recordId && (await findReceipt(context, theReceipt(shopId, use.recordId)))) || null;
}
