import type {Client, ClientChanges} from '@ayar/core/api/records';

import {type Comparison, comparisonFor, mergeInto} from './order';
import {type Listing, listingOf} from './search';

export const RECENT_FIRST = comparisonFor('recent', null);

/** Every client of the shop, in memory, ready to be searched with no network. */
export class Directory {
  private readonly listings = new Map<string, Listing>();
  private readonly listeners = new Set<() => void>();
  private orders = new Map<Comparison, readonly Listing[]>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  get(id: string): Client | undefined {
    return this.listings.get(id)?.client;
  }

  /** The same array for as long as nothing changes. */
  sorted(compare: Comparison = RECENT_FIRST): readonly Listing[] {
    let sorted = this.orders.get(compare);
    if (!sorted) {
      sorted = [...this.listings.values()].sort(compare);
      // Pickers always list recent clients first, and the clients list uses one other order at a time.
      for (const other of this.orders.keys())
        if (compare !== RECENT_FIRST && other !== RECENT_FIRST) this.orders.delete(other);
      this.orders.set(compare, sorted);
    }
    return sorted;
  }

  apply({items, deletedIds, fresh}: Pick<ClientChanges, 'items' | 'deletedIds' | 'fresh'>): void {
    if (!fresh && items.length + deletedIds.length === 0) return;
    if (fresh) {
      this.listings.clear();
      this.orders = new Map();
    }
    const outdated = new Set([...items.map(({id}) => id), ...deletedIds].flatMap(id => this.listings.get(id) ?? []));
    // A client that changed while pages were being read comes twice, and the later one counts.
    const latest = new Map(items.map(client => [client.id, client]));
    for (const id of deletedIds) latest.delete(id);
    const changed = [...latest.values()].map(listingOf);
    for (const id of deletedIds) this.listings.delete(id);
    for (const listing of changed) this.listings.set(listing.client.id, listing);

    for (const [compare, sorted] of this.orders) {
      this.orders.set(
        compare,
        mergeInto(outdated.size ? sorted.filter(listing => !outdated.has(listing)) : sorted, changed, compare),
      );
    }
    this.listeners.forEach(listener => listener());
  }
}
