import {cardCode} from '@ayar/core/codes';

import {openShop} from '../support/shop';
import {pagesOf, sharePaper} from './files';
import {expect, test} from './fixtures';

test('a client added from the picker gets a receipt of two lines and a note, and the asset is remembered', async ({
  shop,
  phone,
}) => {
  await phone.signIn(await shop.hire('cashier'));
  await phone.tab('New Receipt');
  await phone.open('Choose a client');
  await phone.tap('Add');
  await phone.type('Name', 'Noor Salim');
  await phone.tap('Save');
  await phone.pickAsset('Silver');
  await phone.type('Quantity', '1,250');
  await expect(phone.alert()).toContainText('This could be 1.25 or 1250');
  await phone.type('Quantity', '١٢٫٥');
  await phone.tap('Add a line');
  await phone.pickAsset('Dinars');
  await phone.type('Quantity', '250.000');
  await phone.tap('Add a note');
  await phone.type('Note', 'Brought by her son');
  await phone.confirm();

  await expect(phone.heading('Receipt 1')).toBeVisible();
  expect((await shop.owner('listReceipts', {query: {}})).items).toMatchObject([
    {
      client: {name: 'Noor Salim'},
      note: 'Brought by her son',
      lines: [
        {asset: 'SILVER', qtyGrams: '12.500'},
        {asset: 'IQD', amount: '250000'},
      ],
    },
  ]);
  await phone.tap('Back');
  await expect(phone.button('Asset · Silver')).toBeVisible();
  await expect(phone.field('Quantity')).toHaveValue('');
});

test("ten lines fit one page of every paper, in a language other than the screen's, with text kept as text", async ({
  shop,
  phone,
}) => {
  const client = await shop.addClient('دڵشاد ڕێبوار گۆران ڤیان');
  await shop.issue('bring', client, [...Array(9).fill('19999.999 mithqal G21'), '1000000000 IQD'], {
    note: `<img src=x> ${'W'.repeat(480)}`,
  });
  await phone.visit(client, shop.owner);
  await phone.openReceipt(1);
  await phone.tap('English');
  await phone.choose('کوردی');

  const roll = await sharePaper(phone);
  expect((await pagesOf(roll)).map(([width]) => width)).toEqual([80]);
  expect(roll.html).toContain('lang="ckb" dir="rtl"');
  expect(roll.body).toMatch(/1,000,000,000.*&lt;img src=x&gt;/s);
  expect(roll.body).not.toContain('واژۆ');
  await phone.choose('A5');
  expect(await pagesOf(await sharePaper(phone))).toEqual([[148, 210]]);
  await phone.choose('A4');
  const sheet = await sharePaper(phone);
  expect(await pagesOf(sheet)).toEqual([[210, 297]]);
  expect(sheet.body).toContain('واژۆی کڕیار');
});

test('the balance prints only if asked for, never on a transfer or a card, and a void receipt says so', async ({
  shop,
  phone,
  clientWith,
}) => {
  const client = await clientWith('777 USD');
  const take = await shop.issue('take', client, '111 USD');
  await shop.issue('transfer', client, '222 USD', {to: await shop.addClient('Shilan')});
  await shop.decide(shop.owner, await shop.ask(await shop.hire('cashier'), take));
  await phone.signIn(shop.owner);
  await phone.more('Print defaults');
  await phone.toggle('Print the balance after');
  await phone.tap('Back');
  await phone.tab('Clients');
  await phone.open('Aram Karim');

  await phone.openReceipt(2);
  expect((await sharePaper(phone)).body).toMatch(/Void.*Balance after.*\$666\.00/s);
  await phone.tap('Back');
  await phone.openReceipt(3);
  expect((await sharePaper(phone)).body).not.toMatch(/Balance|\$444/);
  await phone.tap('Back');
  await phone.tap('Client card');
  const card = await sharePaper(phone);
  expect([card.name, /Aram Karim.*1001/s.test(card.body), card.body.includes('$')]).toEqual([
    'card-1001.pdf',
    true,
    false,
  ]);
});

test('with the camera denied, a typed token, number or card opens its own, and nothing of another shop', async ({
  shop,
  phone,
  page,
  server,
  clientWith,
}) => {
  await server.db.$client.query('update shops set next_receipt_no = 1001 where id = $1', [shop.owner.staff.shopId]);
  const client = await clientWith('1 G21');
  const [receipt] = (await shop.owner('listReceipts', {query: {}})).items;
  const other = await openShop(server);
  const stranger = await other.addClient();
  await phone.signIn(shop.owner);
  await page.evaluate(() => localStorage.setItem('permission.camera', 'blocked'));
  async function type(code) {
    await phone.tap('Scan card');
    await expect(phone.button('Open settings')).toBeVisible();
    await phone.type('Or type a code', code);
    await phone.tap('Open');
  }

  const unknown = 'Not a code from this shop';
  for (const [code, shown] of [
    [receipt.verifyToken.toLowerCase(), /^Receipt 1001$/],
    [cardCode(client.id), 'Gold as 24k'],
    [(await other.issue('bring', stranger, '1 G21')).verifyUrl, unknown],
    [cardCode(stranger.id), unknown],
    ['https://elsewhere.example', unknown],
  ]) {
    await type(code);
    await expect(phone.text(shown)).toBeVisible();
    await phone.tap('Back');
  }
  await type('١٠٠١');
  await expect(phone.sheet()).toContainText(/Receipt 1001.*Client 1001/);
});
