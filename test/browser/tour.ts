import {figuresIn} from '@ayar/core/text/figures';
import {LANGUAGE_NAMES} from '@ayar/core/text/language';
import {REFUSALS} from '@ayar/core/text/refusals';
import {expect} from '@playwright/test';

import {DEMO_PASSWORD} from '../../dev/demo/logins';
import {createHttpBackend} from '../../src/api/httpBackend';
import {useWords as alerts} from '../../src/features/alerts/words';
import {useWords as balances} from '../../src/features/balances/words';
import {useWords as clients} from '../../src/features/clients/words';
import {useWords as corrections} from '../../src/features/corrections/words';
import {useWords as exporting} from '../../src/features/exports/words';
import {useWords as paper} from '../../src/features/paper/words';
import {useWords as prices} from '../../src/features/prices/words';
import {useWords as receipts} from '../../src/features/receipts/words';
import {useWords as reports} from '../../src/features/reports/words';
import {useWords as scan} from '../../src/features/scan/words';
import {useWords as settings} from '../../src/features/settings/words';
import {useWords as staff} from '../../src/features/staff/words';
import {useWords as vault} from '../../src/features/vault/words';
import {useCommonWords as common} from '../../src/i18n/common';
import {enterShop} from '../support/shop';
import {setScene} from './scene';

