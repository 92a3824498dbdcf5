import {mkdir, writeFile} from 'node:fs/promises';

import {LANGUAGE_NAMES, LANGUAGES} from '@ayar/core/text/language';

import {seriousFaults} from './axe';
import {expect, test} from './fixtures';
import {tour} from './tour';

const PHONES = [
  {width: 360, height: 740, colorScheme: 'light', extreme: true},
  {width: 430, height: 900, colorScheme: 'light', extreme: false},
  {width: 430, height: 900, colorScheme: 'dark', extreme: true},
];

for (const language of LANGUAGES) {
  for (const {colorScheme, extreme, ...size} of PHONES) {
    const folder = `${language}-${size.width}-${colorScheme}`;
    test(`.cache/pictures/${folder}`, async ({phone, page}) => {
      await page.setViewportSize(size);
      await page.emulateMedia({colorScheme});
      let count = 0;
      await tour(phone, {language, extreme}, async name => {
        await page.waitForTimeout(250);
        await page.screenshot({path: `.cache/pictures/${folder}/${String(++count).padStart(2, '0')}-${name}.png`});
        expect.soft(await seriousFaults(page), name).toEqual([]);
      });
    });
  }
}

test('.cache/pictures/paper', async ({shop, phone, page}) => {
  await page.setViewportSize({width: 390, height: 1400});
  await shop.owner('updateShop', {
    body: {name: 'زێڕنگەری قەیسەری', phone: '07500000000', address: 'Qaysari Bazaar, Erbil'},
  });
  await shop.setPrices();
  const client = await shop.addClient('دڵشاد ڕێبوار گۆران ڤیان');
  const metals = ['G24', 'G22', 'G21', 'G18', 'G14', 'SILVER'].map(metal => `19999.999 mithqal ${metal}`);
  await shop.issue('bring', client, [...metals, '0.001 G21', '500000 USD', '1000000000 IQD', '1000000000 IQD'], {
    note: 'کوڕەکەی هێنای، paper 14/B.',
  });
  await shop.issue('convert', client, [
    '4 mithqal G21 > IQD',
    '1000000000 IQD > G24',
    ...Array(8).fill('100 USD > SILVER'),
  ]);
  const transfer = await shop.issue('transfer', client, '2 mithqal G21', {to: await shop.addClient('Aram Karim')});
  await shop.decide(shop.owner, await shop.ask(await shop.hire('cashier'), transfer, '3 mithqal G21'));

  await mkdir('.cache/pictures/paper', {recursive: true});
  const keep = async name => writeFile(`.cache/pictures/paper/${name}.pdf`, (await phone.share('Share PDF')).bytes);
  for (const language of LANGUAGES) {
    await phone.signIn(shop.owner);
    await phone.more('Print defaults');
    await phone.choose(LANGUAGE_NAMES[language]);
    await phone.tap('Back');
    await phone.tab('Clients');
    await phone.open(client.name);
    for (const number of [1, 2, 3]) {
      await phone.openReceipt(number);
      for (const paper of ['80 mm', 'A5', 'A4'])
        await phone.choose(paper).then(() => keep(`${language}-${paper.replace(' ', '')}-${number}`));
      await phone.tap('Back');
    }
    for (const [link, name] of [
      ['Client card', 'card'],
      ['Statement', 'statement'],
    ]) {
      await phone.tap(link);
      await keep(`${language}-${name}`);
      await phone.tap('Back');
    }
    await page.goto(`${transfer.verifyUrl}?lang=${language}`);
    await page.screenshot({path: `.cache/pictures/paper/${language}-verify.png`});
  }
});
