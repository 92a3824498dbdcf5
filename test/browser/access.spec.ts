import {seriousFaults} from './axe';
import {expect, test} from './fixtures';
import {tour} from './tour';

// `npm run pictures` checks the other languages, and the dark look.
test('axe finds nothing serious on any screen', async ({phone, page}) => {
  test.setTimeout(360_000);
  await tour(phone, {language: 'ku'}, async name => expect.soft(await seriousFaults(page), name).toEqual([]));
});

test('axe finds nothing serious on the verify page', async ({shop, phone, page}) => {
  const {verifyUrl} = await shop.issue('bring', await shop.addClient(), '2 mithqal G21');
  await page.goto(verifyUrl);
  await page.getByRole('link', {name: 'کوردی'}).click();
  await expect(phone.heading('ئەم پسوڵەیە ڕەسەنە')).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);
});
