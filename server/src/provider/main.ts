import {randomBytes} from 'node:crypto';
import {text} from 'node:stream/consumers';

import {tokenFrom} from '@ayar/core/codes';
import {DEFAULT_TIME_ZONE} from '@ayar/core/text/calendar';
import {Command} from 'commander';

import {openDatabase} from '../db/database';
import {applyMigrations} from '../db/migrate';
import {fail} from '../fail';
import {databaseSettings} from '../settings';
import {checkBooks} from './checkBooks';
import {
  createShop,
  listShops,
  type NewShop,
  type Office,
  resetOwnerPassword,
  setSuspended,
  startNewEdition,
} from './shops';

const FAULTS_SHOWN = 50;
const TIMEOUT_MS = 120_000;
const PASSWORD_OPTION = [
  '--password-stdin',
  'read the password from standard input; without it, one is generated and printed once',
] as const;

/** Names are the shops' own text, and must not be able to steer the provider's terminal. */
const say = (...columns: (string | number)[]) =>
  process.stdout.write(`${columns.map(column => String(column).replace(/\p{Cc}/gu, ' ')).join('\t')}\n`);

const inOffice =
  <Options>(run: (office: Office, options: Options) => Promise<unknown>) =>
  async (options: Options) => {
    const {DATABASE_URL: databaseUrl} = databaseSettings(process.env);
    await applyMigrations(databaseUrl);
    const db = openDatabase(databaseUrl, 1, TIMEOUT_MS);
    await run({db, clock: () => new Date()}, options);
    await db.$client.end();
  };

async function withPassword({passwordStdin}: {passwordStdin?: boolean}, apply: (password: string) => Promise<void>) {
  const password = passwordStdin
    ? (await text(process.stdin)).replace(/\r?\n$/, '')
    : tokenFrom(randomBytes(16)).toLowerCase();
  await apply(password);
  if (!passwordStdin) say(`Password: ${password}`);
}

const program = new Command('npm run provider --').description(
  "Issues and looks after Ayar's shops, in the database at DATABASE_URL.",
);

program
  .command('create-shop')
  .description('issue a shop and its owner')
  .requiredOption('--name <name>', "the shop's name")
  .requiredOption('--owner-name <name>', "the owner's name")
  .requiredOption('--owner-email <email>', 'the email that the owner signs in with')
  .option('--time-zone <zone>', "the zone in which the shop's day turns", DEFAULT_TIME_ZONE)
  .option(...PASSWORD_OPTION)
  .action(
    inOffice((office, options: NewShop & {passwordStdin?: boolean}) =>
      withPassword(options, async password => {
        const {shop, staff} = await createShop(office, {...options, password});
        say(`Shop: ${shop.name} (${shop.id})`);
        say(`Owner: ${staff.email}`);
      }),
    ),
  );

program
  .command('list-shops')
  .description('list every shop, in tab-separated columns')
  .action(
    inOffice(async office => {
      say('id', 'name', 'owners', 'clients', 'receipts', 'status');
      for (const shop of await listShops(office))
        say(shop.id, shop.name, shop.owners, shop.clients, shop.receipts, shop.suspended ? 'suspended' : 'active');
    }),
  );

program
  .command('reset-password')
  .description("set a new password for an owner, and end the owner's sessions")
  .requiredOption('--owner-email <email>', "the owner's email")
  .option(...PASSWORD_OPTION)
  .action(
    inOffice((office, options: {ownerEmail: string; passwordStdin?: boolean}) =>
      withPassword(options, async password => {
        say(`Owner: ${(await resetOwnerPassword(office, options.ownerEmail, password)).email}`);
      }),
    ),
  );

program
  .command('suspend-shop')
  .description("sign a shop's staff out and keep them out; its receipts still verify")
  .requiredOption('--shop <id>', "the shop's id, from list-shops")
  .action(
    inOffice(async (office, {shop}: {shop: string}) => say(`Suspended: ${await setSuspended(office, shop, true)}`)),
  );

program
  .command('resume-shop')
  .description("let a suspended shop's staff sign in again")
  .requiredOption('--shop <id>', "the shop's id, from list-shops")
  .action(
    inOffice(async (office, {shop}: {shop: string}) => say(`Resumed: ${await setSuspended(office, shop, false)}`)),
  );

program
  .command('after-restore')
  .description('after restoring a backup: sign everyone out, and make every phone load the books afresh')
  .action(
    inOffice(async office => {
      await startNewEdition(office);
      say('Every phone will sign in again and load the restored books.');
    }),
  );

program
  .command('check-books')
  .description("recompute every shop's balances, totals and numbering; exits 1 and names what differs")
  .option('--shop <id>', 'check only this shop')
  .action(
    inOffice(async (office, {shop: only}: {shop?: string}) => {
      const shops = (await listShops(office)).filter(({id}) => !only || id === only);
      if (only && shops.length === 0) throw new Error(`No shop has the id ${only}.`);
      for (const shop of shops) {
        const faults = await checkBooks(office.db, shop.id);
        say(
          `${shop.name} (${shop.id}): ${faults.length > 0 ? `differences: ${faults.length}` : `the books agree; receipts: ${shop.receipts}`}`,
        );
        for (const fault of faults.slice(0, FAULTS_SHOWN)) say(`  ${fault}`);
        if (faults.length > 0) process.exitCode = 1;
      }
    }),
  );

program.parseAsync().catch(fail);
