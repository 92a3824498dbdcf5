import {pagesOf, sharePaper, workbookOf} from './files';
import {expect, test} from './fixtures';

const PRICES = {
  perGram: {G24: '136', G22: '124.6667', G21: '119', G18: '102', G14: '79.3333', SILVER: '2.1'},
  usdToIqd: '1450',
};

// Every expected figure here was worked out apart from `core`: 105 g × 119 = 12,495, × 1,450 = 18,117,750, and so on.
test('a client sees every holding in grams, mithqal, dollars and dinars', async ({shop, phone, clientWith}) => {
  await clientWith(['50 G24', '21 mithqal G21', '6 G18', '2450 USD', '1750000 IQD']);
  await phone.signIn(shop.owner);
  await expect(phone.row('Aram Karim')).toContainText(/146\.375 g.*\$2,450\.00 · 1,750,000 IQD/);
  await phone.open('Aram Karim');
  await expect(phone.text('Total value: no prices yet')).toBeVisible();
  await expect(phone.group('24k gold')).toContainText('10 mithqal——');

  await shop.setPrices(PRICES);
  await expect(phone.group('24k gold')).toContainText('50.000 g10 mithqal$6,800.009,860,000 IQD');
  await expect(phone.group('21k gold')).toContainText('105.000 g21 mithqal$12,495.0018,117,750 IQD');
  await expect(phone.group('18k gold')).toContainText('6.000 g1.2 mithqal$612.00887,400 IQD');
  await expect(phone.group('Dollars')).toContainText('$2,450.00Dollars3,552,500 IQD');
  await expect(phone.group('Dinars')).toContainText('1,750,000 IQDDinars$1,206.90');
  for (const text of ["Total value at today's prices", '$23,563.90', '34,167,650 IQD'])
    await expect(phone.text(text)).toBeVisible();
  await expect(phone.row('Gold as 24k')).toContainText(/146\.375 g.*29\.275 mithqal/);
  await phone.open('Gold as 24k');
  await expect(phone.row('Gold as 21k')).toContainText(/167\.286 g.*33\.457 mithqal/);

  await phone.group('18k gold').click();
  for (const text of ['6.000 g × $102.00 = $612.00', '$612.00 × 1,450 = 887,400 IQD'])
    await expect(phone.text(text)).toBeVisible();
  await expect(phone.row('Receipt 1')).toContainText('+6.000 gBalance 6.000 g');
  await phone.tap('Take');
  await expect(phone.button('Asset · 18k gold')).toBeVisible();
});

test('history filters, and the statement says what was held on 21 March', async ({shop, phone, backThen}) => {
  const [aram, shilan] = [await shop.addClient(), await shop.addClient('Shilan Omar')];
  await backThen('2026-03-20T08:00:00Z', then =>
    Promise.all([then.issue('bring', aram, '10 G21'), then.setPrices(PRICES)]),
  );
  await backThen('2026-03-21T20:59:00Z', then => then.issue('take', aram, '2.5 G21'));
  await backThen('2026-03-21T21:00:00Z', then => then.issue('bring', shilan, '90 USD'));
  await shop.issue('transfer', shilan, '40 USD', {to: aram});

  await phone.visit(aram, shop.owner);
  await expect(phone.text('Total value at the prices of 20/03/2026')).toBeVisible();
  await phone.choose('History');
  await expect(phone.row('Receipt 4')).toContainText(/From Shilan Omar.*\+\$40\.00/);
  await phone.tap('Filter');
  await phone.choose('Take');
  await phone.tap('Show');
  await expect(phone.page.getByRole('button', {name: /^Receipt \d/})).toHaveText([
    /21\/03\/2026 23:59.*−2\.500 gBalance 7\.500 g/,
  ]);

  await phone.tap('Statement');
  await phone.pickDay(/^From /, '2026-03-21');
  await phone.pickDay(/^To /, '2026-03-21');
  await expect(phone.group('21k gold')).toContainText(
    'Opening balance10.000 g2 mithqalClosing balance7.500 g1.5 mithqal',
  );
  await expect(phone.group('Dollars')).toBeHidden();
  expect(workbookOf(await phone.share('Export to Excel')).rows).toMatchObject([
    [{Receipt: 2, Quantity: -2.5, Balance: 7.5}],
    [{'Opening balance': 10, 'Closing balance': 7.5}],
  ]);
});

test('a long statement is an A4 PDF with its headings on every page', async ({shop, phone}) => {
  const client = await shop.addClient('W'.repeat(120));
  for (let count = 0; count < 60; count++) await shop.issue('bring', client, '1 G21');
  await phone.visit(client, shop.owner);
  await phone.open('Statement');
  const paper = await sharePaper(phone);
  expect(await pagesOf(paper)).toEqual(Array(3).fill([210, 297]));
  expect([paper.body.match(/<thead>/g).length, paper.body.includes('60.000 g')]).toEqual([3, true]);
});

test('the list is searched and sorted on the phone, and follows other phones by itself', async ({shop, phone}) => {
  const expectClients = patterns => phone.expectRows(/24k 10\d\d/, patterns);
  const sherko = await shop.addClient('شێرکۆ', {phone: '07501234567'});
  await phone.signIn(shop.owner);
  await expectClients([/شێرکۆ/]);
  for (const name of ['محمد', 'محەممەد']) await shop.addClient(name);

  for (const [typed, found] of [
    ['محمد', [/محمد/, /محەممەد/]],
    ['شيركو', [/شێرکۆ/]],
    ['١٠٠٢', [/محمد/]],
    ['+964 750 123 4567', [/شێرکۆ/]],
  ]) {
    await phone.type('Name, phone or code', typed);
    await expectClients(found);
  }
  await phone.tap('Clear');
  await shop.issue('bring', sherko, '1 G24');
  await shop.issue('bring', await shop.addClient('Aram'), '1 G18');
  await expectClients([/Aram/, /شێرکۆ1\.000 g/, /محەممەد/, /محمد/]);
  await phone.tap('Recent first');
  await phone.choose('Largest holding');
  await expectClients([/1001/, /1004/, /1002/, /1003/]);
});

test('a repeated name is pointed out; a new client can be deleted, and one with receipts archived and restored', async ({
  shop,
  phone,
  clientWith,
}) => {
  await clientWith('3 G21');
  await phone.signIn(shop.owner);
  await phone.tap('Add');
  await phone.tap('Save');
  await expect(phone.alert()).toHaveText('This is required.');
  await phone.type('Name', 'aram karim');
  await phone.open('Another client has this name: Aram Karim · 1001');
  await expect(phone.group('21k gold')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Save');
  for (const step of ['Client options', 'Delete', 'Delete']) await phone.tap(step);
  await expect(phone.text(/^1 client$/)).toBeVisible();

  await phone.open('1001');
  for (const step of ['Client options', 'Archive']) await phone.tap(step);
  await expect(phone.sheet()).toContainText(/still owes.*3\.000 g/);
  await phone.tap('Archive');
  await expect(phone.text('This client is archived')).toBeVisible();
  for (const step of ['Back', 'Show archived (1)']) await phone.tap(step);
  await phone.open('1001');
  for (const step of ['Client options', 'Restore', 'Restore']) await phone.tap(step);
  await expect(phone.button('Bring')).toBeVisible();
});
