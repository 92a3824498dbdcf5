import type {Client, ClientChanges} from './records';

/** How far a shop's books have got. A restore from backup starts a new edition, which voids every older cursor. */
interface Position {
  edition: string;
  revision: number;
}

/** The revision that a phone's cursor stands for, or 0 when it must start again. */
export function revisionSince(cursor: string | undefined, now: Position): number {
  const [edition, revision = ''] = cursor?.split('.') ?? [];
  return edition === now.edition && /^\d+$/.test(revision) && Number(revision) <= now.revision ? Number(revision) : 0;
}

/**
 * Cuts a page from the clients changed after `since`, in order of revision, with one more than `limit` if there are.
 * `now` must have been read first: whatever it counts is then among `changed`.
 */
export function changesPage(
  changed: {client: Client; revision: number}[],
  {since, limit, now}: {since: number; limit: number; now: Position},
): {reached: number; page: Omit<ClientChanges, 'deletedIds'>} {
  const rows = changed.slice(0, limit);
  const more = changed.length > limit;
  const reached = Math.max(rows[rows.length - 1]?.revision ?? 0, more ? 0 : now.revision);
  return {
    reached,
    page: {items: rows.map(row => row.client), fresh: since === 0, cursor: `${now.edition}.${reached}`, more},
  };
}
