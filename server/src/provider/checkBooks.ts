import {amountOf, ASSETS, type Balances, NO_BALANCES} from '@ayar/core/ledger/assets';
import {exact} from '@ayar/core/ledger/decimal';
import {effectsOf, reversalOf} from '@ayar/core/ledger/effects';
import {addBalances, ownStockMovedBy, stockMovedBy, totalOf} from '@ayar/core/ledger/totals';
import {and, eq, gt} from 'drizzle-orm';

import {readClients} from '../clients/queries';
import {type Database, snapshot, theRow} from '../db/database';
import {allPages} from '../db/paging';
import {dayTotals, postings, receipts, shops} from '../db/schema';
import {type JournalRow, readJournal} from '../ledger/journal';
import {type FindPosting, readPostings} from '../ledger/postings';
import {readMovements} from '../vault/movements';

type Total = Pick<typeof dayTotals.$inferSelect, 'count' | 'in' | 'out' | 'lastSeq' | 'owedAfter'>;

const NO_TOTAL: Total = {count: 0, in: NO_BALANCES, out: NO_BALANCES, lastSeq: 0, owedAfter: NO_BALANCES};

const totalKey = ({day, type, staffId}: {day: string; type: string; staffId: string}) =>
  `${day}, ${type} by ${staffId}`;

/** The books as the journal says that they should be, built entry by entry, and where the stored ones differ. */
class Replay {
  readonly faults: string[] = [];
  readonly balances = new Map<string, Balances>();
  readonly totals = new Map<string, Total>();
  readonly awaitingReversal = new Set<number>();
  stock: Balances = NO_BALANCES;
  owed: Balances = NO_BALANCES;
  lastNumber = 0;
  postingCount = 0;

  compare(what: string, stored: string | number | undefined, expected: string | number): void {
    // What was altered may be no number at all: PostgreSQL would hold NaN or NULL here.
    if (/^-?\d+(\.\d+)?$/.test(String(stored)) && exact(String(stored)).eq(String(expected))) return;
    this.faults.push(`${what}: stored ${stored ?? 'nothing'}, should be ${expected}`);
  }

  compareEach(what: string, stored: Balances, expected: Balances = NO_BALANCES): void {
    for (const asset of ASSETS) this.compare(`${what}, ${asset}`, stored[asset], expected[asset]);
  }

  enter({seq, day, staffId, entry: {kind, receipt}}: JournalRow, findPosting: FindPosting): void {
    const {type, number} = receipt;
    const issued = kind === 'receipt';
    if (issued) {
      this.compare(`the number after ${this.lastNumber}`, number, this.lastNumber + 1);
      this.lastNumber = number;
      if (receipt.status !== 'active') this.awaitingReversal.add(number);
    } else if (!this.awaitingReversal.delete(number)) {
      this.faults.push(`receipt ${number}: reversed twice, or reversed and still active`);
    }

    const effects = issued ? effectsOf(receipt) : reversalOf(receipt);
    for (const effect of effects) {
      const {clientId, asset} = effect;
      const held = this.balances.get(clientId) ?? {...NO_BALANCES};
      held[asset] = amountOf(asset, exact(held[asset]).plus(effect.net));
      this.balances.set(clientId, held);

      const posting = findPosting({seq, clientId, asset});
      const what = `${kind} ${number}, ${asset} posting`;
      this.compare(`${what} in`, posting?.amountIn, effect.in);
      this.compare(`${what} out`, posting?.amountOut, effect.out);
      this.compare(`${what} balance`, posting?.balanceAfter, held[asset]);
      if (!issued) continue;
      const printed = receipt.changes.find(change => change.clientId === clientId && change.asset === asset);
      this.compare(`receipt ${number}, ${asset} printed balance`, printed?.after, held[asset]);
    }
    this.postingCount += effects.length;
    this.stock = addBalances(this.stock, stockMovedBy({type, effects}));
    this.owed = addBalances(this.owed, totalOf(effects, 'net'));

    const key = totalKey({day, type, staffId});
    const total = this.totals.get(key) ?? NO_TOTAL;
    this.totals.set(key, {
      count: total.count + (issued ? 1 : 0),
      in: addBalances(total.in, totalOf(effects, 'in')),
      out: addBalances(total.out, totalOf(effects, 'out')),
      lastSeq: seq,
      owedAfter: this.owed,
    });
  }
}

const partiesOf = ({seq, entry: {receipt}}: JournalRow) =>
  [receipt.clientId, receipt.toClientId].flatMap(clientId => (clientId ? {seq, clientId} : []));

/** Recomputes a shop's postings, balances, totals and numbering from its receipts. Returns what differs. */
export const checkBooks = (database: Database, shopId: string): Promise<string[]> =>
  snapshot(database, async db => {
    const replay = new Replay();
    const span = {after: 0, through: Number.MAX_SAFE_INTEGER};
    for await (const rows of allPages(page => readJournal({db, publicUrl: ''}, shopId, {...page, span}))) {
      const findPosting = await readPostings(db, shopId, rows.flatMap(partiesOf));
      for (const row of rows) replay.enter(row, findPosting);
    }
    for (const number of replay.awaitingReversal)
      replay.faults.push(`receipt ${number}: corrected or void, but never reversed`);

    for await (const clients of allPages(page => readClients(db, shopId, page))) {
      for (const {id, code, name, balances} of clients)
        replay.compareEach(`balance of client ${code} (${name})`, balances, replay.balances.get(id));
    }
    for await (const movements of allPages(page => readMovements(db, shopId, page))) {
      replay.stock = movements.map(ownStockMovedBy).reduce(addBalances, replay.stock);
    }

    const stored = new Map(
      (await db.select().from(dayTotals).where(eq(dayTotals.shopId, shopId))).map(row => [totalKey(row), row]),
    );
    for (const key of new Set([...stored.keys(), ...replay.totals.keys()])) {
      const [total, expected] = [stored.get(key) ?? NO_TOTAL, replay.totals.get(key) ?? NO_TOTAL];
      for (const figure of ['count', 'lastSeq'] as const)
        replay.compare(`total of ${key}, ${figure}`, total[figure], expected[figure]);
      for (const figure of ['in', 'out', 'owedAfter'] as const)
        replay.compareEach(`total of ${key}, ${figure}`, total[figure], expected[figure]);
    }

    const shop = theRow(await db.select().from(shops).where(eq(shops.id, shopId)));
    replay.compareEach('stock', shop.stock, replay.stock);
    replay.compareEach('owed to clients', shop.owed, replay.owed);
    replay.compare('next receipt number', shop.nextReceiptNo, replay.lastNumber + 1);
    const numbered = and(eq(receipts.shopId, shopId), gt(receipts.number, 0));
    replay.compare('count of receipts', await db.$count(receipts, numbered), replay.lastNumber);
    replay.compare('count of postings', await db.$count(postings, eq(postings.shopId, shopId)), replay.postingCount);
    return replay.faults;
  });
