import type {Client} from '@ayar/core/api/records';
import {ASSETS, isGold, KARAT} from '@ayar/core/ledger/assets';
import {type Prices, usdPerUnit} from '@ayar/core/ledger/prices';

import type {ClientOrder} from '@/store/preferences';

import type {Listing} from './search';

export type Comparison = (a: Listing, b: Listing) => number;

const ascending = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);
const lastSeen = (client: Client) => client.lastReceiptAt ?? client.createdAt;

/** The sizes are rough floats. They only ever decide an order, and are never shown. Without prices, gold alone counts. */
function largestFirst(prices: Prices | null): Comparison {
  const weights = ASSETS.map(asset => {
    const unit = prices && usdPerUnit(asset, prices);
    return {
      asset,
      weight: unit
        ? Number(unit.top.toFixed()) / Number(unit.bottom.toFixed())
        : isGold(asset)
          ? Number(KARAT[asset])
          : 0,
    };
  });
  const sizes = new WeakMap<Client, number>();
  function sizeOf({client}: Listing): number {
    let size = sizes.get(client);
    if (size === undefined) {
      size = weights.reduce((total, {asset, weight}) => total + Number(client.balances[asset]) * weight, 0);
      sizes.set(client, size);
    }
    return size;
  }
  return (a, b) => sizeOf(b) - sizeOf(a);
}

export function comparisonFor(order: ClientOrder, prices: Prices | null): Comparison {
  const first: Comparison =
    order === 'largest'
      ? largestFirst(prices)
      : order === 'name'
        ? (a, b) => ascending(a.name, b.name)
        : (a, b) => ascending(lastSeen(b.client), lastSeen(a.client));
  return (a, b) => first(a, b) || ascending(a.client.code, b.client.code);
}

/** Merges a few changed listings into a long sorted list, without sorting it all again. */
export function mergeInto(sorted: readonly Listing[], changed: Listing[], compare: Comparison): Listing[] {
  const waiting = [...changed].sort((a, b) => compare(b, a));
  const merged: Listing[] = [];
  let next = waiting.pop();
  sorted.forEach(listing => {
    for (; next && compare(next, listing) < 0; next = waiting.pop()) merged.push(next);
    merged.push(listing);
  });
  return merged.concat(next ?? [], waiting.reverse());
}
