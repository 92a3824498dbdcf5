import {workbookOf} from './files';
import {expect, test} from './fixtures';

test("the vault marks a shortfall, which the shop's own stock covers", async ({shop, phone, clientWith}) => {
  await shop.setPrices();
  await shop.issue('convert', await clientWith('10 G24'), '10 G24 > USD');
  await phone.signIn(shop.owner);
  await phone.tab('Vault');
  await expect(phone.row('24k gold')).toContainText(/\+10\.000 g2 mithqal.*\+\$800\.00 · \+1,136,000 IQD/);
  await expect(phone.row('Dollars')).toContainText(/−\$800\.00.*Short/);
  await phone.open('Dollars');
  await expect(phone.row('Aram Karim')).toContainText('$800.00');

  await phone.choose("Shop's own stock");
  await phone.tap('Record a movement');
  await phone.type('Quantity', '1,000');
  await phone.type('Note', 'From the bank');
  await phone.tap('Save');
  await expect(phone.text('+$200.00')).toBeVisible();
  await expect(phone.text('From the bank')).toBeVisible();
});

test("a month's chart opens a day, which filters by staff and exports reversals, real dates and text as typed", async ({
  shop,
  phone,
  backThen,
}) => {
  const name = '=1+1 _x0041_';
  const client = await shop.addClient(name, {phone: '07501234567'});
  await backThen('2026-03-20T21:30:00Z', async then => {
    const dana = await then.hire('cashier', 'Dana');
    await then.decide(
      then.owner,
      await then.ask(dana, await then.issue('bring', client, '100 G21', {by: dana}), '10 G21'),
    );
  });
  await phone.signIn(shop.owner);
  await phone.tab('Reports');
  await phone.choose('Monthly');
  await phone.open(/^\w+ \d{4}$/);
  while (!(await phone.sheet().innerText()).includes('2026')) await phone.tap('Earlier');
  await phone.tap('March');
  await phone.tap('21 March 2026 · 2 receipts');
  await phone.choose('Receipts');
  await phone.expectRows(/^Receipt \d/, [/\+100\.000 g/, /Reversal.*−100\.000 g/, /\+10\.000 g/]);

  const {book, sheets, rows} = workbookOf(await phone.share('Export to Excel'));
  expect(book.SheetNames).toEqual(['Receipts', 'Lines', 'Totals']);
  expect(rows[0].map(row => row['21k gold (g) · In'])).toEqual([100, -100, 10]);
  expect(sheets[0]).toMatchObject({B2: {t: 'n', w: '21/03/2026 00:30'}, E2: {t: 's', v: name}, K2: {w: '100.000'}});
  expect(sheets[0].E2.f).toBeUndefined();

  await phone.tap('All staff');
  await phone.choose('Dana');
  await phone.expectRows(/^Receipt \d/, [/\+100\.000 g/]);
  await phone.tab('More');
  await phone.choose('کوردی');
  const clients = workbookOf(await phone.share('هەموو کڕیاران'));
  expect(clients.book.Workbook.Views[0].RTL).toBe(true);
  expect(clients.sheets[0]).toMatchObject({
    B1: {v: 'ناو'},
    A2: {t: 's', v: '1001'},
    C2: {t: 's', v: '07501234567'},
    H2: {t: 'n', v: 10},
  });
});

test('a broken full export is reported and never offered; a whole one ends in the share sheet', async ({
  shop,
  phone,
  page,
  clientWith,
}) => {
  await clientWith('10 G21');
  await phone.signIn(shop.owner);
  await phone.more('Full export');
  const shared = [];
  page.on('download', download => shared.push(download));
  await page.route(
    '**/export/full',
    async route => route.fulfill({body: (await (await route.fetch()).text()).slice(0, -1)}),
    {times: 1},
  );
  await phone.tap('Export everything');
  await expect(phone.alert()).toContainText('The download broke off');

  const {bytes} = await phone.share('Export everything');
  expect(JSON.parse(bytes)).toMatchObject({clients: [{name: 'Aram Karim'}], receipts: [{number: 1}]});
  await expect(phone.text(/^Done: ayar-export/)).toBeVisible();
  expect(shared).toHaveLength(1);
});
