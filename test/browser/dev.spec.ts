import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

import getPort from 'get-port';

import {createScratchDatabase, dropDatabase} from '../../dev/database';
import {DEMO_PASSWORD, DEMO_STAFF} from '../../dev/demo/logins';
import {expect, test} from './fixtures';

const commandOf = (script, DATABASE_URL) => [
  process.execPath,
  ['--import', 'tsx', script],
  {env: {...process.env, DATABASE_URL, FORCE_COLOR: undefined}},
];
const nowhere = async () => `postgres://127.0.0.1:${await getPort()}/none`;

// They share Vite's cache.
test.describe.configure({mode: 'default', timeout: 180_000});

for (const [name, script, database] of [
  ['dev', 'dev/start.mts', createScratchDatabase],
  ['dev:fake', 'dev/startFake.mts', nowhere],
]) {
  test(`npm run ${name} serves the demo shop, with a request waiting, at the address that it prints`, async ({
    phone: {page},
  }) => {
    const databaseUrl = await database();
    const child = spawn(...commandOf(script, databaseUrl));
    const exited = once(child, 'exit');
    try {
      const address = new Promise(resolve =>
        createInterface(child.stdout).on(
          'line',
          text => text.includes('running at') && resolve(text.split(' ').at(-1)),
        ),
      );
      await page.goto(await address);
      const app = page.frameLocator('iframe');
      await app.getByLabel('Email').fill(DEMO_STAFF.manager.email, {timeout: 120_000});
      await app.getByLabel('Password', {exact: true}).fill(DEMO_PASSWORD);
      await page.keyboard.press('Enter');
      await expect(app.getByText('40 clients')).toBeVisible();
      await expect(app.getByRole('tab', {name: 'More · 1 waiting'})).toBeVisible();
    } finally {
      await page.close();
      child.kill('SIGINT');
      await exited;
      if (database === createScratchDatabase) await dropDatabase(databaseUrl);
    }
  });
}

test('with PostgreSQL away, npm run dev says in one line what to do', async () => {
  const {status, stderr} = spawnSync(...commandOf('dev/start.mts', await nowhere()));
  expect([status, String(stderr)]).toEqual([
    1,
    expect.stringMatching(/^[^\n]*DATABASE_URL[^\n]*npm run dev:fake[^\n]*\n$/),
  ]);
});
