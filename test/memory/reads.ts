import {deedOf} from '@ayar/core/api/activity';
import {changesPage, revisionSince} from '@ayar/core/api/directory';
import type {Correction, Report} from '@ayar/core/api/records';
import {EXPORT_FORMAT_VERSION, type Parsed, PRICE_CHART_DAYS} from '@ayar/core/api/routes';
import {readToken} from '@ayar/core/codes';
import {ASSETS, NO_BALANCES} from '@ayar/core/ledger/assets';
import {disputesFor} from '@ayar/core/ledger/corrections';
import {todaysPricesOf} from '@ayar/core/ledger/priceSets';
import {addBalances, ownStockMovedBy, reportTotalsOf, stockMovedBy, totalOf, vaultOf} from '@ayar/core/ledger/totals';
import {found} from '@ayar/core/refusal';
import {can} from '@ayar/core/roles';
import {monthOf, type Period, periodOfMonth, shiftDay} from '@ayar/core/text/calendar';

import {type Books, byId, type Handlers, type JournalRow, log, paged, type Visit} from './books';

type Filter = Partial<Parsed<'getStatement'>['query']>;

const netOf = (rows: JournalRow[]) =>
  totalOf(
    rows.flatMap(row => row.effects),
    'net',
  );

const endsOf = (rows: JournalRow[], {from = '', to = '9999'}: Filter) => ({
  opening: netOf(rows.filter(row => row.day < from)),
  closing: netOf(rows.filter(row => row.day <= to)),
});

const matches = ({day, entry, effects}: JournalRow, {from = day, to = day, type, asset}: Filter) =>
  from <= day &&
  day <= to &&
  (!type || entry.receipt.type === type) &&
  effects.some(effect => !asset || effect.asset === asset);

/** The journal as one client sees it, with the balances after each entry. */
function accountOf(books: Books, clientId: string) {
  const {id} = byId(books.clients, clientId);
  let balances = NO_BALANCES;
  return books.journal.flatMap((row, index) => {
    const effects = ASSETS.flatMap(asset =>
      row.effects.filter(effect => effect.clientId === id && effect.asset === asset),
    );
    if (effects.length === 0) return [];
    balances = addBalances(balances, totalOf(effects, 'net'));
    return {
      ...row,
      seq: index + 1,
      effects,
      movements: effects.map(({asset, net}) => ({asset, amount: net, balance: balances[asset]})),
    };
  });
}

const lastOfEachDay = <Item extends {date: string}>(items: Item[]) => [
  ...new Map(items.map(item => [item.date, item])).values(),
];

function reportOf(books: Books, period: Period, query: Parsed<'getDailyReport'>['query']): Report {
  const {staffId} = query;
  if (staffId) found(books.team.find(member => member.uid === staffId));
  const inPeriod = books.journal.filter(row => matches(row, period));
  const rows = inPeriod.filter(row => !staffId || row.staffId === staffId);
  const totals = rows.map(({day, entry, effects}) => ({
    day,
    type: entry.receipt.type,
    count: entry.kind === 'receipt' ? 1 : 0,
    in: totalOf(effects, 'in'),
    out: totalOf(effects, 'out'),
  }));
  return {
    ...reportTotalsOf(period, totals, endsOf(books.journal, period)),
    prices: books.priceSets.filter(set => set.date <= period.to).at(-1) ?? null,
    staff: books.team
      .filter(member => inPeriod.some(row => row.staffId === member.uid))
      .map(({uid, name}) => ({uid, name})),
    ...paged(
      rows.map(row => row.entry),
      query,
      'oldest',
    ),
  };
}

const visibleTo = ({staff}: Visit, request: Correction) =>
  can(staff.role, 'decideCorrections') || request.requestedBy === staff.uid;

