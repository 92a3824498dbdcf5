import type {Context} from '../context';
import {devices} from '../db/schema';
import type {Api} from '../http/api';

export function deviceRoutes(api: Api, {db}: Context): void {
  // A new device hears what happens from now on; a known one keeps its place and catches up.
  api.handle('registerDevice', async ({caller: {staff, books, now}, body: {deviceToken, platform}}) => {
    await db
      .insert(devices)
      .values({
        shopId: staff.shopId,
        staffId: staff.uid,
        deviceToken,
        platform,
        registeredAt: now,
        seenSeq: books.revision,
      })
      .onConflictDoUpdate({
        target: [devices.shopId, devices.staffId, devices.deviceToken],
        set: {platform, registeredAt: now},
      });
    return {uid: staff.uid, platform, registeredAt: now};
  });
}
