import {LIMITS} from '../limits';
import {Refusal} from '../refusal';
import {tooManyDecimals} from '../text/parseNumber';
import {amountOf, type Asset, decimalsOf, isMetal, mithqalToGrams, type Unit} from './assets';
import {convert} from './convert';
import {type Decimal, decimalsIn, divide, exact, isZero, withoutTrailingZeros} from './decimal';
import type {Prices} from './prices';
import {type Step, workingFor, workingFromMithqal} from './working';

export const RECEIPT_TYPES = ['bring', 'take', 'convert', 'transfer'] as const;
export type ReceiptType = (typeof RECEIPT_TYPES)[number];

/** A line as a caller sends it. */
export interface LineInput {
  asset: Asset;
  quantity: Decimal;
  unit?: Unit;
  toAsset?: Asset;
}

/** A line as a receipt keeps it: `qtyGrams` and `unitShown` for a metal, `amount` for cash. */
export interface Line {
  asset: Asset;
  qtyGrams?: Decimal;
  amount?: Decimal;
  qtyShown: Decimal;
  unitShown?: Unit;
  toAsset?: Asset;
  toQty?: Decimal;
}

export interface LineTerms {
  mithqalGrams: Decimal;
  /** The shop's latest rate, which sets the limit on a line of dollars. */
  usdToIqd: Decimal | null;
}

/** What the line moves, in grams, dollars or dinars. */
export const lineAmount = (line: Line): Decimal => line.qtyGrams ?? line.amount ?? line.qtyShown;

function lineLimit(asset: Asset, usdToIqd: Decimal | null): Decimal {
  if (isMetal(asset)) return LIMITS.lineGrams;
  if (asset === 'IQD') return LIMITS.lineIqd;
  return usdToIqd ? divide(LIMITS.lineIqd, usdToIqd, 2, 'down') : LIMITS.lineUsdWithoutRate;
}

function checkAmount(asset: Asset, amount: Decimal, usdToIqd: Decimal | null): void {
  if (isZero(amount)) throw new Refusal('rounds_to_zero', f => ({amount: f.amount(asset, amount)}));
  const limit = lineLimit(asset, usdToIqd);
  if (exact(amount).gt(limit)) {
    throw new Refusal('over_limit', f => ({asset: f.asset(asset), limit: f.amount(asset, limit)}));
  }
}

/** Turns a typed quantity into the asset's own unit, within the limits. */
export function measureLine({asset, quantity, unit = 'g'}: LineInput, terms: LineTerms): Line {
  if (!isMetal(asset) && unit === 'mithqal') throw new Refusal('unit_for_cash');
  if (decimalsIn(quantity) > decimalsOf(asset)) throw tooManyDecimals(decimalsOf(asset));
  const amount = unit === 'mithqal' ? mithqalToGrams(quantity, terms.mithqalGrams) : amountOf(asset, quantity);
  checkAmount(asset, amount, terms.usdToIqd);
  const qtyShown = withoutTrailingZeros(quantity);
  return isMetal(asset) ? {asset, qtyGrams: amount, qtyShown, unitShown: unit} : {asset, amount, qtyShown};
}

/** Works one line out. `prices` are those of a convert, and null for every other type. */
export function resolveLine(input: LineInput, prices: Prices | null, terms: LineTerms): Line {
  const line = measureLine(input, terms);
  const {asset, toAsset} = input;
  if (!prices) {
    if (toAsset) throw new Refusal('target_without_convert');
    return line;
  }
  if (!toAsset) throw new Refusal('target_missing');
  if (toAsset === asset) throw new Refusal('same_asset');
  const toQty = convert(lineAmount(line), asset, toAsset, prices);
  checkAmount(toAsset, toQty, terms.usdToIqd);
  return {...line, toAsset, toQty};
}

/** Whether two lines move the same things, however they were typed. */
export const sameLine = (a: Line, b: Line): boolean =>
  a.asset === b.asset && a.toAsset === b.toAsset && a.toQty === b.toQty && lineAmount(a) === lineAmount(b);

export function workingOfLine(line: Line, prices: Prices, mithqalGrams: Decimal): Step[] {
  if (!line.toAsset) return [];
  const steps = workingFor(lineAmount(line), line.asset, line.toAsset, prices);
  return line.unitShown === 'mithqal' ? workingFromMithqal(line.qtyShown, mithqalGrams, steps) : steps;
}
