import {NO_BALANCES} from './assets';
import {doubtsAbout, pricesFrom, pricesFromSpot} from './prices';
import {goldGramsAs, valuationOf} from './valuation';

const RATES = {usdToIqd: '1450', mithqalGrams: '5'};
const TYPED = {G24: '136', G22: '124.6667', G21: '119', G18: '102', G14: '79.3333', SILVER: '2.1'};
const prices = (changes = {}, rates = {}) => pricesFrom('perGram', {...TYPED, ...changes}, {...RATES, ...rates});

test('a spot price gives each purity by karat, rounded once', () => {
  expect(pricesFromSpot({goldUsdPerOunce: '4299', silverUsdPerOunce: '65.5'}, 'perGram', RATES)).toEqual({
    G24: '138.2160',
    G22: '126.6980',
    G21: '120.9390',
    G18: '103.6620',
    G14: '80.6260',
    SILVER: '2.1059',
  });
});

test('a move of over 10% is doubted, and one of exactly 10% is not', () => {
  expect(doubtsAbout(prices({G24: '149.6'}), prices())).toEqual([]);
  expect(
    doubtsAbout(prices({G24: '1360', SILVER: '1.88'}, {usdToIqd: '145'}), prices()).map(doubt => doubt.subject),
  ).toEqual(['G24', 'SILVER', 'rate']);
});

test('a lower purity that costs more is doubted, even in a first set', () => {
  expect(doubtsAbout(prices({G21: '125'}), null)).toEqual([{kind: 'inverted', lower: 'G21', higher: 'G22'}]);
});

test('the 24k equivalent leaves silver out, and is rounded once', () => {
  expect(goldGramsAs('G24', {...NO_BALANCES, G22: '0.006', G18: '0.002', G14: '0.006', SILVER: '900.000'})).toBe(
    '0.011',
  );
});

test('each value is rounded from the exact one, and the total adds the rounded rows', () => {
  const {byAsset, total} = valuationOf({...NO_BALANCES, G21: '0.005', SILVER: '0.050'}, prices());
  expect([byAsset.G21, byAsset.SILVER, total]).toEqual([
    {usd: '0.60', iqd: '863'},
    {usd: '0.11', iqd: '152'},
    {usd: '0.71', iqd: '1015'},
  ]);
});
