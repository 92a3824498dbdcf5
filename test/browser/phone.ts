import {readFile} from 'node:fs/promises';

import {expect} from '@playwright/test';

import {PASSWORD} from '../support/shop';

/** Failed requests are the browser's own log lines, and tests cause them on purpose. */
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to/;

/** What a person can see and do on one phone. Screens further down the stack are in the page too, but hidden. */
export function phoneOn(page) {
  const faults = [];
  page.on('pageerror', error => faults.push(String(error)));
  page.on('console', message => message.type() === 'error' && !NETWORK_NOISE.test(message.text()) && faults.push(message.text()));

  // An open sheet comes last in the page, and is what a tap would reach.
  const byRole = (role, exact = true) => name => page.getByRole(role, {name, exact}).last();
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
    async pickAsset(name, side = page) {
      await side.getByRole('button', {name: /^Asset/}).last().click();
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
