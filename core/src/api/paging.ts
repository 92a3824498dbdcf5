import type {Page} from './records';

/** Cuts a page from rows that hold at least one more than `limit` if another page follows. */
export function pageOf<Row, Item>(
  rows: Row[],
  limit: number,
  cursorOf: (row: Row) => number,
  itemOf: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {items: rows.slice(0, limit).map(itemOf), nextCursor: last === undefined ? null : String(cursorOf(last))};
}
