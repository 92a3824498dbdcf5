import type {ReportTotals, Vault, VaultMovement} from '../api/records';
import {tableOf} from '../tableOf';
import {type Day, daysOf, type Period} from '../text/calendar';
import {amountOf, type Asset, ASSETS, type Balances, NO_BALANCES} from './assets';
import {type Decimal, exact, negate, sum} from './decimal';
import type {Effect} from './effects';
import {type Line, lineAmount, RECEIPT_TYPES, type ReceiptType} from './lines';
import type {Booking} from './receipts';

/** Most of the amounts in a set of balances are zero, and adding one needs no arithmetic. */
const add = (asset: Asset, a: Decimal, b: Decimal): Decimal =>
  b === NO_BALANCES[asset] ? a : a === NO_BALANCES[asset] ? b : amountOf(asset, exact(a).plus(b));

/** One figure of some effects, added up by asset. */
export function totalOf(effects: Effect[], figure: 'in' | 'out' | 'net' | 'dip'): Balances {
  const total = {...NO_BALANCES};
  for (const effect of effects) total[effect.asset] = add(effect.asset, total[effect.asset], effect[figure]);
  return total;
}

/** Only brings and takes cross the counter; converts and transfers change who is owed what. */
export const stockMovedBy = ({type, effects}: Pick<Booking, 'type' | 'effects'>): Balances =>
  type === 'bring' || type === 'take' ? totalOf(effects, 'net') : NO_BALANCES;

export const addBalances = (a: Balances, b: Balances): Balances =>
  tableOf(ASSETS, asset => add(asset, a[asset], b[asset]));

/** The shop's own stock coming in or going out. Stock may fall below zero: that is flagged, never blocked. */
export const ownStockMovedBy = (movement: Line & Pick<VaultMovement, 'direction'>): Balances => ({
  ...NO_BALANCES,
  [movement.asset]: movement.direction === 'in' ? lineAmount(movement) : negate(lineAmount(movement)),
});

export const vaultOf = (stock: Balances, liabilities: Balances): Vault => ({
  assets: tableOf(ASSETS, asset => ({
    stock: stock[asset],
    liabilities: liabilities[asset],
    net: amountOf(asset, exact(stock[asset]).minus(liabilities[asset])),
  })),
});

/** Receipts and reversals of one type on one day, added up. Reversals add negative amounts and no count. */
export interface DayTotal {
  day: Day;
  type: ReceiptType;
  count: number;
  in: Balances;
  out: Balances;
}

export function reportTotalsOf(
  period: Period,
  rows: DayTotal[],
  owed: {opening: Balances; closing: Balances},
): ReportTotals {
  const count = (some: DayTotal[]) => some.reduce((total, row) => total + row.count, 0);
  const sides = <Row>(asset: Asset, some: Row[], amount: (row: Row, side: 'in' | 'out') => Decimal) =>
    tableOf(['in', 'out'], side => amountOf(asset, sum(some.map(row => amount(row, side)))));

  const byType = tableOf(RECEIPT_TYPES, type => {
    const ofType = rows.filter(row => row.type === type);
    return {
      count: count(ofType),
      assets: tableOf(ASSETS, asset => sides(asset, ofType, (row, side) => row[side][asset])),
    };
  });
  return {
    ...period,
    byType,
    byAsset: tableOf(ASSETS, asset => ({
      opening: owed.opening[asset],
      ...sides(asset, Object.values(byType), (row, side) => row.assets[asset][side]),
      closing: owed.closing[asset],
    })),
    byDay: daysOf(period).map(date => ({date, count: count(rows.filter(row => row.day === date))})),
  };
}
