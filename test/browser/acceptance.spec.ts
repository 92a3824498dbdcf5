import {chromiumOptions} from '../../dev/chromium';
import {pagesOf, sharePaper, workbookOf} from './files';
import {expect, test} from './fixtures';
import {phoneOn} from './phone';

test('1. Empty shop', async ({shop, phone}) => {
  await phone.signIn(shop.owner);
  await expect(phone.text('No clients yet — add your first client')).toBeVisible();
  await phone.tap('Add');
  await phone.type('Name', 'Test Client');
  await phone.tap('Save');

  await expect(phone.heading('Test Client')).toBeVisible();
  await expect(phone.row('Gold as 24k')).toContainText('0.000 g');
  await expect(phone.group('Dollars')).toContainText('$0.00');
  await expect(phone.group('Dinars')).toContainText('0 IQD');
  const {items} = await shop.owner('listClients', {query: {}});
  expect(items.map(client => Object.values(client.balances).map(Number))).toEqual([Array(8).fill(0)]);
});

test('2. Mithqal deposit', async ({shop, phone}) => {
  await shop.addClient();
  await phone.signIn(shop.owner);
  await phone.tab('New Receipt');
  await phone.open('Choose a client');
  await phone.open('Aram Karim');
  await phone.choose('mithqal');
  await phone.type('Quantity', '2');
  await phone.confirm();

  await expect(phone.heading('Receipt 1')).toBeVisible();
  await phone.open('Aram Karim');
  await expect(phone.group('21k gold')).toContainText('10.000 g2 mithqal');
});

test('3. Overdraw', async ({shop, phone, clientWith}) => {
  const client = await clientWith('5 G18');
  await phone.visit(client, shop.owner);
  await phone.tap('Take');
  await phone.type('Quantity', '6');

  await expect(phone.alert()).toHaveText('18k gold: 1.000 g short. Aram Karim holds 5.000 g.');
  await expect(phone.button('Preview')).toBeDisabled();
  expect((await shop.balances(client)).G18).toBe('5.000');
});

test('4. Convert', async ({shop, phone, clientWith}) => {
  const client = await clientWith('10 G24');
  await phone.signIn(shop.owner);
  await phone.tap("Set today's prices");
  await phone.type('24k', '80');
  await phone.type('Silver', '1');
  await phone.type('Dinars for $100', '142,000');
  await phone.tap('Save prices');
  await phone.open('Aram Karim');
  await phone.tap('Convert');
  await phone.pickAsset('Dollars');
  await phone.type('Quantity', '10');
  await phone.confirm();

  await expect(phone.heading('Receipt 2')).toBeVisible();
  await expect(phone.group('Dollars')).toContainText('+$800.00');
  await expect(phone.group('24k gold')).toContainText('−10.000 g');
  expect(await shop.balances(client)).toMatchObject({G24: '0.000', USD: '800.00'});
});

test('5. Transfer', async ({shop, phone, clientWith}) => {
  const [a, b] = [await clientWith('100 USD'), await shop.addClient('Shilan Omar')];
  await phone.visit(a, shop.owner);
  await phone.tap('Transfer');
  await phone.open('Choose who receives it');
  await phone.open('Shilan Omar');
  await phone.type('Quantity', '40');
  await phone.confirm();

  await expect(phone.heading('Receipt 2')).toBeVisible();
  await expect(phone.row('Aram Karim')).toContainText('From');
  await expect(phone.row('Shilan Omar')).toContainText('To');
  expect([(await shop.balances(a)).USD, (await shop.balances(b)).USD]).toEqual(['60.00', '40.00']);
});

test('6. Correction approval', async ({shop, phone: cashier, otherPhone: manager, clientWith}) => {
  const client = await clientWith('1 mithqal G21');
  await manager.signIn(await shop.hire('manager', 'Lana'));
  await cashier.visit(client, await shop.hire('cashier', 'Dana'));
  await cashier.openReceipt(1);
  await cashier.requestCorrection('2');

  await expect(manager.page.getByRole('tab', {name: 'More · 1 waiting'})).toBeVisible();
  await manager.open('Dana asks to correct receipt 1');
  await expect(manager.group('Original')).toContainText('5.000 g');
  await expect(manager.group('Proposed')).toContainText('10.000 g');
  await manager.tap('Approve');

  await expect(cashier.text(/^Corrected$/)).toBeVisible();
  await cashier.open('Lana approved the correction of receipt 1');
  await cashier.tap('Replaced by receipt 2');
  await expect(cashier.button('Replaces receipt 1')).toBeVisible();
  expect((await shop.balances(client)).G21).toBe('10.000');
});

