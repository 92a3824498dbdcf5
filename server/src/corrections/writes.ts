import type {Correction} from '@ayar/core/api/records';
import type {Parsed} from '@ayar/core/api/routes';
import {checkDecision, planApproval, proposeLines} from '@ayar/core/ledger/corrections';
import {termsOf} from '@ayar/core/ledger/receipts';
import {Refusal} from '@ayar/core/refusal';
import {and, eq} from 'drizzle-orm';

import type {Caller} from '../auth/caller';
import type {Context} from '../context';
import {corrections, receipts} from '../db/schema';
import {leaveNotices} from '../events/notices';
import {postLocked} from '../ledger/post';
import {readReceipt, theReceipt} from '../receipts/queries';
import {withShopLock} from '../shop/lock';
import {readCorrection} from './queries';

export const requestCorrection = (
  context: Context,
  asked: Caller,
  body: Parsed<'requestCorrection'>['body'],
): Promise<Correction> =>
  withShopLock(context, asked, async (writing, caller) => {
    const {tx, shopId, seq, now} = writing;
    const reader = {...context, db: tx};
    const proposedLines = proposeLines(
      await readReceipt(reader, shopId, body.receiptId),
      body.proposedLines,
      termsOf(caller).usdToIqd,
    );
    const [added] = await tx
      .insert(corrections)
      .values({
        ...body,
        proposedLines,
        shopId,
        seq,
        requestedBy: caller.staff.uid,
        requestedByName: caller.staff.name,
        createdAt: now,
      })
      .onConflictDoNothing()
      .returning({id: corrections.id});
    if (!added) throw new Refusal('already_pending');

    const request = await readCorrection(reader, shopId, added.id);
    await leaveNotices(writing, request);
    return request;
  });

/** The reversal, the replacement, the original's status and the decision commit together. */
export async function decideCorrection(
  context: Context,
  asked: Caller,
  id: string,
  body: Parsed<'decideCorrection'>['body'],
): Promise<Correction> {
  const {receipt: parties} = await readCorrection(context, asked.shop.id, id);
  return withShopLock(
    context,
    asked,
    async (writing, caller) => {
      const {tx, shopId, now} = writing;
      const reader = {...context, db: tx};
      const request = await readCorrection(reader, shopId, id);
      checkDecision(request, body, caller.staff);

      const approved = body.decision === 'approve';
      if (approved) {
        await postLocked(reader, caller, planApproval(request, caller));
        await tx
          .update(receipts)
          .set({status: request.void ? 'void' : 'corrected'})
          .where(theReceipt(shopId, request.receiptId));
      }
      await tx
        .update(corrections)
        .set({
          status: approved ? 'approved' : 'rejected',
          decidedBy: caller.staff.uid,
          decidedByName: caller.staff.name,
          decidedAt: now,
          decisionNote: body.note,
        })
        .where(and(eq(corrections.shopId, shopId), eq(corrections.id, id)));

      const decided = await readCorrection(reader, shopId, id);
      await leaveNotices(writing, decided);
      return decided;
    },
    parties,
  );
}
