import {type Notice, noticesAbout} from '@ayar/core/api/events';
import type {Correction, Staff} from '@ayar/core/api/records';
import {can} from '@ayar/core/roles';
import {and, eq, gt, lt, sql} from 'drizzle-orm';

import type {Queries} from '../db/database';
import {devices, notices} from '../db/schema';
import type {Writing} from '../shop/lock';
import {readTeam} from '../staff/members';

/** A request's newest notices replace its earlier ones, so a phone that was away hears of nothing already decided. */
export async function leaveNotices({tx, shopId, seq}: Writing, request: Correction): Promise<void> {
  await tx
    .delete(notices)
    .where(and(eq(notices.shopId, shopId), sql`${notices.notice} ->> 'correctionId' = ${request.id}`));
  const rows = noticesAbout(request, await readTeam(tx, shopId), seq).map(row => ({...row, shopId, seq}));
  if (rows.length > 0) await tx.insert(notices).values(rows);
}

const theDevice = ({shopId, uid}: Staff, deviceToken: string) =>
  and(eq(devices.shopId, shopId), eq(devices.staffId, uid), eq(devices.deviceToken, deviceToken));

export async function unseenNotices(db: Queries, member: Staff, deviceToken: string): Promise<Notice[]> {
  const rows = await db
    .select({notice: notices.notice})
    .from(devices)
    .innerJoin(
      notices,
      and(eq(notices.shopId, devices.shopId), eq(notices.staffId, devices.staffId), gt(notices.seq, devices.seenSeq)),
    )
    .where(theDevice(member, deviceToken))
    .orderBy(notices.seq);
  // The member's role may have changed since a notice was left.
  return rows.map(row => row.notice).filter(({kind}) => kind !== 'requested' || can(member.role, 'decideCorrections'));
}

export async function markSeen(db: Queries, member: Staff, deviceToken: string, seenSeq: number): Promise<void> {
  await db
    .update(devices)
    .set({seenSeq})
    .where(and(theDevice(member, deviceToken), lt(devices.seenSeq, seenSeq)));
}
