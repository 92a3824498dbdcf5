import {pageOf} from '@ayar/core/api/paging';
import type {Page} from '@ayar/core/api/records';
import type {Paging} from '@ayar/core/api/requests';
import {and, asc, desc, gt, lt, type SQL, sql} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';

interface Selection<Item> {
  where(condition: SQL | undefined): {
    orderBy(order: SQL): {limit(limit: number): PromiseLike<{cursor: number; item: Item}[]>};
  };
}

export type PageRequest = Paging & {order: 'oldest' | 'newest'};

/** A page of a selection of `{cursor, item}` rows, in the order of the column `by`, which is also the cursor. */
export async function readPage<Item>(
  selection: Selection<Item>,
  {by, order, where, cursor, limit}: PageRequest & {by: PgColumn; where: SQL | undefined},
): Promise<Page<Item>> {
  // The first page has a bound too, which `listIndex` needs.
  const [beyond, direction, start] = order === 'oldest' ? [gt, asc, 0] : [lt, desc, Number.MAX_SAFE_INTEGER];
  const rows = await selection
    .where(and(where, beyond(by, sql`${cursor ?? start}::bigint`)))
    .orderBy(direction(by))
    .limit(limit + 1);
  return pageOf(
    rows,
    limit,
    row => row.cursor,
    row => row.item,
  );
}

export const mapPage = <From, To>({items, nextCursor}: Page<From>, map: (item: From) => To): Page<To> => ({
  items: items.map(map),
  nextCursor,
});

/** Small enough that a batch is freed young, and a long walk does not grow the heap. */
export const BATCH_ROWS = 200;

/** Walks a list of any length, oldest first. */
export async function* allPages<Item>(read: (page: PageRequest) => Promise<Page<Item>>): AsyncGenerator<Item[]> {
  let cursor: number | undefined;
  do {
    const page = await read({cursor, limit: BATCH_ROWS, order: 'oldest'});
    yield page.items;
    cursor = page.nextCursor ? Number(page.nextCursor) : undefined;
  } while (cursor);
}
