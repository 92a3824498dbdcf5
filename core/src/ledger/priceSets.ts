import type {TodaysPrices} from '../api/records';
import {LIMITS} from '../limits';
import {Refusal} from '../refusal';
import {METALS} from './assets';
import type {Decimal} from './decimal';
import {type MetalPrices, type Prices, pricesFrom, usdPerUnit} from './prices';
import type {Counter} from './receipts';

export interface PricesInput {
  perGram?: MetalPrices;
  iqdPerMithqal?: MetalPrices;
  usdToIqd: Decimal;
}

/** Applies the rules of a new price set. */
export function planPrices({perGram, iqdPerMithqal, usdToIqd}: PricesInput, mithqalGrams: Decimal): Prices {
  const typed = perGram ?? iqdPerMithqal;
  if (!typed || (perGram && iqdPerMithqal)) throw new Refusal('one_price_form');
  const prices = pricesFrom(perGram ? 'perGram' : 'iqdPerMithqal', typed, {usdToIqd, mithqalGrams});
  for (const metal of METALS) {
    const {top, bottom} = usdPerUnit(metal, prices);
    if (top.gt(bottom.times(LIMITS.usdPerGram))) {
      throw new Refusal('price_too_high', f => ({asset: f.asset(metal), limit: f.amount('USD', LIMITS.usdPerGram)}));
    }
  }
  return prices;
}

export const todaysPricesOf = ({today, latestPrices}: Pick<Counter, 'today' | 'latestPrices'>): TodaysPrices => ({
  date: today,
  today: latestPrices?.date === today ? latestPrices : null,
  latest: latestPrices,
});
