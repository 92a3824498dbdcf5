import {tableOf} from '../tableOf';
import {amountOf, type Asset, ASSETS, type Balances, type Gold, GOLDS, KARAT, WEIGHT_DECIMALS} from './assets';
import {convert} from './convert';
import {type Decimal, divide, exact, isZero, sum} from './decimal';
import type {Prices} from './prices';

export interface Value {
  usd: Decimal;
  iqd: Decimal;
}

export interface Valuation {
  byAsset: Record<Asset, Value>;
  total: Value;
}

export const valueOf = (asset: Asset, amount: Decimal, prices: Prices): Value => ({
  usd: convert(amount, asset, 'USD', prices),
  iqd: convert(amount, asset, 'IQD', prices),
});

/** The total is the sum of the rounded rows, so that a screen adds up. */
export function valuationOf(balances: Balances, prices: Prices): Valuation {
  const byAsset = tableOf(ASSETS, asset => valueOf(asset, balances[asset], prices));
  const rows = Object.values(byAsset);
  return {
    byAsset,
    total: {
      usd: amountOf('USD', sum(rows.map(row => row.usd))),
      iqd: amountOf('IQD', sum(rows.map(row => row.iqd))),
    },
  };
}

/** All gold, and no silver, as grams of one purity. */
export function goldGramsAs(purity: Gold, balances: Balances): Decimal {
  const held = GOLDS.filter(gold => !isZero(balances[gold]));
  return divide(sum(held.map(gold => exact(balances[gold]).times(KARAT[gold]))), KARAT[purity], WEIGHT_DECIMALS);
}
