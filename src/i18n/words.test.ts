import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {REFUSALS} from '@ayar/core/text/refusals';

import {useWords} from '../features/clients/words';
import {useCommonWords} from './common';
import {i18n} from './words';

const FEATURES = path.join(__dirname, '../features');
const tables = readdirSync(FEATURES)
  .map(feature => path.join(FEATURES, feature, 'words.ts'))
  .filter(existsSync);
const slotsOf = text => [...new Set(text.match(/{{\w+}}/g))].sort();

test('every text is in its own script, with the same values in all three languages', async () => {
  await Promise.all(tables.map(table => import(table)));
  const {en, ar, ckb} = i18n.store.data;
  const phrases = Object.keys(en).flatMap(space =>
    Object.keys(en[space])
      .filter(key => key in ckb[space])
      .map(key => ({en: en[space][key], ar: ar[space][key], ku: ckb[space][key]})),
  );
  expect(phrases.length).toBeGreaterThan(300);

  const faulty = [...phrases, ...Object.values(REFUSALS)].filter(
    phrase =>
      [phrase.ar, phrase.ku].some(
        text =>
          String(slotsOf(text)) !== String(slotsOf(phrase.en)) ||
          /[٠-٩۰-۹]/.test(text) ||
          /[a-z]{2} [a-z]{2}/.test(text),
      ) ||
      /[ڕڵێۆەیک]/.test(phrase.ar) ||
      /[يكة]/.test(phrase.ku),
  );
  expect(faulty).toEqual([]);
});

test("counts take each language's own plural", () => {
  const counted = language => [1, 2, 3, 11, 100].map(count => useWords.in(language)('count', {count, shown: count}));
  expect(counted('ar')).toEqual(['زبون واحد', 'زبونان', '3 زبائن', '11 زبونًا', '100 زبون']);
  expect(counted('ku')).toEqual(['1 کڕیار', '2 کڕیار', '3 کڕیار', '11 کڕیار', '100 کڕیار']);
  expect(counted('en').slice(0, 2)).toEqual(['1 client', '2 clients']);
});

test('a name that looks like a template stays as typed', () => {
  expect(useCommonWords.in('en')('by', {name: '$t(back) {{name}} $& <b>'})).toBe('by $t(back) {{name}} $& <b>');
});
