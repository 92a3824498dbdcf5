import {randomBytes, randomUUID} from 'node:crypto';

import type {Entry, Receipt} from '@ayar/core/api/records';
import {TOKEN_LENGTH, tokenFrom, verifyLink} from '@ayar/core/codes';
import {ASSETS} from '@ayar/core/ledger/assets';
import {type Effect, effectsOf, reversalOf} from '@ayar/core/ledger/effects';
import type {Booking, ReceiptDraft} from '@ayar/core/ledger/receipts';
import {stockMovedBy, totalOf} from '@ayar/core/ledger/totals';

import type {Caller} from '../auth/caller';
import type {IssuedWith} from '../db/schema';
import {amountsLiteral} from '../db/schema/columns';
import type {Reader} from '../receipts/queries';
import {postStatement} from './postStatement';

const holding = ({clientId, asset}: Effect) => ({client: clientId, asset, slot: ASSETS.indexOf(asset) + 1});

/** `later` is what the rest of this write adds to the holding, so that each posting gets its own running balance. */
function postingsOf({reverses, issues, effects}: Booking) {
  const issued = !reverses ? effects : issues ? effectsOf(issues) : [];
  const posting = (kind: Entry['kind'], effect: Effect, later = '0') => ({
    kind,
    back: kind === 'reversal' ? 1 : 0,
    credit: effect.in,
    debit: effect.out,
    later,
    ...holding(effect),
  });
  const reissued = ({clientId, asset}: Effect) =>
    issued.find(effect => effect.clientId === clientId && effect.asset === asset)?.net;
  return [
    ...(reverses ? reversalOf(reverses) : []).map(effect => posting('reversal', effect, reissued(effect))),
    ...issued.map(effect => posting('receipt', effect)),
  ];
}

export function issuedWithOf({
  shop,
  client,
  toClient,
  createdByName,
  mithqalGrams,
  prices,
  replacesNumber,
}: ReceiptDraft): IssuedWith {
  return {shop, client, toClient, createdByName, mithqalGrams, prices, replacesNumber};
}

/**
 * Writes a booking whole or not at all: number, receipt, journal, postings, balances, totals and idempotency key.
 * Gives nothing back if the shop's terms are no longer the ones that `caller` read.
 */
export async function post(
  {db, publicUrl}: Reader,
  caller: Caller,
  booking: Booking,
  request?: {key: string; fingerprint: string},
): Promise<{receipt: Receipt | undefined} | undefined> {
  const {type, reverses, issues, effects} = booking;
  const {clientId, toClientId} = issues ?? reverses ?? {};
  const [id, verifyToken] = [randomUUID(), tokenFrom(randomBytes(TOKEN_LENGTH))];
  const total = (figure: Parameters<typeof totalOf>[1], some = effects) => amountsLiteral(totalOf(some, figure));
  const [own, other] = [clientId, toClientId].map(party => effects.filter(effect => effect.clientId === party));

  const [written] = await postStatement(db).execute({
    shopId: caller.shop.id,
    termsVersion: caller.books.termsVersion,
    staffId: caller.staff.uid,
    staffName: caller.staff.name,
    at: caller.now,
    day: caller.today,
    key: request?.key,
    fingerprint: request?.fingerprint,
    type,
    clientId,
    clientNet: total('net', own),
    clientDip: total('dip', own),
    toClientId,
    toClientNet: total('net', other),
    toClientDip: total('dip', other),
    in: total('in'),
    out: total('out'),
    owed: total('net'),
    stock: amountsLiteral(stockMovedBy(booking)),
    postings: JSON.stringify(postingsOf(booking)),
    changes: JSON.stringify(effects.map((effect, place) => ({place, net: effect.net, ...holding(effect)}))),
    reversedId: reverses?.id,
    issued: issues ? 1 : 0,
    receiptId: issues && id,
    verifyToken,
    priceSetId: issues?.priceSetId,
    replacesId: issues?.replacesId,
    note: issues?.note,
    lines: issues && JSON.stringify(issues.lines),
    issuedWith: issues && JSON.stringify(issuedWithOf(issues)),
  });

  const verifyUrl = verifyLink(publicUrl, verifyToken);
  const identity = {id, verifyToken, verifyUrl, status: 'active', replacedById: null, replacedByNumber: null} as const;
  return written && {receipt: issues && Object.assign(identity, issues, written)};
}

/** The same for a caller that was read under the shop's lock, whose terms therefore hold. */
export async function postLocked(...write: Parameters<typeof post>): Promise<Receipt | undefined> {
  const written = await post(...write);
  if (!written) throw new Error('The shop changed under its own lock');
  return written.receipt;
}
