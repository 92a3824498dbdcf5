import type {Client, ClientChanges} from '@ayar/core/api/records';
import {LIMITS} from '@ayar/core/limits';

import type {Call} from '@/api/client';
import type {OfflineCopy} from '@/features/offline/data/copy';

import {Directory} from '../domain/directory';

const PIECE = 'clients.';
const INDEX = 'directory';
/** With the longest names and notes in any script, this many clients still fit Android's 2 MB for one value. */
const CLIENTS_PER_PIECE = 400;

interface Index {
  cursor: string;
  pieces: number[];
}

const pieceOf = (client: Client) => Math.floor(Number(client.code) / CLIENTS_PER_PIECE);

const joined = (earlier: ClientChanges, later: ClientChanges): ClientChanges => ({
  ...later,
  fresh: earlier.fresh,
  items: earlier.items.concat(later.items),
  deletedIds: earlier.deletedIds.concat(later.deletedIds),
});

/** Keeps the directory in step with the server, and in pieces on the phone. Only changed pieces are written again. */
export function openDirectory(call: Call, copy: OfflineCopy) {
  const directory = new Directory();
  const members = new Map<number, Set<string>>();
  const unsaved = new Set<number>();
  let cursor: string | undefined;

  function file(client: Client): number {
    const piece = pieceOf(client);
    members.set(piece, (members.get(piece) ?? new Set<string>()).add(client.id));
    return piece;
  }

  async function restore(): Promise<void> {
    const index = await copy.read<Index>(INDEX);
    const pieces = await Promise.all((index?.pieces ?? []).map(piece => copy.read<Client[]>(PIECE + piece)));
    // With any piece damaged, the whole directory is loaded again: a part of it would hide clients.
    if (!index || pieces.includes(undefined)) return;
    const items = pieces.flatMap(piece => piece ?? []);
    items.forEach(file);
    cursor = index.cursor;
    directory.apply({items, deletedIds: [], fresh: true});
  }

  /** The index goes last, so its cursor is never ahead of the pieces. */
  async function save(): Promise<void> {
    for (const piece of unsaved) {
      const clients = [...(members.get(piece) ?? [])].flatMap(id => directory.get(id) ?? []);
      if (!(await copy.write(PIECE + piece, clients))) return;
      unsaved.delete(piece);
    }
    await copy.write(INDEX, {cursor, pieces: [...members.keys()]});
  }

  async function take(changes: ClientChanges): Promise<void> {
    if (changes.fresh) {
      members.clear();
      await copy.remove([INDEX, ...(await copy.namesStarting(PIECE))]);
    }
    for (const client of [...changes.items, ...changes.deletedIds.flatMap(id => directory.get(id) ?? [])])
      unsaved.add(file(client));
    cursor = changes.cursor;
    directory.apply(changes);
  }

  /** The first page shows at once, and the others together, since each showing sorts and draws the list again. */
  async function pull(): Promise<void> {
    const pageAfter = (since?: string) => call('getClientChanges', {query: {since, limit: LIMITS.page.max}});
    let page = await pageAfter(cursor);
    await take(page);
    let rest: ClientChanges | undefined;
    try {
      while (page.more) {
        page = await pageAfter(page.cursor);
        rest = rest && !page.fresh ? joined(rest, page) : page;
      }
    } finally {
      if (rest) await take(rest);
    }
  }

  const restored = restore();
  let turn = restored;
  return {
    directory,
    restored,
    /** Whether the directory has been loaded, from the server or from this phone. */
    isLoaded: () => cursor !== undefined,
    sync(): Promise<void> {
      const pulled = turn.then(pull);
      turn = pulled.catch(() => undefined).then(() => (cursor ? save() : undefined));
      return pulled;
    },
  };
}

export type SyncedDirectory = ReturnType<typeof openDirectory>;
