import {execFile} from 'node:child_process';

import {createScratchDatabase, dropDatabase, runSql} from '../../dev/database';
import {checkBooks} from '../../server/src/provider/checkBooks';
import {refusal, startTestServer} from '../support/backends';
import {openShop} from '../support/shop';

let databaseUrl, server, shop, shopId, client, receipt;

beforeAll(async () => {
  databaseUrl = await createScratchDatabase();
  server = await startTestServer({databaseUrl, clock: () => new Date('2027-01-08T06:00:00Z')});
});
afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});
beforeEach(async () => {
  shop = await openShop(server);
  shopId = shop.owner.staff.shopId;
  client = await shop.addClient('Aram');
  receipt = await shop.issue('bring', client, '10 G24');
});

function provider(commandLine, input = '') {
  const command = ['--import', 'tsx', 'server/src/provider/main.ts', ...commandLine.split(' ')];
  return new Promise(resolve => {
    const child = execFile(
      process.execPath,
      command,
      {env: {...process.env, DATABASE_URL: databaseUrl}},
      (_, out, err) => resolve({code: child.exitCode, out, err}),
    );
    child.stdin.end(input);
  });
}
const printedPassword = ({out}) => /^Password: (.+)$/m.exec(out)[1];

describe('check-books', () => {
  /** As someone with the database's own password could. */
  const tamper = (table, change) =>
    runSql(
      databaseUrl,
      `alter table ${table} disable trigger user;
       update ${table} set ${change} where ${table === 'shops' ? 'id' : 'shop_id'} = '${shopId}';
       alter table ${table} enable trigger user`,
    );

  test("passes sound books, then exits with 1 and names a balance altered behind the server's back", async () => {
    expect(await provider(`check-books --shop ${shopId}`)).toMatchObject({
      code: 0,
      out: `Test Gold (${shopId}): the books agree; receipts: 1\n`,
    });
    await tamper('clients', 'balances[1] = 9.5');
    expect(await provider('check-books')).toMatchObject({
      code: 1,
      out: expect.stringContaining('balance of client 1001 (Aram), G24: stored 9.5, should be 10.000'),
    });
  });

  test.each([
    ['clients', "balances[1] = 'NaN'", /^balance of client 1001/],
    ['clients', 'balances[1] = null', /^balance of client 1001/],
    ['day_totals', 'amounts_in[1] = 11', /^total of 2027-01-08, bring .* in, G24: stored 11, should be 10.000/],
    ['day_totals', 'count = 2', /count: stored 2, should be 1/],
    ['day_totals', 'owed_after[7] = 1', /owedAfter, USD/],
    ['shops', 'stock[1] = 0', /^stock, G24/],
    ['shops', 'owed[1] = 0', /^owed to clients, G24/],
    ['shops', 'next_receipt_no = 3', /^next receipt number: stored 3, should be 2/],
    ['receipts', 'number = 2', /^the number after 0: stored 2, should be 1/],
    ['receipts', "status = 'void'", /^receipt 1: corrected or void, but never reversed/],
    ['receipts', `lines = jsonb_set(lines, '{0,qtyGrams}', '"1.000"')`, /^receipt 1, G24 posting in/],
    ['receipts', `changes = jsonb_set(changes, '{0,after}', '"1.000"')`, /^receipt 1, G24 printed balance/],
    ['postings', 'amount_out = 1', /^receipt 1, G24 posting out/],
    ['postings', 'balance_after = 1', /^receipt 1, G24 posting balance/],
  ])('catches %s with %s', async (table, change, fault) => {
    await tamper(table, change);
    expect(await checkBooks(server.db, shopId)).toContainEqual(expect.stringMatching(fault));
  });
});

test('PostgreSQL itself refuses to change or remove what is append-only', async () => {
  await shop.decide(shop.owner, await shop.ask(await shop.hire('cashier'), receipt, '9 G24'));
  const frozen = ['postings', 'entries', 'price_sets', 'vault_movements', 'activity', 'request_keys'];
  const edits = [
    ...frozen.map(table => `update ${table} set shop_id = shop_id`),
    ...[...frozen, 'receipts', 'corrections'].flatMap(table => [`delete from ${table}`, `truncate ${table} cascade`]),
    "update receipts set lines = '[]' where status = 'active'",
    "update receipts set status = 'void', note = 'Added later' where status = 'active'",
    "update receipts set status = 'active' where status = 'corrected'",
    "update corrections set status = 'pending' where status = 'approved'",
  ];
  for (const edit of edits) await expect(server.db.$client.query(edit)).rejects.toThrow('is append-only');
  await expect(runSql(databaseUrl, 'update clients set balances[1] = -1')).rejects.toThrow('balances_not_negative');
});

