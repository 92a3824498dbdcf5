import {pricesFrom} from '@ayar/core/ledger/prices';

import {NO_EDITS, priceRequestOf, readPriceForm, typePrice, withSpot} from './priceForm';

const YESTERDAY = pricesFrom(
  'perGram',
  {G24: '130', G22: '120', G21: '114', G18: '98', G14: '76', SILVER: '2.1'},
  {usdToIqd: '1450', mithqalGrams: '5'},
);
const SPOT = {goldUsdPerOunce: '4299', silverUsdPerOunce: '65.5', at: ''};

const read = (edits, lastIsToday = false) => readPriceForm(edits, YESTERDAY, {lastIsToday, mithqalGrams: '5'});
const shown = form => Object.values(form.metals).map(field => field.text);
const type = (edits, metal, text, quote = 'perGram') => typePrice(edits, {metal, text, quote});

test("a new day starts with empty golds, and yesterday's silver and rate", () => {
  const form = read(NO_EDITS);
  expect([form.rate.text, ...shown(form)]).toEqual(['145,000', '', '', '', '', '', '2.10']);
  expect(priceRequestOf(form)).toBeUndefined();
});

test('the first purity typed leads the others, except one that was typed by hand', () => {
  const edits = type(type(type(NO_EDITS, 'G21', '1'), 'G18', '100'), 'G21', '119');
  expect(shown(read(edits))).toEqual(['136.00', '124.6667', '119', '100', '79.3333', '2.10']);
});

test("one of today's prices can be changed alone", () => {
  expect(shown(read({...type(NO_EDITS, 'G18', '99'), followKarat: false}, true))).toEqual([
    '130.00',
    '120.00',
    '114.00',
    '99',
    '76.00',
    '2.10',
  ]);
});

test('the figures shown are the figures saved', () => {
  const form = read(type({...NO_EDITS, quote: 'iqdPerMithqal', rate: '١٤٢٬٠٠٠'}, 'G21', '862.750', 'iqdPerMithqal'));
  expect(priceRequestOf(form)).toEqual({
    iqdPerMithqal: {G24: '986000', G22: '903833', G21: '862750', G18: '739500', G14: '575167', SILVER: '14910'},
    usdToIqd: '1420.00',
    source: 'manual',
  });
});

test('a late quote replaces what was typed before Fetch, and nothing typed since', () => {
  const atPress = type(NO_EDITS, 'G24', '1');
  const form = read(withSpot(type(atPress, 'SILVER', '2.2'), SPOT, atPress));
  expect([...shown(form), form.source]).toEqual([
    '138.216',
    '126.698',
    '120.939',
    '103.662',
    '80.626',
    '2.2',
    'fetched',
  ]);
});
