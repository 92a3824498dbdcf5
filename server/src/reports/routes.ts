import type {Report} from '@ayar/core/api/records';
import type {Paging} from '@ayar/core/api/requests';
import {reportTotalsOf} from '@ayar/core/ledger/totals';
import {found} from '@ayar/core/refusal';
import {monthOf, type Period, periodOfMonth, shiftDay} from '@ayar/core/text/calendar';
import {and, between, eq} from 'drizzle-orm';

import type {Context} from '../context';
import {mapPage} from '../db/paging';
import {dayTotals} from '../db/schema';
import type {Api} from '../http/api';
import {closeOf, readJournal} from '../ledger/journal';
import {lastPricesBy} from '../prices/queries';
import {readTeam} from '../staff/members';

async function readReport(
  context: Context,
  shopId: string,
  period: Period,
  {staffId, cursor, limit}: Paging & {staffId?: string},
): Promise<Report> {
  const {db} = context;
  const [start, rows, prices, team] = await Promise.all([
    closeOf(db, shopId, shiftDay(period.from, -1)),
    db
      .select()
      .from(dayTotals)
      .where(and(eq(dayTotals.shopId, shopId), between(dayTotals.day, period.from, period.to)))
      .orderBy(dayTotals.lastSeq),
    lastPricesBy(db, shopId, period.to),
    readTeam(db, shopId),
  ]);
  if (staffId) found(team.find(member => member.uid === staffId));

  // The list ends where the totals do, so a receipt issued in between is in neither.
  const end = rows.at(-1) ?? start;
  const journal = await readJournal(context, shopId, {
    span: {after: start.lastSeq, through: end.lastSeq},
    staffId,
    cursor,
    limit,
    order: 'oldest',
  });
  const counted = rows.filter(row => !staffId || row.staffId === staffId);
  return {
    ...reportTotalsOf(period, counted, {opening: start.owedAfter, closing: end.owedAfter}),
    prices,
    staff: team.filter(member => rows.some(row => row.staffId === member.uid)).map(({uid, name}) => ({uid, name})),
    ...mapPage(journal, row => row.entry),
  };
}

export function reportRoutes(api: Api, context: Context): void {
  api.handle('getDailyReport', ({caller, query: {date = caller.today, ...query}}) =>
    readReport(context, caller.shop.id, {from: date, to: date}, query),
  );
  api.handle('getMonthlyReport', ({caller, query: {month = monthOf(caller.today), ...query}}) =>
    readReport(context, caller.shop.id, periodOfMonth(month), query),
  );
}
