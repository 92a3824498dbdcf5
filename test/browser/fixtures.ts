import {expect, test as base} from '@playwright/test';

import {openDatabase} from '../../server/src/db/database';
import {createShop} from '../../server/src/provider/shops';
import {createHttpBackend} from '../../src/api/httpBackend';
import {startTestServer} from '../support/backends';
import {enterShop, openShop} from '../support/shop';
import {phoneOn} from './phone';

async function provide(page, run) {
  const phone = phoneOn(page);
  await run(phone);
  expect(phone.faults).toEqual([]);
}

/** Each test has a new shop on the real server, and fails if a phone logs an error. */
export const test = base.extend({
  server: [
    async ({playwright: _playwright}, run) => {
      const db = openDatabase(process.env.TEST_DATABASE_URL, 2);
      await run({
        db,
        backend: createHttpBackend(process.env.API_URL),
        createShop: details => createShop({db, clock: () => new Date()}, details),
      });
      await db.$client.end();
    },
    {scope: 'worker'},
  ],
  shop: async ({server}, run) => run(await openShop(server)),
  clientWith: ({shop}, run) =>
    run(async lines => {
      const client = await shop.addClient();
      await shop.issue('bring', client, lines);
      return client;
    }),
  /** Works in the shop at an earlier time, through a second server whose clock stands there. */
  backThen: ({shop}, run) =>
    run(async (time, work) => {
      const server = await startTestServer({clock: () => new Date(time)});
      return enterShop(server.backend, shop.owner.staff.email).then(work).finally(server.stop);
    }),
  phone: ({page}, run) => provide(page, run),
  async otherPhone({browser}, run) {
    const page = await browser.newPage();
    await provide(page, run);
    await page.close();
  },
});

export {expect};
