import type {Client, Receipt, Shop, Statement, StatementEntry} from '@ayar/core/api/records';
import {ASSETS} from '@ayar/core/ledger/assets';
import {type Decimal, isNegative, isZero} from '@ayar/core/ledger/decimal';
import type {Day} from '@ayar/core/text/calendar';
import {dotted, figuresIn} from '@ayar/core/text/figures';
import type {Language} from '@ayar/core/text/language';

import {useWords} from '../words';

/** The other end of a transfer, as seen from `clientId`. */
export function counterpartOf(
  {clientId: senderId, client, toClient}: Receipt,
  clientId: string,
  language: Language,
): string | undefined {
  if (!toClient) return undefined;
  const [key, other] = senderId === clientId ? (['sentTo', toClient] as const) : (['receivedFrom', client] as const);
  return useWords.in(language)(key, {client: dotted(figuresIn(language).name(other.name), other.code)});
}

/** Between a reversal and its replacement the sum can pass below zero. The client never held that, so it is left out. */
export const runningBalance = ({balance}: StatementEntry['movements'][number]): Decimal | undefined =>
  isNegative(balance) ? undefined : balance;

/** A statement with all of its pages, for a file. */
export interface WholeStatement extends Statement {
  shop: Shop;
  client: Client;
  from: Day | undefined;
  to: Day;
}

/** A statement as one account per asset: what it opened with, each movement, and what it closed with. */
export function accountsOf({opening, closing, items}: Statement) {
  return ASSETS.map(asset => ({
    asset,
    opening: opening[asset],
    closing: closing[asset],
    rows: items.flatMap(entry =>
      entry.movements.filter(movement => movement.asset === asset).map(movement => ({entry, movement})),
    ),
  })).filter(account => account.rows.length > 0 || !isZero(account.opening));
}