/** Walks every screen, sheet and state, and calls `look` with a name at each. */
export async function tour(phone, {language, extreme}, look) {
  const {team, client, newOwner} = await setScene({language, extreme});
  const {page} = phone;
  const figures = figuresIn(language);
  const [tap, open, choose, tab] = ['tap', 'open', 'choose', 'tab'].map(
    action => (words, key) => phone[action](words.in(language)(key)),
  );
  const type = (words, key, text) => phone.type(words.in(language)(key), text);
  const [back, close] = [() => tap(common, 'back'), () => tap(common, 'close')];
  const discard = () => back().then(() => tap(common, 'discard'));

  async function see(name, ...steps) {
    for (const step of steps) await step;
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await look(name);
  }
  const visit = (name, step, leave = back) => see(name, step).then(leave);

  async function switchTo(email, password) {
    await tab(common, 'More');
    await tap(settings, 'signOut');
    await tap(settings, 'signOut');
    await phone.choose(LANGUAGE_NAMES[language]);
    await phone.enter(email, password);
    await page.getByRole('tablist').waitFor();
  }

  await page.goto(process.env.APP_URL);
  await see('sign-in', phone.choose(LANGUAGE_NAMES[language]));
  await see('sign-in-refused', phone.enter(team.owner.email, 'wrong'), phone.alert().waitFor());
  await see('clients', phone.enter(team.owner.email, DEMO_PASSWORD), phone.row(client.code).waitFor());
  await visit('clients-sort', tap(clients, 'recent'), close);
  await visit('clients-no-match', type(clients, 'search', 'zzz'), () => tap(common, 'clear'));
  await tap(common, 'add');
  await see('client-form', type(common, 'name', client.name));
  await visit('discard', back(), () => tap(common, 'discard'));

  await see('prices', open(prices, 'headline'));
  await see('prices-fetched', tap(prices, 'fetch'), phone.text('4,299').waitFor());
  await type(prices, 'rate', '1450000');
  await visit('prices-doubt', tap(prices, 'savePrices'), close);
  await see('price-history', tap(prices, 'history'));
  await visit('price-set', phone.open('Lana'), close);
  await back();
  await discard();

  await see('client', phone.open(client.code));
  await visit('client-card', tap(common, 'card'));
  await see('client-menu', tap(clients, 'menu'));
  await visit('client-archive', tap(clients, 'archive'), close);
  await visit('holding', phone.group(figures.asset('G21')).click());
  await visit('statement', open(balances, 'statement'));
  await see('history', choose(balances, 'history'));
  await visit('history-filter', tap(balances, 'filter'), close);

  await see('bring', tap(common, 'bring'));
  await see('bring-ambiguous', type(common, 'quantity', '1,250'), phone.alert().waitFor());
  await choose(common, 'take');
  await see('take-short', type(common, 'quantity', '100000'));
  await see('transfer', choose(common, 'transfer'));
  await visit('pick-client', open(receipts, 'chooseRecipient'));
  await choose(common, 'convert');
  await phone.choose(figures.unit('mithqal'));
  await see('convert', type(common, 'quantity', extreme ? '1111.111' : '4'));
  await visit('pick-asset', open(common, 'asset'), close);
  await see('preview', tap(receipts, 'preview'));
  await see(
    'receipt',
    tap(receipts, 'confirm'),
    page
      .getByRole('status')
      .waitFor()
      .then(() => page.getByRole('status').waitFor({state: 'hidden'})),
  );
  await tap(receipts, 'requestCorrection');
  await type(common, 'reason', 'Weighed again.');
  await see('correction-form', type(common, 'quantity', extreme ? '1000' : '3'));
  await visit('correction-void', choose(corrections, 'void'), () => choose(corrections, 'correct'));
  await tap(corrections, 'send');
  await phone.row(receipts.in(language)('correctionWaiting')).waitFor();
  await page.getByRole('status').waitFor({state: 'hidden'});
  await visit('client-disputed', back());

  await see('new-receipt', tab(common, 'NewReceipt'));
  await see('vault', tab(common, 'Vault'));
  await visit('vault-asset', phone.open(figures.asset('G24')));
  await see('own-stock', tap(vault, 'ownStock'));
  await visit('own-stock-form', tap(vault, 'record'));
  await back();

  await see('report-daily', tab(common, 'Reports'));
  await see('report-by-asset', choose(reports, 'byAsset'));
  await see('report-receipts', choose(reports, 'receipts'));
  await choose(reports, 'byType');
  await choose(reports, 'monthly');
  await see('report-monthly', tap(reports, 'earlier'));
  await visit('report-months', phone.open(/^\D+ \d{4}$/), close);
  await visit('report-staff', tap(reports, 'allStaff'), close);

  await see('more', tab(common, 'More'));
  await see('approvals', open(corrections, 'approvals'));
  await visit('approvals-reject', tap(corrections, 'reject'), close);
  await visit('approvals-decided', choose(corrections, 'decided'));
  await page.evaluate(() => localStorage.setItem('permission.camera', 'blocked'));
  await tap(scan, 'title');
  await type(scan, 'typeCode', 'nonsense');
  await visit('scan-denied', tap(scan, 'open'));
  await visit('print-defaults', tap(paper, 'defaults'));
  await visit('notifications', tap(alerts, 'title'));
  await visit('shop-settings', tap(settings, 'shopSettings'));
  await see('staff', tap(staff, 'title'));
  await visit('staff-new', tap(common, 'add'));
  await see('staff-member', phone.open('Dana'));
  await visit('staff-password', tap(staff, 'resetPassword'), close);
  await back();
  await back();
  await visit('activity', tap(settings, 'activity'));
  await visit('full-export', tap(exporting, 'full'));
  await visit('change-password', tap(settings, 'changePassword'));
  await visit('sign-out', tap(settings, 'signOut'), close);

  await switchTo(newOwner.email);
  await see('empty-clients');
  await visit('empty-prices', tap(prices, 'setPrompt'));
  await tab(common, 'NewReceipt');
  await see('convert-without-prices', choose(common, 'convert'));
  await see('empty-vault', tab(common, 'Vault'));
  await see('empty-report', tab(common, 'Reports'));
  await tab(common, 'More');
  await visit('empty-approvals', tap(corrections, 'approvals'));
  await page.route('**/activity', route =>
    route.fulfill({status: 500, json: {code: 'server_fault', message: REFUSALS.server_fault[language]}}),
  );
  await visit('failed', tap(settings, 'activity'));

  await switchTo(team.cashier.email, DEMO_PASSWORD);
  await visit('prices-read-only', open(prices, 'headline'));
  await phone.open(client.code);
  await tap(common, 'convert');
  await type(common, 'quantity', '1');
  await tap(receipts, 'preview');
  const {owner} = await enterShop(createHttpBackend(process.env.API_URL), team.owner.email, DEMO_PASSWORD);
  const {iqdPerMithqal, usdToIqd} = (await owner('getTodaysPrices')).latest;
  await owner('setPrices', {body: {usdToIqd, iqdPerMithqal: {...iqdPerMithqal, G21: '840000'}}});
  await see('price-changed', tap(receipts, 'confirm'), phone.group(receipts.in(language)('was')).waitFor());
  await page.route('**/api/receipts', route => route.fetch().then(() => route.abort()));
  await see('reply-lost', tap(receipts, 'confirm'), phone.button(receipts.in(language)('openReceipt')).waitFor());
  for (const leave of [close, back, back]) await leave();

  await see('locked', tab(common, 'Vault'));
  await page.context().setOffline(true);
  await see('offline-clients', tab(common, 'Clients'));
  await see('offline-new-receipt', tab(common, 'NewReceipt'));
}
