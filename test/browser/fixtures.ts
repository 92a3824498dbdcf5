import {expect, test as base} from '@playwright/test';

import {openDatabase} from '../../server/src/db/database';
import {createShop} from '../../server/src/provider/shops';
import {createHttpBackend} from '../../src/api/httpBackend';
import {openShop} from '../support/shop';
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
      await run({db, backend: createHttpBackend(process.env.API_URL), createShop: details => createShop({db, clock: () => new Date()}, details)});
      await db.$client.end();
    },
    {scope: 'worker'},
  ],
  shop: async ({server}, run) => run(await openShop(server)),
  phone: ({page}, run) => provide(page, run),
  async otherPhone({browser}, run) {
    const page = await browser.newPage();
    await provide(page, run);
    await page.close();
  },
});

export {expect};
