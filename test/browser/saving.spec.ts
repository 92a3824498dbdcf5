import {expect, test} from './fixtures';

const SAVE = '**/api/receipts';
let client;

test.beforeEach(async ({shop, phone, page}) => {
  client = await shop.addClient();
  await phone.visit(client, shop.owner);
  await phone.tap('Bring');
  await expect(phone.field('Quantity')).toBeFocused();
  await page.keyboard.insertText('7');
  await phone.tap('Preview');
});

const expectOneReceipt = async shop =>
  expect([(await shop.balances(client)).G21, (await shop.owner('getShop')).nextReceiptNo]).toEqual(['7.000', 2]);

test('a bring takes three taps and the number, and a double tap saves it once', async ({shop, phone}) => {
  await phone.button('Confirm').evaluate(button => [button.click(), button.click()]);
  await expect(phone.heading('Receipt 1')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.group('21k gold')).toContainText('7.000 g');
  await expectOneReceipt(shop);
});

test('a reply lost after the commit ends in one receipt, and the cashier is told', async ({shop, phone, page}) => {
  await page.route(SAVE, route => route.fetch().then(() => route.abort()));
  await phone.tap('Confirm');
  await expect(phone.text('Checking whether the receipt was saved')).toBeVisible();
  await expect(phone.heading('It was saved as receipt 1')).toBeVisible();
  await phone.tap('Open the receipt');
  await expect(phone.heading('Receipt 1')).toBeVisible();
  await expectOneReceipt(shop);
});

test('a request that times out cannot land later, and the draft can be confirmed again', async ({
  shop,
  phone,
  page,
}) => {
  await page.clock.install();
  await page.route(SAVE, () => undefined, {times: 1});
  const [late] = await Promise.all([page.waitForRequest(SAVE), phone.tap('Confirm')]);
  await page.clock.fastForward(15_000);
  await expect(phone.heading('The receipt was not saved')).toBeVisible();
  expect(await (await page.request.fetch(late)).json()).toMatchObject({code: 'key_cancelled'});

  await phone.tap('Back to the draft');
  await phone.confirm();
  await expect(phone.heading('Receipt 1')).toBeVisible();
  await expectOneReceipt(shop);
});

test("closing the app in mid-save is settled at that person's next sign-in, even after someone else's", async ({
  shop,
  phone,
  page,
}) => {
  const committed = new Promise(resolve => page.route(SAVE, route => route.fetch().then(resolve)));
  await phone.tap('Confirm');
  await committed;
  await phone.signIn(await shop.hire('cashier'));
  await phone.signOut();
  await phone.enter(shop.owner.staff.email);
  await expect(phone.heading('It was saved as receipt 1')).toBeVisible();
  await expectOneReceipt(shop);
});

test('an expired session keeps the draft for the same person', async ({shop, phone, server}) => {
  await server.db.$client.query('update sessions set expires_at = now() where staff_id = $1', [shop.owner.staff.uid]);
  await phone
    .button('Confirm')
    .click({timeout: 2000})
    .catch(() => 'A refresh behind the preview met the expiry first.');
  await expect(phone.text('Your session has ended')).toBeVisible();
  await phone.enter(shop.owner.staff.email);
  await phone.tab('New Receipt');
  await phone.confirm();
  await expect(phone.heading('Receipt 1')).toBeVisible();
  shop.owner = await shop.signIn(shop.owner.staff.email);
  await expectOneReceipt(shop);
});

test('going back asks before it drops a draft', async ({phone}) => {
  for (const step of ['Close', 'Back', 'Keep editing']) await phone.tap(step);
  await expect(phone.field('Quantity')).toHaveValue('7');
  for (const step of ['Back', 'Discard', 'Bring']) await phone.tap(step);
  await expect(phone.field('Quantity')).toHaveValue('');
});

test('a double tap on Preview does not also confirm', async ({shop, phone, page}) => {
  const {x, y, width, height} = await phone
    .button('Confirm')
    .click({trial: true})
    .then(() => phone.button('Confirm').boundingBox());
  await phone.tap('Close');
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5_000);
  await phone.tap('Preview');
  await page.clock.runFor(250);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
  await phone.tap('Close');
  expect((await shop.balances(client)).G21).toBe('0.000');
});
