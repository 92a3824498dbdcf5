import {deedOf} from '@ayar/core/api/activity';
import type {Staff} from '@ayar/core/api/records';
import {found, Refusal} from '@ayar/core/refusal';
import {checkOwnerRemains} from '@ayar/core/roles';
import {and, eq} from 'drizzle-orm';

import {logActivity} from '../activity/log';
import {revokeSessions} from '../auth/sessions';
import {type Queries, theRow} from '../db/database';
import {type PageRequest, readPage} from '../db/paging';
import {staffRecord} from '../db/records';
import {staff} from '../db/schema';
import type {Writing} from '../shop/lock';

type Details = Omit<Staff, 'uid' | 'shopId'> & {passwordHash: string};

export const readTeam = (db: Queries, shopId: string): Promise<Staff[]> =>
  db.select(staffRecord).from(staff).where(eq(staff.shopId, shopId)).orderBy(staff.seq);

export const readStaff = (db: Queries, shopId: string, page: PageRequest) =>
  readPage(db.select({cursor: staff.seq, item: staffRecord}).from(staff), {
    ...page,
    by: staff.seq,
    where: eq(staff.shopId, shopId),
  });

export const readMember = async (db: Queries, shopId: string, uid: string): Promise<Staff> =>
  found((await readTeam(db, shopId)).find(member => member.uid === uid));

export async function addMember(
  writing: Writing,
  details: Omit<Details, 'active' | 'language'> & Partial<Details>,
): Promise<Staff> {
  const {tx, shopId, seq} = writing;
  const [member] = await tx
    .insert(staff)
    .values({...details, shopId, seq})
    .onConflictDoNothing({target: staff.email})
    .returning(staffRecord);
  if (!member) throw new Refusal('email_taken');
  await logActivity(writing, deedOf('staff.created', member, {after: member}));
  return member;
}

/** Disabling ends all of the member's sessions; a new password ends all but the one that set it. */
export async function changeMember(
  writing: Writing,
  uid: string,
  changes: Partial<Details>,
  ownTokenHash?: string,
): Promise<Staff> {
  const {tx, shopId} = writing;
  const before = await readMember(tx, shopId, uid);
  const after = theRow(
    await tx
      .update(staff)
      .set({name: before.name, ...changes})
      .where(and(eq(staff.shopId, shopId), eq(staff.uid, uid)))
      .returning(staffRecord),
  );
  checkOwnerRemains(await readTeam(tx, shopId));
  if (!after.active || changes.passwordHash) await revokeSessions(tx, after, after.active ? ownTokenHash : undefined);
  await logActivity(
    writing,
    deedOf('staff.changed', after, {before, after}),
    changes.passwordHash ? deedOf('staff.passwordChanged', after) : undefined,
  );
  return after;
}
