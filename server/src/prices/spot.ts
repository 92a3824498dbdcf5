import {type Decimal, exact} from '@ayar/core/ledger/decimal';
import type {Spot} from '@ayar/core/ledger/prices';
import {Refusal} from '@ayar/core/refusal';
import type {Logger} from 'pino';

import type {Clock} from '../context';

/** Whatever a feed gives as dollars per troy ounce. */
export type SpotFeed = (metal: 'gold' | 'silver', signal: AbortSignal) => Promise<unknown>;

const TIME_LIMIT_MS = 5_000;
const CACHE_MS = 60_000;

/** Far wider than any real market. A figure outside is in another currency or unit, or is ounces per dollar. */
const PLAUSIBLE_USD_PER_OUNCE = {gold: ['250', '100000'], silver: ['3', '10000']} as const;

export const jsonFeed =
  (urls: {gold: string; silver: string}, dottedPath: string): SpotFeed =>
  async (metal, signal) => {
    const response = await fetch(urls[metal], {signal, headers: {Accept: 'application/json'}});
    if (!response.ok) throw new Error(`The ${metal} feed answered ${response.status}`);
    // A parser's message quotes the reply, which may repeat the key in the feed's address.
    const reply: unknown = await response.json().catch(() => {
      throw new Error(`The ${metal} feed gave no whole JSON reply`);
    });
    return dottedPath.split('.').reduce((node, step) => (node as Record<string, unknown> | undefined)?.[step], reply);
  };

/** Keeps a quote for a minute, and never passes on a figure that cannot be a price. */
export function spotQuoter(feed: SpotFeed | undefined, clock: Clock, logger: Logger): () => Promise<Spot> {
  let cached: {until: number; quote: Promise<Spot>} | undefined;

  async function ask(source: SpotFeed): Promise<Spot> {
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    async function priceOf(metal: 'gold' | 'silver'): Promise<Decimal> {
      const value = await source(metal, signal);
      const price = typeof value === 'number' || typeof value === 'string' ? String(value) : '';
      const [least, most] = PLAUSIBLE_USD_PER_OUNCE[metal];
      if (!/^\d+(\.\d{1,20})?$/.test(price) || exact(price).lt(least) || exact(price).gt(most))
        throw new Error(`The ${metal} feed gave no price`);
      return price;
    }
    const [goldUsdPerOunce, silverUsdPerOunce] = await Promise.all([priceOf('gold'), priceOf('silver')]);
    if (exact(silverUsdPerOunce).gte(goldUsdPerOunce)) throw new Error('The feed prices silver above gold');
    return {goldUsdPerOunce, silverUsdPerOunce, at: clock().toISOString()};
  }

  return async () => {
    if (!feed) throw new Refusal('feed_not_set');
    const now = clock().getTime();
    if (!cached || cached.until <= now) cached = {until: now + CACHE_MS, quote: ask(feed)};
    try {
      return await cached.quote;
    } catch (error) {
      cached = undefined;
      logger.warn({reason: String(error)}, 'price feed failed');
      throw new Refusal('feed_away');
    }
  };
}
