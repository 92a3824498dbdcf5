import {DOLLAR_PRICES} from '../support/shop';
import {expect, test} from './fixtures';

const DINAR_PRICES = {
  iqdPerMithqal: {G24: '986000', G22: '903833', G21: '862750', G18: '739500', G14: '575167', SILVER: '15000'},
  usdToIqd: '1420',
};

test('with no prices today, a manager types a dinar quote and returns to the draft', async ({
  shop,
  phone,
  clientWith,
  backThen,
}) => {
  await backThen('2026-03-20T08:00:00Z', then => then.setPrices(DINAR_PRICES));
  const client = await clientWith('500 G21');
  await phone.visit(client, await shop.hire('manager'));
  await phone.tap('Convert');
  await phone.choose('mithqal');
  await phone.tap('All');
  await expect(phone.alert()).toContainText("Set today's prices first");

  await phone.tap('Set prices');
  await phone.type('21k', '٨٦٠٬٠٠٠');
  await expect(phone.field('24k')).toHaveValue('982,857');
  await expect(phone.text('$121.1268 per gram')).toBeVisible();
  await phone.tap('Save prices');

  await expect(phone.field('Result')).toHaveValue('86,000,000');
  await phone.tap('Preview');
  await expect(phone.sheet()).toContainText('100 mithqal × 860,000 IQD = 86,000,000 IQD');
  await phone.tap('Confirm');
  await expect(phone.heading('Receipt 2')).toBeVisible();
  expect(await shop.balances(client)).toMatchObject({G21: '0.000', IQD: '86000000'});
});

test('typing the target finds the smallest source that reaches it', async ({shop, phone, clientWith}) => {
  const client = await clientWith('5000000 IQD');
  await shop.setPrices(DINAR_PRICES);
  await phone.visit(client, shop.owner);
  await phone.tap('Convert');
  await phone.choose('mithqal');
  await phone.type('Result', '5');

  // 24.9995 g is the least that rounds to 25 g, and costs 4,313,663.725 dinars.
  await expect(phone.field('Quantity')).toHaveValue('4,313,664');
  await expect(phone.group('To')).toContainText('Gives 25.000 g');
  await phone.tap('Swap the sides');
  await expect(phone.field('Result')).toHaveValue('4,313,750');
  await phone.tap('Swap the sides');
  await phone.confirm();
  await expect(phone.heading('Receipt 2')).toBeVisible();
  expect(await shop.balances(client)).toMatchObject({G21: '25.000', IQD: '686336'});
});

test('a price change under an open preview saves nothing until it has been seen and confirmed', async ({
  shop,
  phone,
  clientWith,
}) => {
  const client = await clientWith('10 G21');
  await shop.setPrices();
  await phone.visit(client, await shop.hire('cashier'));
  await phone.tap('Convert');
  await phone.type('Quantity', '10');
  await phone.tap('Preview');
  await shop.setPrices({...DOLLAR_PRICES, usdToIqd: '1500'});
  await expect(phone.field('Result')).toHaveValue('1,050,000');
  await expect(phone.sheet()).toContainText('+994,000 IQD');
  await phone.tap('Confirm');

  await expect(phone.group('Was')).toContainText('994,000 IQD');
  await expect(phone.group('Now')).toContainText('1,050,000 IQD');
  expect((await shop.balances(client)).IQD).toBe('0');
  await phone.tap('Confirm');
  await expect(phone.heading('Receipt 2')).toBeVisible();
  expect((await shop.balances(client)).IQD).toBe('1050000');
});

test('a failed fetch says so, and a late one does not overwrite typing', async ({shop, phone, page}) => {
  await phone.signIn(shop.owner);
  await phone.open('21k per mithqal');
  await page.route(
    '**/prices/spot',
    route => route.fulfill({status: 503, json: {code: 'feed_away', message: 'The feed is away.'}}),
    {times: 1},
  );
  await phone.tap('Fetch');
  await expect(phone.alert()).toHaveText('The feed is away.');
  await expect(phone.field('24k')).toHaveValue('');

  await page.route('**/prices/spot', route => phone.type('Silver', '2.2').then(() => route.continue()));
  await phone.tap('Fetch');
  await expect(phone.field('24k')).toHaveValue('138.216');
  await expect(phone.field('Silver')).toHaveValue('2.2');
  await expect(phone.field('Dinars for $100')).toHaveValue('');
  await phone.tap('Save prices');
  await expect(phone.alert()).toHaveText('Dollar rate: Enter a number.');
});

test('one extra zero is asked about before it is saved', async ({shop, phone}) => {
  const {id} = await shop.setPrices();
  await phone.signIn(shop.owner);
  await phone.open('21k per mithqal');
  await phone.toggle('Purities follow by karat');
  await phone.type('18k', '600');
  await phone.tap('Save prices');
  await expect(phone.sheet()).toContainText(
    '18k gold moved +900.0%, from $60.00 to $600.00.18k gold costs more than 21k gold.',
  );
  expect((await shop.owner('getTodaysPrices')).today.id).toBe(id);
  await phone.tap('Save anyway');
  await expect(phone.text('Prices saved')).toBeVisible();
  expect((await shop.owner('getTodaysPrices')).today.perGram).toMatchObject({G18: '600.0000', G21: '70.0000'});
});
