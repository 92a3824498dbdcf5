import {readFile} from 'node:fs/promises';

import {expect} from '@playwright/test';

import {PASSWORD} from '../support/shop';

/** Failed requests are the browser's own log lines, and tests cause them on purpose. */
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to/;

/** What a person can see and do on one phone. Screens further down the stack are in the page too, but hidden. */
export function phoneOn(page) {
  const faults = [];
  page.on('pageerror', error => faults.push(String(error)));
  page.on(
    'console',
    message => message.type() === 'error' && !NETWORK_NOISE.test(message.text()) && faults.push(message.text()),
  );

  // An open sheet comes last in the page, and is what a tap would reach.
  const byRole =
    (role, exact = true) =>
    name =>
      page.getByRole(role, {name, exact}).last();
  const phone = {
    page,
    faults,
    button: byRole('button'),
    field: byRole('textbox'),
    group: byRole('group'),
    heading: byRole('heading'),
    sheet: () => page.getByRole('dialog'),
    alert: () => page.getByRole('alert').last(),
    text: text => page.getByText(text).filter({visible: true}).first(),
    row: name => page.getByRole('button', {name}).first(),
    /** The rows' texts from top to bottom. A list reuses its rows, so their order in the page says nothing. */
    rows: name =>
      page
        .getByRole('button', {name})
        .evaluateAll(rows =>
          rows.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y).map(row => row.textContent),
        ),
    expectRows: (name, patterns) =>
      expect.poll(() => phone.rows(name)).toEqual(patterns.map(pattern => expect.stringMatching(pattern))),
    tap: name => phone.button(name).click(),
    open: name => phone.row(name).click(),
    tab: name => byRole('tab', false)(name).click(),
    choose: name => byRole('radio')(name).click(),
    toggle: name => byRole('switch')(name).click(),
    type: (label, text) => phone.field(label).fill(text),

    async enter(email, password = PASSWORD) {
      await page.locator('[autocomplete=username]').fill(email);
      await page.locator('[autocomplete=current-password]').fill(password);
      await page.keyboard.press('Enter');
    },
    async signIn({staff}) {
      await page.goto(process.env.APP_URL);
      await phone.enter(staff.email);
      await expect(page.getByRole('tablist')).toBeVisible();
    },
    async signOut() {
      await phone.more('Sign out');
      await phone.tap('Sign out');
    },
    async visit(client, member) {
      await phone.signIn(member);
      await phone.open(client.name);
    },
    async more(name) {
      await phone.tab('More');
      await phone.open(name);
    },
    async openReceipt(number) {
      await phone.choose('History');
      await phone.open(`Receipt ${number}`);
    },
    async requestCorrection(quantity) {
      await phone.tap('Request correction');
      await phone.type('Reason', 'The scale showed otherwise');
      await phone.type('Quantity', quantity);
      await phone.tap('Send for approval');
    },
    async pickDay(button, day) {
      await phone.open(button);
      await page.getByLabel('Date', {exact: true}).fill(day);
      await phone.tap('Done');
    },
    /** All that is in the phone's storage and keychain. */
    stored: async () => JSON.stringify(await page.context().storageState({indexedDB: true})),
    async pickAsset(name, side = page) {
      await side
        .getByRole('button', {name: /^Asset/})
        .last()
        .click();
      await phone.choose(new RegExp(`^${name}`));
    },
    async confirm() {
      await phone.tap('Preview');
      await phone.tap('Confirm');
    },
    /** Taps something that ends in the share sheet, and gives the shared file. */
    async share(name) {
      const [download] = await Promise.all([page.waitForEvent('download', {timeout: 60_000}), phone.open(name)]);
      return {name: download.suggestedFilename(), bytes: await readFile(await download.path())};
    },
  };
  return phone;
}