export const reads = {
  health: () => undefined,
  getShop: (_, {shop}) => shop,
  listActivity: ({query}, {books}) => paged(books.activity, query, 'newest'),

  listClients: ({query}, {books}) => paged(books.clients, query, 'oldest'),
  getClient: ({params}, {books}) => byId(books.clients, params.id),
  getClientChanges({query}, {books}) {
    const since = revisionSince(query.since, books);
    const changed = [...books.revisions]
      .filter(([, revision]) => revision > since)
      .map(([id, revision]) => ({id, revision, client: books.clients.find(client => client.id === id)}))
      .sort((a, b) => a.revision - b.revision);
    const kept = changed.flatMap(({client, revision}) => (client ? {client, revision} : []));
    const {page, reached} = changesPage(kept, {since, limit: query.limit, now: books});
    return {...page, deletedIds: changed.filter(row => !row.client && row.revision <= reached).map(row => row.id)};
  },
  getStatement({params, query}, {books}) {
    const rows = accountOf(books, params.id);
    const {items, nextCursor} = paged(rows, query, query.order, row => matches(row, query));
    const shown = items.map(row => ({
      ...row.entry,
      movements: row.movements.filter(({asset}) => !query.asset || asset === query.asset),
    }));
    return {...endsOf(rows, query), items: shown, nextCursor};
  },
  getHolding: ({params}, {books}) => ({
    days: lastOfEachDay(
      accountOf(books, params.id).flatMap(row =>
        row.movements.filter(({asset}) => asset === params.asset).map(({balance}) => ({date: row.day, balance})),
      ),
    ),
  }),

  getTodaysPrices: (_, visit) => todaysPricesOf(visit),
  getDailyPrices: (_, {books, today}) => ({
    items: lastOfEachDay(books.priceSets.filter(set => set.date > shiftDay(today, -PRICE_CHART_DAYS))),
  }),
  getSpot: (_, {now}) => ({goldUsdPerOunce: '4299', silverUsdPerOunce: '65.5', at: now}),
  listPrices: ({query}, {books}) => paged(books.priceSets, query, 'newest'),

  getReceipt: ({params}, {books}) => byId(books.receipts, params.id),
  listReceipts({query: {clientId, number, token, ...query}}, {books}) {
    const receipts = (clientId ? accountOf(books, clientId) : books.journal)
      .filter(row => row.entry.kind === 'receipt' && matches(row, query))
      .map(row => row.entry.receipt);
    return paged(
      receipts,
      query,
      'newest',
      receipt => (!number || receipt.number === number) && (!token || receipt.verifyToken === readToken(token)),
    );
  },

  listCorrections: ({query: {status, ...query}}, visit) =>
    paged(
      visit.books.corrections,
      query,
      'newest',
      request =>
        visibleTo(visit, request) &&
        (status === 'decided' ? request.status !== 'pending' : !status || request.status === status),
    ),
  getCorrection: ({params}, visit) =>
    byId(
      visit.books.corrections.filter(request => visibleTo(visit, request)),
      params.id,
    ),
  getDisputes: (_, {books, staff}) =>
    disputesFor(
      staff,
      books.corrections.filter(request => request.status === 'pending'),
      books.team,
    ),

  getVault(_, {books}) {
    const crossed = books.journal.map(({entry, effects}) => stockMovedBy({type: entry.receipt.type, effects}));
    return vaultOf(
      [...crossed, ...books.vaultMovements.map(ownStockMovedBy)].reduce(addBalances, NO_BALANCES),
      netOf(books.journal),
    );
  },
  listMovements: ({query}, {books}) =>
    paged(books.vaultMovements, query, 'newest', ({asset}) => !query.asset || asset === query.asset),

  getDailyReport: ({query}, {books, today}) =>
    reportOf(books, {from: query.date ?? today, to: query.date ?? today}, query),
  getMonthlyReport: ({query}, {books, today}) => reportOf(books, periodOfMonth(query.month ?? monthOf(today)), query),

  exportAll(_, visit) {
    const {books, now} = visit;
    log(visit, deedOf('shop.exported', books.shop));
    const {shop, team: staff, clients, priceSets, receipts, corrections, vaultMovements, activity} = books;
    const postings = clients.flatMap(({id: clientId}) =>
      accountOf(books, clientId).flatMap(({seq, entry: {kind, at, receipt}, movements}) =>
        movements.map(({asset, amount, balance}) => ({
          clientId,
          seq,
          asset,
          kind,
          receiptId: receipt.id,
          at,
          amount,
          balanceAfter: balance,
        })),
      ),
    );
    const lists = {staff, clients, priceSets, receipts, corrections, vaultMovements, postings, activity};
    return {formatVersion: EXPORT_FORMAT_VERSION, exportedAt: now, shop, ...lists, complete: true};
  },
} satisfies Partial<Handlers>;
