import {type Deed, worthLogging} from '@ayar/core/api/activity';
import {eq} from 'drizzle-orm';

import type {Queries} from '../db/database';
import {type PageRequest, readPage} from '../db/paging';
import {activityRecord} from '../db/records';
import {activity} from '../db/schema';
import type {Writing} from '../shop/lock';

export async function logActivity({tx, shopId, seq, now, by}: Writing, ...deeds: [Deed, Deed?]): Promise<void> {
  const rows = deeds.flatMap((deed, index) =>
    deed && worthLogging(deed) ? {...deed, shopId, seq: seq - 1 + index, at: now, by: by?.uid, byName: by?.name} : [],
  );
  if (rows.length > 0) await tx.insert(activity).values(rows);
}

export const readActivity = (db: Queries, shopId: string, page: PageRequest) =>
  readPage(db.select({cursor: activity.seq, item: activityRecord}).from(activity), {
    ...page,
    by: activity.seq,
    where: eq(activity.shopId, shopId),
  });
