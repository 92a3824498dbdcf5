import {DOLLAR_PRICES} from '../support/shop';
import {expect, test} from './fixtures';

test("a waiting request shows on the client's page, asks before it is spent, and then cannot be approved", async ({
  shop,
  phone,
  clientWith,
}) => {
  const client = await clientWith('10 G21');
  const [bring] = (await shop.owner('listReceipts', {query: {}})).items;
  const request = await shop.ask(await shop.hire('accountant', 'Yousif'), bring, '7 G21');
  await phone.visit(client, shop.owner);
  await expect(phone.row('A correction to receipt 1 is waiting: −3.000 g 21k')).toBeVisible();
  await phone.tap('Take');
  await phone.type('Quantity', '8');
  await phone.tap('Preview');
  await expect(phone.button('Confirm')).toBeDisabled();
  await phone.toggle('Issue it anyway');
  await phone.tap('Confirm');
  await expect(phone.heading('Receipt 2')).toBeVisible();

  for (const step of ['Back', 'Back']) await phone.tap(step);
  await phone.more('Approvals');
  await expect(phone.alert()).toContainText('21k gold: 1.000 g short');
  await expect(phone.button('Approve')).toBeDisabled();
  for (const step of ['Reject', 'Reject']) await phone.tap(step);
  await expect(phone.alert()).toHaveText('This is required.');
  await phone.type('Reason', 'Already taken');
  await phone.tap('Reject');
  await expect(phone.text('Nothing is waiting')).toBeVisible();
  await phone.choose('Decided');
  await expect(phone.text('Rejected · by Soran')).toBeVisible();
  expect((await shop.owner('getCorrection', {params: request})).decisionNote).toBe('Already taken');
});

test('a lone owner is told that nobody could approve, and can withdraw a void', async ({shop, phone, clientWith}) => {
  await phone.visit(await clientWith('10 G21'), shop.owner);
  await phone.openReceipt(1);
  await phone.tap('Request correction');
  await expect(phone.row('Add a manager under Staff')).toBeVisible();
  await expect(phone.button('Send for approval')).toBeDisabled();
  await phone.choose('Void');
  await phone.type('Reason', 'Wrong client');
  await phone.tap('Send for approval');
  await phone.open('waiting for approval');
  await phone.tap('Withdraw');
  await expect(phone.text('Nothing is waiting')).toBeVisible();
});

test('with notifications denied only the badge tells, and a convert shows its worth then and today', async ({
  shop,
  phone,
  page,
  backThen,
}) => {
  const client = await shop.addClient();
  const convert = await backThen('2026-03-20T08:00:00Z', async then => {
    await Promise.all([then.issue('bring', client, '10 G24'), then.setPrices()]);
    return then.issue('convert', client, '10 G24 > USD');
  });
  await shop.setPrices({...DOLLAR_PRICES, perGram: {...DOLLAR_PRICES.perGram, G24: '100'}});
  await page.addInitScript(() => localStorage.setItem('permission.notifications', 'blocked'));
  await phone.signIn(shop.owner);
  await shop.ask(await shop.hire('cashier'), convert, '6 G24 > USD');

  await expect(page.getByRole('tab', {name: 'More · 1 waiting'})).toBeVisible();
  await phone.more('Approvals');
  await expect(phone.text('Worth to the client at the prices of 20/03/2026').locator('..')).toContainText(
    '$0.00 · 0 IQD',
  );
  await expect(phone.text("Worth to the client at today's prices").locator('..')).toContainText(
    '+$80.00 · +113,600 IQD',
  );
  expect(await phone.row('asks to correct').count()).toBe(0);
});

test('an alert sounds and vibrates as the settings say', async ({shop, phone, page}) => {
  await page.addInitScript(() => {
    window.felt = [];
    navigator.vibrate = () => window.felt.push('vibration');
    OscillatorNode.prototype.start = () => window.felt.push('sound');
    OscillatorNode.prototype.stop = () => undefined;
  });
  await phone.signIn(shop.owner);
  await phone.more('Notifications');
  for (const [setting, felt] of [
    ['Sound', ['vibration', 'sound']],
    ['Vibration', ['vibration']],
    ['Sound', []],
  ]) {
    await phone.tap('Send a test alert');
    await phone.open(/^Test alert/);
    expect(await page.evaluate(() => window.felt.splice(0))).toEqual(felt);
    await phone.toggle(setting);
  }
});