test('--help lists every command, and a command its options', async () => {
  const [all, one] = await Promise.all([provider('--help'), provider('create-shop --help')]);
  expect([all.code, one.code]).toEqual([0, 0]);
  expect(all.out).toMatch(
    /create-shop.*list-shops.*reset-password.*suspend-shop.*resume-shop.*after-restore.*check-books/s,
  );
  expect(one.out).toMatch(/--name.*--owner-name.*--owner-email.*--time-zone.*--password-stdin/s);
});

test('create-shop prints a password that signs the owner in, and list-shops shows the shop', async () => {
  const made = await provider(
    'create-shop --name زێڕ --owner-name Lana --owner-email Lana@zer.example --time-zone Asia/Tehran',
  );
  const owner = await shop.signIn('lana@zer.example', printedPassword(made));
  expect(await owner('getMe')).toMatchObject({staff: {role: 'owner'}, shop: {name: 'زێڕ', timeZone: 'Asia/Tehran'}});
  const {out} = await provider('list-shops');
  expect(out).toContain(`${owner.staff.shopId}\tزێڕ\tlana@zer.example\t0\t0\tactive\n`);
  expect(out).toContain(`${shopId}\tTest Gold\t${shop.owner.staff.email}\t1\t1\tactive\n`);
});

test('a refused create-shop says why, prints no password and leaves no shop behind', async () => {
  const create = options => provider(`create-shop --name Refused --owner-name Lana ${options}`);
  const results = await Promise.all([
    create(`--owner-email ${shop.owner.staff.email}`),
    create('--owner-email new@zer.example --time-zone Erbil'),
  ]);
  expect(results).toEqual([/email/, /--time-zone/].map(why => ({code: 1, out: '', err: expect.stringMatching(why)})));
  expect(await runSql(databaseUrl, "select from shops where name = 'Refused'")).toEqual([]);
});

test("reset-password takes a password from standard input, never prints it, and ends the owner's sessions", async () => {
  const {email} = shop.owner.staff;
  const {out} = await provider(`reset-password --owner-email ${email} --password-stdin`, 'a new password\n');
  expect(out).toBe(`Owner: ${email}\n`);
  await expect(shop.owner('getMe')).rejects.toEqual(refusal('session_revoked', 401));
  await expect(shop.signIn(email)).rejects.toEqual(refusal('bad_credentials', 401));
  expect((await shop.signIn(email, 'a new password')).staff.email).toBe(email);
});

test("a suspended shop's staff are kept out until it is resumed, and its receipts still verify", async () => {
  const {email} = shop.owner.staff;
  expect((await provider(`suspend-shop --shop ${shopId}`)).out).toBe('Suspended: Test Gold\n');
  await expect(shop.issue('take', client, '1 G24')).rejects.toEqual(refusal('session_revoked', 401));
  await expect(shop.signIn(email)).rejects.toEqual(refusal('bad_credentials', 401));
  expect(await (await fetch(`${server.url}/verify/${receipt.verifyToken}`)).text()).toContain('is genuine');

  await provider(`resume-shop --shop ${shopId}`);
  await expect(shop.owner('getMe')).rejects.toEqual(refusal('session_revoked', 401));
  expect(await shop.issue('take', client, '1 G24', {by: await shop.signIn(email)})).toMatchObject({number: 2});
});

test('after-restore signs everyone out, and makes a phone load its directory afresh', async () => {
  const {cursor: since} = await shop.owner('getClientChanges');
  await provider('after-restore');
  await expect(shop.owner('getMe')).rejects.toEqual(refusal('session_revoked', 401));
  const owner = await shop.signIn(shop.owner.staff.email);
  expect(await owner('getClientChanges', {query: {since}})).toMatchObject({fresh: true, items: [{id: client.id}]});
});