test('7. No self-approval', async ({shop, phone, clientWith}) => {
  await phone.visit(await clientWith('10 G21'), await shop.hire('manager'));
  await phone.openReceipt(1);
  await phone.requestCorrection('9');
  await phone.open('waiting for approval');

  await expect(phone.button('Approve')).toBeDisabled();
  await expect(phone.text('Another owner or manager must decide your request.')).toBeVisible();
});

test('8. Scan receipt', async ({shop, phone, otherPhone: stranger, clientWith, playwright}, info) => {
  await phone.visit(await clientWith('10 G21'), shop.owner);
  await phone.openReceipt(1);
  const picture = info.outputPath('receipt.mjpeg');
  await stranger.page.setViewportSize({width: 604, height: 1200});
  await stranger.page.setContent(`${(await sharePaper(phone)).html}<style>html{zoom:2}</style>`);
  await stranger.page.screenshot({path: picture, type: 'jpeg'});

  const {executablePath, args} = chromiumOptions();
  const camera = [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${picture}`,
  ];
  const browser = await playwright.chromium.launch({executablePath, args: [...args, ...camera]});
  const scanner = phoneOn(await browser.newPage());
  await scanner.signIn(shop.owner);
  await scanner.tap('Scan card');
  await expect(scanner.heading('Receipt 1')).toBeVisible();
  await browser.close();

  const [receipt] = (await shop.owner('listReceipts', {query: {}})).items;
  await stranger.page.goto(receipt.verifyUrl);
  await expect(stranger.heading('This receipt is genuine')).toBeVisible();
  await expect(stranger.text('10.000 g')).toBeVisible();
});

test('9. Print and share', async ({shop, phone, clientWith}) => {
  await phone.visit(await clientWith('10 G21'), shop.owner);
  await phone.openReceipt(1);
  await phone.choose('A5');
  const file = await phone.share('Share PDF');
  expect([file.name, await pagesOf(file)]).toEqual(['receipt-1.pdf', [[148, 210]]]);
});

test('10. Daily report export', async ({shop, phone, clientWith}) => {
  const client = await clientWith(['10.25 G21', '300 USD']);
  await shop.issue('bring', client, '4 mithqal G21');
  await shop.issue('take', client, ['0.125 G21', '49.5 USD']);
  await phone.signIn(await shop.hire('accountant'));
  await phone.tab('Reports');
  await expect(phone.group('Bring')).toContainText(/2 receipts.*\+30\.250 g.*\+\$300\.00/);
  await expect(phone.group('Take')).toContainText(/1 receipt.*−0\.125 g.*−\$49\.50/);

  const [rows] = workbookOf(await phone.share('Export to Excel')).rows;
  const sum = heading => rows.reduce((total, row) => total + (row[heading] ?? 0), 0);
  expect(rows).toHaveLength(3);
  expect(['21k gold (g) · In', 'Dollars · In', '21k gold (g) · Out', 'Dollars · Out'].map(sum)).toEqual([
    30.25, 300, 0.125, 49.5,
  ]);
});

test('11. Offline', async ({shop, phone, context, clientWith}) => {
  await clientWith('24 G21');
  await phone.signIn(shop.owner);
  await expect(phone.row('Aram Karim')).toBeVisible();
  await context.setOffline(true);

  await phone.tab('New Receipt');
  await expect(phone.text(/^Offline$/)).toBeVisible();
  await expect(phone.button('Preview')).toBeDisabled();
  await expect(phone.field('Quantity')).toBeHidden();
  await phone.tab('Clients');
  await expect(phone.row('Aram Karim')).toContainText('21.000 g');

  await context.setOffline(false);
  await phone.tab('New Receipt');
  await expect(phone.field('Quantity')).toBeVisible();
});

test('12. Language', async ({shop, phone, page}) => {
  await shop.owner('updateShop', {body: {name: 'ذهب القيصرية'}});
  await phone.signIn(await shop.hire('owner', 'سوران'));
  const firstTabAt = async () => (await page.getByRole('tab').first().boundingBox()).x;
  expect(await firstTabAt()).toBeLessThan(50);
  await phone.tab('More');
  await phone.choose('العربية');

  await expect(phone.heading('المزيد')).toBeVisible();
  expect(await firstTabAt()).toBeGreaterThan(280);
  for (const tab of ['الزبائن', 'وصل جديد', 'القاصة', 'التقارير', 'المزيد']) {
    await phone.tab(tab);
    await expect(phone.heading(tab)).toBeVisible();
    expect((await page.locator('main').innerText()).replace(/English|Excel|\S+@\S+/g, '')).not.toMatch(/[A-Za-z]/);
  }
  await page.reload();
  await expect(phone.button('تسجيل الدخول')).toBeVisible();
});
