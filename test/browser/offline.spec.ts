import {cardCode} from '@ayar/core/codes';

import {expect, test} from './fixtures';

let client;

test.beforeEach(async ({shop, phone, clientWith}) => {
  client = await clientWith('24 G21');
  await shop.setPrices();
  await phone.signIn(shop.owner);
  await phone.tab('Vault');
  await phone.tab('Reports');
  for (const kept of ['liabilities', 'byAsset', 'pieces', 'wrongTries'])
    await expect.poll(phone.stored).toContain(kept);
});

async function restartWithServerAway(page) {
  await page.route('**/api/**', route => route.abort());
  await page.reload();
}

test('11. Offline, after a restart with the server away', async ({shop, phone, page}) => {
  await restartWithServerAway(page);
  await phone.enter(shop.owner.staff.email);
  await expect(phone.text(/^Offline$/)).toBeVisible();
  await phone.type('Name, phone or code', 'aram');
  await expect(phone.row('Aram Karim')).toContainText('21.000 g');
  await phone.tab('New Receipt');
  await expect(phone.button('Preview')).toBeDisabled();
  await phone.tab('Vault');
  await expect(phone.row('21k gold')).toContainText('In stock24.000 g');
  await phone.tab('Reports');
  await phone.choose('Receipts');
  await phone.open('Receipt 1');
  await expect(phone.heading('Receipt 1')).toBeVisible();
  for (const step of ['Back', 'Earlier']) await phone.tap(step);
  await expect(phone.text('Not saved on this phone')).toBeVisible();

  await phone.more('Scan');
  await phone.type('Or type a code', cardCode(client.id));
  await phone.tap('Open');
  await expect(phone.group('21k gold')).toContainText('24.000 g4.8 mithqal$1,680.00');
  await expect(phone.button('Bring')).toBeDisabled();

  await page.unrouteAll();
  await expect(phone.text('The server is back. Sign in to carry on.')).toBeVisible();
});

test('five wrong passwords erase the copy, across restarts', async ({shop, phone, page}) => {
  for (const told of ['erased: 4', 'erased: 3', 'erased: 2', 'erased: 1', 'was erased']) {
    await restartWithServerAway(page);
    await phone.enter(shop.owner.staff.email, 'a wrong guess');
    await expect(phone.alert()).toContainText(told);
  }
  await phone.enter(shop.owner.staff.email);
  await expect(phone.alert()).toContainText('The server cannot be reached');
  expect(await phone.stored()).not.toMatch(/Aram Karim|wrongTries/);
});

test('signing out erases the copy', async ({phone}) => {
  await phone.signOut();
  await expect.poll(phone.stored).not.toMatch(/Aram Karim|liabilities|wrongTries/);
});

test('a password that the server has since reset erases the copy', async ({shop, phone, page}) => {
  await page.reload();
  await shop.owner('updateStaff', {params: shop.owner.staff, body: {password: 'reset for a lost phone'}});
  await phone.enter(shop.owner.staff.email);
  await expect(phone.alert()).toContainText('Account not found or disabled');
  expect(await phone.stored()).not.toMatch(/Aram Karim|wrongTries/);
});
