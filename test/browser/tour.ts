import {randomUUID} from 'node:crypto';

import {figuresIn} from '@ayar/core/text/figures';
import {LANGUAGE_NAMES} from '@ayar/core/text/language';
import {expect} from '@playwright/test';

import {DEMO_PASSWORD, DEMO_STAFF} from '../../dev/demo/logins';
import {seedDemoShop} from '../../dev/demo/seed';
import {clientFor} from '../../src/api/client';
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
import {startTestServer} from '../support/backends';
import {line} from '../support/shop';

const USUAL = {name: {en: 'Aram Karim', ar: 'حيدر جاسم', ku: 'هێمن کەریم'}, lines: ['50 G24', '21 mithqal G21', '6 G18', '2450 USD', '1750000 IQD']};
const LONG_NAME = 'دڵشاد ڕێبوار گۆران ڤیان عەبدولڕەحمان محەممەد';
const EXTREME = {
  name: {en: 'Abdulrahman Mohammed Abdulkarim Al-Barzanji', ar: LONG_NAME, ku: LONG_NAME},
  lines: ['98765.432 G24', '19999.999 mithqal G21', '6 G18', '654321.09 USD', ...Array(3).fill('1000000000 IQD')],
};

/** The demo shop, under emails of its own, with one more client, who is the one that the tour visits. */
async function setScene({name, lines}, language) {
  const tag = randomUUID().slice(0, 4);
  const team = Object.fromEntries(Object.entries(DEMO_STAFF).map(([role, member]) => [role, {...member, email: member.email.replace('@', `@${tag}.`)}]));
  let time;
  const server = await startTestServer({clock: () => time ?? new Date()});
  await seedDemoShop({...server, setClock: to => (time = to)}, team);
  const call = clientFor(server.backend, await clientFor(server.backend, {})('signIn', {body: {...team.cashier, password: DEMO_PASSWORD}}));
  const client = await call('addClient', {body: {name: name[language], phone: '07500001041'}});
  await call('issueReceipt', {key: randomUUID(), body: {type: 'bring', clientId: client.id, lines: lines.map(line)}});
  await server.stop();
  return {team, client};
}

/** Walks every screen, sheet and state, and calls `look` with a name at each. */
export async function tour(phone, {language, extreme}, look) {
  const {team, client} = await setScene(extreme ? EXTREME : USUAL, language);
  const {page} = phone;
  const figures = figuresIn(language);
  const [tap, open, choose, tab] = ['tap', 'open', 'choose', 'tab'].map(action => (words, key) => phone[action](words.in(language)(key)));
  const type = (words, key, text) => phone.type(words.in(language)(key), text);
  const [back, close] = [() => tap(common, 'back'), () => tap(common, 'close')];
  const discard = () => back().then(() => tap(common, 'discard'));

  async function see(name, ...steps) {
    for (const step of steps) await step;
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await look(name);
  }
  const visit = (name, step, leave = back) => see(name, step).then(leave);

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
  await visit('client-card', tap(balances, 'card'));
  await see('client-menu', tap(clients, 'menu'));
  await visit('client-archive', tap(clients, 'archive'), close);
  await visit('holding', phone.group(figures.asset('G21')).click());
  await visit('statement', open(balances, 'statement'));
  await see('history', choose(balances, 'history'));
  await visit('history-filter', tap(balances, 'filter'), close);

  await see('bring', tap(common, 'bring'));
  await see('bring-ambiguous', type(common, 'quantity', '1,250'));
  await choose(common, 'take');
  await see('take-short', type(common, 'quantity', '100000'));
  await see('transfer', choose(common, 'transfer'));
  await visit('pick-client', open(receipts, 'chooseRecipient'));
  await choose(common, 'convert');
  await phone.choose(figures.unit('mithqal'));
  await see('convert', type(common, 'quantity', extreme ? '1111.111' : '4'));
  await visit('pick-asset', open(common, 'asset'), close);
  await see('preview', tap(receipts, 'preview'));
  await see('receipt', tap(receipts, 'confirm'), page.getByRole('status').waitFor().then(() => page.getByRole('status').waitFor({state: 'hidden'})));
  await tap(receipts, 'requestCorrection');
  await type(common, 'reason', 'Weighed again.');
  await see('correction-form', type(common, 'quantity', extreme ? '1000' : '3'));
  await visit('correction-void', choose(corrections, 'void'), () => choose(corrections, 'correct'));
  await tap(corrections, 'send');
  await phone.row(receipts.in(language)('correctionWaiting')).waitFor();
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
  await visit('sign-out', tap(settings, 'signOut'), () => tap(settings, 'signOut'));

  await phone.choose(LANGUAGE_NAMES[language]);
  await phone.enter(team.cashier.email, DEMO_PASSWORD);
  await phone.row(client.code).waitFor();
  await see('locked', tab(common, 'Vault'));
  await page.context().setOffline(true);
  await see('offline-clients', tab(common, 'Clients'));
  await see('offline-new-receipt', tab(common, 'NewReceipt'));
}
