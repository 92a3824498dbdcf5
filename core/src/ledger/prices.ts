import {tableOf} from '../tableOf';
import {type Asset, type Gold, GOLDS, isGold, isMetal, KARAT, type Metal, METALS} from './assets';
import {type Decimal, divide, type Exact, exact, isZero, ONE, round, withoutTrailingZeros} from './decimal';

export type MetalPrices = Record<Metal, Decimal>;

/** A day's prices as they were typed. When `iqdPerMithqal` is set, `perGram` is derived and only for reading. */
export interface Prices {
  perGram: MetalPrices;
  iqdPerMithqal: MetalPrices | null;
  mithqalGrams: Decimal;
  usdToIqd: Decimal;
}

export const QUOTES = ['perGram', 'iqdPerMithqal'] as const;
export type Quote = (typeof QUOTES)[number];
export type Rates = Pick<Prices, 'mithqalGrams' | 'usdToIqd'>;

export const QUOTE_DECIMALS: Record<Quote, number> = {perGram: 4, iqdPerMithqal: 0};
const GRAMS_PER_TROY_OUNCE = '31.1035';
const SUSPICIOUS_MOVE = '0.1';

/** A quotient that has not been divided yet, so that a result is rounded only once. */
export interface Ratio {
  top: Exact;
  bottom: Exact;
}

export const quoteOf = (prices: Prices): Quote => (prices.iqdPerMithqal ? 'iqdPerMithqal' : 'perGram');

export const otherQuote = (quote: Quote): Quote => (quote === 'perGram' ? 'iqdPerMithqal' : 'perGram');

function usdPerGram(quote: Quote, price: Decimal, rates: Rates): Ratio {
  return {top: exact(price), bottom: quote === 'perGram' ? ONE : exact(rates.mithqalGrams).times(rates.usdToIqd)};
}

function asQuote(quote: Quote, {top, bottom}: Ratio, rates: Rates): Decimal {
  const scaled = quote === 'perGram' ? top : top.times(rates.mithqalGrams).times(rates.usdToIqd);
  return divide(scaled, bottom, QUOTE_DECIMALS[quote]);
}

/** The exact dollar value of one gram, one dollar or one dinar. */
export function usdPerUnit(asset: Asset, prices: Prices): Ratio {
  if (isMetal(asset)) return usdPerGram(quoteOf(prices), (prices.iqdPerMithqal ?? prices.perGram)[asset], prices);
  return {top: ONE, bottom: asset === 'USD' ? ONE : exact(prices.usdToIqd)};
}

/** A price typed in one form, in the other. */
export const requote = (price: Decimal, from: Quote, to: Quote, rates: Rates): Decimal =>
  asQuote(to, usdPerGram(from, price, rates), rates);

export const priceIn = (quote: Quote, metal: Metal, prices: Prices, mithqalGrams = prices.mithqalGrams): Decimal =>
  asQuote(quote, usdPerUnit(metal, prices), {usdToIqd: prices.usdToIqd, mithqalGrams});

export function pricesFrom(quote: Quote, typed: MetalPrices, rates: Rates): Prices {
  return {
    perGram: tableOf(METALS, metal => requote(typed[metal], quote, 'perGram', rates)),
    iqdPerMithqal: quote === 'iqdPerMithqal' ? typed : null,
    mithqalGrams: rates.mithqalGrams,
    usdToIqd: round(rates.usdToIqd, 2),
  };
}

/** The price of purity `to`, from the price of purity `from`. */
export const priceByKarat = (quote: Quote, price: Decimal, from: Gold, to: Gold): Decimal =>
  divide(exact(price).times(KARAT[to]), KARAT[from], QUOTE_DECIMALS[quote]);

export interface Spot {
  goldUsdPerOunce: Decimal;
  silverUsdPerOunce: Decimal;
  at: string;
}

export function pricesFromSpot(spot: Omit<Spot, 'at'>, quote: Quote, rates: Rates): MetalPrices {
  const ounce = exact(GRAMS_PER_TROY_OUNCE);
  return tableOf(METALS, metal =>
    asQuote(
      quote,
      isGold(metal)
        ? {top: exact(spot.goldUsdPerOunce).times(KARAT[metal]), bottom: ounce.times(KARAT.G24)}
        : {top: exact(spot.silverUsdPerOunce), bottom: ounce},
      rates,
    ),
  );
}

/** The market quotes the dollar in dinars per $100. */
export const ratePerHundred = (usdToIqd: Decimal): Decimal => withoutTrailingZeros(exact(usdToIqd).times('100'));
export const rateFromHundred = (iqdPerHundredUsd: Decimal): Decimal => divide(iqdPerHundredUsd, '100', 2);

export const percentChange = (from: Decimal, to: Decimal): Decimal =>
  isZero(from) ? '0.0' : divide(exact(to).minus(from).times('100'), from, 1);

export type PriceDoubt =
  {kind: 'moved'; subject: Metal | 'rate'; from: Decimal; to: Decimal} | {kind: 'inverted'; lower: Gold; higher: Gold};

/** What in a new set looks like a slip of the finger. */
export function doubtsAbout(next: Prices, last: Prices | null): PriceDoubt[] {
  const quote = quoteOf(next);
  const figure = (subject: Metal | 'rate', prices: Prices) =>
    subject === 'rate' ? ratePerHundred(prices.usdToIqd) : priceIn(quote, subject, prices, next.mithqalGrams);

  const moved = [...METALS, 'rate' as const].flatMap((subject): PriceDoubt[] => {
    if (!last) return [];
    const [from, to] = [figure(subject, last), figure(subject, next)];
    return exact(to).minus(from).abs().gt(exact(from).times(SUSPICIOUS_MOVE))
      ? [{kind: 'moved', subject, from, to}]
      : [];
  });
  const inverted = GOLDS.flatMap((lower, index): PriceDoubt[] => {
    const higher = GOLDS.slice(0, index)
      .reverse()
      .find(purer => exact(figure(lower, next)).gt(figure(purer, next)));
    return higher ? [{kind: 'inverted', lower, higher}] : [];
  });
  return [...moved, ...inverted];
}
