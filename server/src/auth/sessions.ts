import {hash, randomBytes} from 'node:crypto';

import type {Staff} from '@ayar/core/api/records';
import {LIMITS} from '@ayar/core/limits';
import {and, eq, lt, ne} from 'drizzle-orm';

import type {Queries} from '../db/database';
import {sessions} from '../db/schema';

const HOUR_MS = 3_600_000;
/** An ended session is remembered for longer than a phone keeps its offline copy, so the phone can learn that it was revoked. */
const REMEMBERED_HOURS = 30 * 24;

export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

const sessionsOf = (member: Staff) => and(eq(sessions.shopId, member.shopId), eq(sessions.staffId, member.uid));

export async function startSession(db: Queries, member: Staff, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const inHours = (hours: number) => new Date(now.getTime() + hours * HOUR_MS).toISOString();
  await db.delete(sessions).where(and(sessionsOf(member), lt(sessions.expiresAt, inHours(-REMEMBERED_HOURS))));
  await db.insert(sessions).values({
    shopId: member.shopId,
    staffId: member.uid,
    tokenHash: hashToken(token),
    expiresAt: inHours(LIMITS.sessionHours),
  });
  return token;
}

export async function revokeSessions(db: Queries, member: Staff, exceptTokenHash = ''): Promise<void> {
  await db
    .update(sessions)
    .set({revoked: true})
    .where(and(sessionsOf(member), ne(sessions.tokenHash, exceptTokenHash)));
}
