import type {PriceSet} from '@ayar/core/api/records';
import {type Asset, type Balances, decimalsOf, exactQuantity, isMetal, type Unit} from '@ayar/core/ledger/assets';
import {smallestSourceFor} from '@ayar/core/ledger/convert';
import type {Decimal} from '@ayar/core/ledger/decimal';
import {effectsOf} from '@ayar/core/ledger/effects';
import {
  type Line,
  lineAmount,
  type LineInput,
  type LineTerms,
  measureLine,
  type ReceiptType,
  resolveLine,
} from '@ayar/core/ledger/lines';
import {addBalances, totalOf} from '@ayar/core/ledger/totals';
import {attempt, type Outcome, Refusal} from '@ayar/core/refusal';
import {parseNumber} from '@ayar/core/text/parseNumber';
import {v4 as uuid} from 'uuid';

export interface LineEnd {
  asset: Asset;
  /** Kept for cash too, so that it is still there when a metal is chosen again. */
  unit: Unit;
}

/** A line as it is being typed. Only a convert uses `to`, and only there can the number be typed on that side. */
export interface DraftLine {
  id: string;
  from: LineEnd;
  to: LineEnd;
  text: string;
  typedOn: 'from' | 'to';
}

export interface LineContext extends LineTerms {
  type: ReceiptType;
  prices: PriceSet | null;
}

const usualTarget = (asset: Asset): Asset => (isMetal(asset) || asset === 'USD' ? 'IQD' : 'G21');

export const newLine = (from: LineEnd): DraftLine => ({
  id: uuid(),
  from,
  to: {asset: usualTarget(from.asset), unit: from.unit},
  text: '',
  typedOn: 'from',
});

export function draftOfLine({asset, qtyShown, unitShown = 'g', toAsset}: Line): DraftLine {
  const line = newLine({asset, unit: unitShown});
  return {...line, text: qtyShown, to: {...line.to, asset: toAsset ?? line.to.asset}};
}

export const inputOfLine = ({asset, qtyShown, unitShown, toAsset}: Line): LineInput => ({
  asset,
  quantity: qtyShown,
  unit: unitShown,
  toAsset,
});

/** The number stays with its asset: "4 mithqal into dinars" becomes "dinars into 4 mithqal". */
export const swapped = (line: DraftLine): DraftLine => ({
  ...line,
  from: line.to,
  to: line.from,
  typedOn: line.typedOn === 'from' && line.text ? 'to' : 'from',
});

/** Choosing the other side's asset gives that side this one's, so the two are never the same. */
export function withAsset(line: DraftLine, side: 'from' | 'to', asset: Asset): DraftLine {
  const other = side === 'from' ? 'to' : 'from';
  return {
    ...line,
    [side]: {...line[side], asset},
    [other]: line[other].asset === asset ? {...line[other], asset: line[side].asset} : line[other],
  };
}

/** The whole of `held`, to the last milligram. */
export function withAll(line: DraftLine, held: Decimal, mithqalGrams: Decimal): DraftLine {
  const {quantity, unit} = exactQuantity(line.from.asset, held, line.from.unit, mithqalGrams);
  return {...line, from: {...line.from, unit}, text: quantity, typedOn: 'from'};
}

const unitOf = ({asset, unit}: LineEnd): Unit => (isMetal(asset) ? unit : 'g');

/** What a typed line comes to. Typed on the target's side, it is the smallest source that yields at least that much. */
export const readLine = ({from, to, text, typedOn}: DraftLine, context: LineContext): Outcome<Line> =>
  attempt(() => {
    const typed = (end: LineEnd) => ({
      asset: end.asset,
      unit: unitOf(end),
      quantity: parseNumber(text, decimalsOf(end.asset)),
    });
    if (context.type !== 'convert') return resolveLine(typed(from), null, context);

    const {prices, mithqalGrams} = context;
    const given = typed(typedOn === 'from' ? from : to);
    if (!prices) throw new Refusal('prices_not_set');
    const source = {asset: from.asset, unit: unitOf(from), toAsset: to.asset};
    const quantity =
      typedOn === 'from'
        ? given.quantity
        : smallestSourceFor(
            lineAmount(measureLine(given, context)),
            {from: from.asset, unit: source.unit, to: to.asset},
            prices,
            mithqalGrams,
          );
    return resolveLine({...source, quantity}, prices, context);
  });

/** All of the lines worked out, or nothing while any one is empty or wrong. */
export function readLines(drafts: DraftLine[], context: LineContext): Line[] | undefined {
  const lines = drafts.flatMap(draft => readLine(draft, context).value ?? []);
  return lines.length === drafts.length ? lines : undefined;
}

/** What the paying client holds once `lines` have been applied. */
export function heldAfter(balances: Balances, type: ReceiptType, lines: Line[]): Balances {
  const effects = effectsOf({type, lines, clientId: 'payer', toClientId: type === 'transfer' ? 'payee' : null});
  return addBalances(
    balances,
    totalOf(
      effects.filter(effect => effect.clientId === 'payer'),
      'net',
    ),
  );
}
