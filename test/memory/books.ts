import {type Deed, worthLogging} from '@ayar/core/api/activity';
import {canonicalRequest, type KeyUse, replayOf} from '@ayar/core/api/admit';
import type {Notice} from '@ayar/core/api/events';
import {pageOf} from '@ayar/core/api/paging';
import type * as record from '@ayar/core/api/records';
import type {Paging} from '@ayar/core/api/requests';
import type {Parsed, Reply, RouteName} from '@ayar/core/api/routes';
import type {Effect} from '@ayar/core/ledger/effects';
import type {Counter} from '@ayar/core/ledger/receipts';
import {found} from '@ayar/core/refusal';
import {v4 as uuid} from 'uuid';

export interface JournalRow {
  entry: record.Entry;
  day: string;
  staffId: string;
  effects: Effect[];
}

/** One shop's data. Every list is oldest first. */
export const openBooks = (shop: record.Shop) => ({
  shop,
  edition: uuid(),
  revision: 0,
  team: [] as record.Staff[],
  clients: [] as record.Client[],
  /** When each client, deleted ones too, last changed. */
  revisions: new Map<string, number>(),
  priceSets: [] as record.PriceSet[],
  receipts: [] as record.Receipt[],
  journal: [] as JournalRow[],
  corrections: [] as record.Correction[],
  vaultMovements: [] as record.VaultMovement[],
  activity: [] as record.Activity[],
  keys: new Map<string, KeyUse>(),
});

export type Books = ReturnType<typeof openBooks>;

export interface Visit extends Counter {
  books: Books;
  token: string;
  now: string;
  notify(staffId: string, notice: Notice): void;
}

export type Handlers = {[Name in RouteName]: (input: Parsed<Name>, visit: Visit) => Reply<Name>};

export const byId = <Item extends {id: string}>(items: Item[], id: string | null): Item =>
  found(items.find(item => item.id === id));

export function paged<Item>(
  all: Item[],
  {cursor, limit}: Paging,
  order: 'oldest' | 'newest',
  keep: (item: Item) => boolean = () => true,
) {
  const rows = all.map((item, index) => ({item, place: index + 1})).filter(row => keep(row.item));
  const following =
    order === 'oldest'
      ? rows.filter(row => row.place > (cursor ?? 0))
      : rows.filter(row => row.place < (cursor ?? Infinity)).reverse();
  return pageOf(
    following,
    limit,
    row => row.place,
    row => row.item,
  );
}

export function log({books, now, staff}: {books: Books; now: string; staff?: record.Staff}, deed: Deed): void {
  if (worthLogging(deed))
    books.activity.push({...deed, id: uuid(), at: now, by: staff?.uid ?? null, byName: staff?.name ?? null});
}

export function oncePerKey<Made extends {id: string}>(
  books: Books,
  name: RouteName,
  {key, body}: {key?: string; body: unknown},
  made: Made[],
  create: () => Made,
): Made {
  const fingerprint = canonicalRequest(name, body);
  const use = key && books.keys.get(key);
  if (use) return byId(made, replayOf(use, fingerprint));
  const created = create();
  if (key) books.keys.set(key, {fingerprint, recordId: created.id});
  return created;
}
