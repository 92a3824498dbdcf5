import {Refusal} from '../refusal';
import {amountOf, type Asset, type Balances} from './assets';
import {type Decimal, type Exact, exact, isNegative, negate, ZERO} from './decimal';
import {type Line, lineAmount, type ReceiptType} from './lines';

/** What a receipt needs to say for its effect on balances to be known. */
export interface Dealing {
  type: ReceiptType;
  clientId: string;
  toClientId?: string | null;
  lines: Line[];
}

/** What goes into and out of one client's holding of one asset. A reversal's amounts are negative. */
export interface Flow {
  clientId: string;
  asset: Asset;
  in: Decimal;
  out: Decimal;
}

/** The flows of one holding, added up. */
export interface Effect extends Flow {
  net: Decimal;
  /** The furthest that the balance dips below where it started: zero or negative. */
  dip: Decimal;
}

export interface Change {
  clientId: string;
  asset: Asset;
  before: Decimal;
  after: Decimal;
}

export interface Holder {
  id: string;
  name: string;
  balances: Balances;
}

function flowsOf({type, clientId, toClientId, lines}: Dealing): Flow[] {
  return lines.flatMap(line => {
    const {asset, toAsset = asset} = line;
    const amount = lineAmount(line);
    const credit = {clientId: toClientId ?? clientId, asset: toAsset, in: line.toQty ?? amount, out: '0'};
    const debit = {clientId, asset, in: '0', out: amount};
    return type === 'bring' ? [credit] : type === 'take' ? [debit] : [debit, credit];
  });
}

function addUp(flows: Flow[]): Effect[] {
  const totals = new Map<string, {clientId: string; asset: Asset} & Record<'in' | 'out' | 'net' | 'dip', Exact>>();
  for (const flow of flows) {
    const {clientId, asset} = flow;
    const holding = asset + clientId;
    const total = totals.get(holding) ?? {clientId, asset, in: ZERO, out: ZERO, net: ZERO, dip: ZERO};
    if (flow.in !== '0') total.in = total.in.plus(flow.in);
    if (flow.out !== '0') total.out = total.out.plus(flow.out);
    total.net = total.in.minus(total.out);
    if (total.net.lt(total.dip)) total.dip = total.net;
    totals.set(holding, total);
  }
  return [...totals.values()].map(total => {
    const {clientId, asset} = total;
    return {
      clientId,
      asset,
      in: amountOf(asset, total.in),
      out: amountOf(asset, total.out),
      net: amountOf(asset, total.net),
      dip: amountOf(asset, total.dip),
    };
  });
}

/** A receipt's effects. Its dips follow the lines in order, so no line spends what a later one brings. */
export const effectsOf = (dealing: Dealing): Effect[] => addUp(flowsOf(dealing));

export const reversalOf = (dealing: Dealing): Effect[] =>
  addUp(effectsOf(dealing).map(effect => ({...effect, in: negate(effect.in), out: negate(effect.out)})));

/** A reversal and its replacement as one step: only where each balance ends counts. No lines means a void. */
export const correctionEffects = (original: Dealing, lines: Line[]): Effect[] =>
  addUp([...reversalOf(original), ...effectsOf({...original, lines})]).map(effect => ({
    ...effect,
    dip: isNegative(effect.net) ? effect.net : amountOf(effect.asset, ZERO),
  }));

function holderOf(effect: Effect, holders: readonly Holder[]): Holder {
  const holder = holders.find(({id}) => id === effect.clientId);
  if (!holder) throw new Refusal('not_found');
  return holder;
}

/** Each balance before and after, whether or not the clients can afford it. */
export function changesOf(effects: Effect[], holders: readonly Holder[]): Change[] {
  return effects.map(effect => {
    const {clientId, asset, net} = effect;
    const before = holderOf(effect, holders).balances[asset];
    return {clientId, asset, before, after: amountOf(asset, exact(before).plus(net))};
  });
}

/** Refuses effects that would take a balance below zero, naming the asset and how much is short. */
export function checkAffordable(effects: Effect[], holders: readonly Holder[]): void {
  for (const effect of effects) {
    const {asset} = effect;
    const {name, balances} = holderOf(effect, holders);
    const lowest = exact(balances[asset]).plus(effect.dip);
    if (lowest.lt(ZERO)) {
      throw new Refusal('insufficient_balance', f => ({
        name: f.name(name),
        asset: f.asset(asset),
        held: f.amount(asset, balances[asset]),
        short: f.amount(asset, amountOf(asset, lowest.abs())),
      }));
    }
  }
}
