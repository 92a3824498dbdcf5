import type {Correction, Dispute, Disputes, Receipt, Staff} from '../api/records';
import {Refusal} from '../refusal';
import {approversBesides, can} from '../roles';
import {type Decimal, exact, isNegative, sum} from './decimal';
import {type Change, checkAffordable, correctionEffects} from './effects';
import {type Line, type LineInput, resolveLine, sameLine} from './lines';
import {type Booking, type Counter, issuerOf} from './receipts';

export const DECISIONS = ['approve', 'reject', 'withdraw'] as const;
export type Decision = (typeof DECISIONS)[number];

/** The lines of `lines` that have no twin in `others`. Each twin is used once. */
export function linesNotIn(lines: Line[], others: Line[]): Line[] {
  const unmatched = [...others];
  return lines.filter(line => {
    const twin = unmatched.findIndex(other => sameLine(line, other));
    if (twin >= 0) unmatched.splice(twin, 1);
    return twin < 0;
  });
}

function checkActive(receipt: Receipt): void {
  if (receipt.status !== 'active') throw new Refusal('receipt_not_active');
}

/** Works a proposal out at the receipt's own prices and mithqal. No inputs means a void, which has no lines. */
export function proposeLines(original: Receipt, inputs: LineInput[], usdToIqd: Decimal | null): Line[] {
  checkActive(original);
  const lines = inputs.map(input =>
    resolveLine(input, original.prices, {mithqalGrams: original.mithqalGrams, usdToIqd}),
  );
  if (lines.length === original.lines.length && linesNotIn(lines, original.lines).length === 0) {
    throw new Refusal('nothing_changed');
  }
  return lines;
}

/** Refuses a decision that is not this person's to make, or no longer open. */
export function checkDecision(
  request: Correction,
  {decision, note}: {decision: Decision; note?: string | null},
  staff: Staff,
): void {
  const own = request.requestedBy === staff.uid;
  if (decision === 'approve' && own) throw new Refusal('self_approval');
  if (decision === 'withdraw' && !own) throw new Refusal('not_your_request');
  if (decision !== 'withdraw' && !can(staff.role, 'decideCorrections')) throw new Refusal('forbidden');
  if (decision === 'reject' && own) throw new Refusal('self_approval');
  if (request.status !== 'pending') throw new Refusal('already_decided');
  if (decision === 'reject' && !note) throw new Refusal('reason_missing');
}

export function planApproval({receipt: original, proposedLines: lines}: Correction, counter: Counter): Booking {
  checkActive(original);
  const effects = correctionEffects(original, lines);
  checkAffordable(effects, counter.clients);
  const {type, clientId, client, toClientId, toClient, note, mithqalGrams, priceSetId, prices} = original;
  if (lines.length === 0) return {type, reverses: original, effects};
  const kept = {type, clientId, client, toClientId, toClient, note, mithqalGrams, priceSetId, prices};
  const issues = {...kept, lines, replacesId: original.id, replacesNumber: original.number, ...issuerOf(counter)};
  return {type, reverses: original, issues, effects};
}

const disputeOf = ({receipt, proposedLines}: Correction): Dispute => ({
  receiptId: receipt.id,
  receiptNumber: receipt.number,
  shifts: correctionEffects(receipt, proposedLines).map(({clientId, asset, net}) => ({clientId, asset, amount: net})),
});

export const disputesFor = (staff: Staff, pending: Correction[], team: readonly Staff[]): Disputes => ({
  items: pending.map(disputeOf),
  toDecide: can(staff.role, 'decideCorrections')
    ? pending.filter(request => request.requestedBy !== staff.uid).length
    : 0,
  otherApprovers: approversBesides(staff.uid, team).length,
});

/** The pending requests that could no longer all be approved once `changes` are made. */
export function disputesSpentBy(changes: Change[], disputes: Dispute[]): Dispute[] {
  const spent = changes.flatMap(({clientId, asset, before, after}) => {
    const claims = disputes.flatMap(dispute =>
      dispute.shifts
        .filter(shift => shift.clientId === clientId && shift.asset === asset && isNegative(shift.amount))
        .map(shift => ({dispute, amount: shift.amount})),
    );
    const covered = exact(after).gte(before) || exact(after).gte(sum(claims.map(claim => claim.amount)).abs());
    return covered ? [] : claims.map(claim => claim.dispute);
  });
  return [...new Set(spent)];
}
