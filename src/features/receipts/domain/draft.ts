import {parseInput} from '@ayar/core/api/admit';
import {newReceipt} from '@ayar/core/api/requests';
import type {ReceiptType} from '@ayar/core/ledger/lines';
import {type Counter, planReceipt, type ReceiptInput, termsOf} from '@ayar/core/ledger/receipts';
import {attempt} from '@ayar/core/refusal';

import {type DraftLine, inputOfLine, type LineContext, readLines} from './draftLine';

export interface Draft {
  /** The idempotency key under which this draft can be saved once. */
  key: string;
  type: ReceiptType;
  clientId?: string;
  toClientId?: string;
  lines: DraftLine[];
  note: string;
}

export const hasTyping = ({lines, note}: Draft): boolean => note !== '' || lines.some(line => line.text !== '');

/** A number typed as a convert's target means nothing as another type's quantity, so it does not carry over. */
export const withType = (draft: Draft, type: ReceiptType): Partial<Draft> =>
  type === draft.type
    ? {}
    : {
        type,
        toClientId: undefined,
        lines: draft.lines.map(line => (line.typedOn === 'to' ? {...line, text: '', typedOn: 'from'} : line)),
      };

export const lineContextOf = (type: ReceiptType, counter: Counter): LineContext => ({
  ...termsOf(counter),
  type,
  prices: counter.latestPrices?.date === counter.today ? counter.latestPrices : null,
});

/** The request that a complete draft makes, and what the server's own rules make of it. */
export function planDraft({type, clientId, toClientId, note, lines: typed}: Draft, counter: Counter) {
  const context = lineContextOf(type, counter);
  const lines = readLines(typed, context);
  if (!clientId || !lines || counter.clients.length < (type === 'transfer' ? 2 : 1)) return undefined;
  const priceSetId = type === 'convert' ? context.prices?.id : undefined;
  const input: ReceiptInput = {
    type,
    clientId,
    toClientId,
    priceSetId,
    mithqalGrams: context.mithqalGrams,
    note,
    lines: lines.map(inputOfLine),
  };
  return {input, lines, ...attempt(() => planReceipt(parseInput(newReceipt, input), counter))};
}
