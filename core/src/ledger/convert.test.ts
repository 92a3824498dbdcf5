import fc from 'fast-check';

import {attempt} from '../refusal';
import {figuresIn} from '../text/figures';
import {ASSETS, METALS} from './assets';
import {convert, smallestSourceFor} from './convert';
import {resolveLine, workingOfLine} from './lines';
import {pricesFrom} from './prices';
import {workingFor} from './working';

const all = price => Object.fromEntries(METALS.map(metal => [metal, price]));
const RATES = {usdToIqd: '1420', mithqalGrams: '5'};
const inDollars = (price, rates = RATES) => pricesFrom('perGram', all(price), rates);
const inDinars = price => pricesFrom('iqdPerMithqal', all(price), RATES);

test.each([
  ['1.007', 'G24', 'USD', inDollars('85'), '85.60'],
  ['1420000', 'IQD', 'USD', inDollars('85'), '1000.00'],
  ['500', 'G21', 'IQD', inDinars('860000'), '86000000'],
  ['1.25', 'G21', 'IQD', inDinars('862750'), '215688'],
])('%s of %s converts to %s exactly', (amount, from, to, prices, result) => {
  expect(convert(amount, from, to, prices)).toBe(result);
});

test('50 dinars buy no gold', () => {
  const {refusal} = attempt(() =>
    resolveLine({asset: 'IQD', quantity: '50', toAsset: 'G21'}, inDinars('862750'), RATES),
  );
  expect(refusal.messageIn('en')).toBe('Too small: the result rounds to 0.000 g.');
});

test('the working follows the form that the prices were typed in, unrounded until the end', () => {
  const working = (input, prices) =>
    workingOfLine(resolveLine(input, prices, RATES), prices, '5').map(figuresIn('en').step);
  const fourMithqal = {asset: 'G21', quantity: '4', unit: 'mithqal', toAsset: 'IQD'};
  expect(working(fourMithqal, inDollars('119', {...RATES, usdToIqd: '1450'}))).toEqual([
    '4 mithqal × 5 g = 20.000 g',
    '20.000 g × $119.00 = $2,380.00',
    '$2,380.00 × 1,450 = 3,451,000 IQD',
  ]);
  expect(working(fourMithqal, inDinars('862750'))).toEqual(['4 mithqal × 862,750 IQD = 3,451,000 IQD']);
  expect(working({asset: 'G24', quantity: '1.007', toAsset: 'IQD'}, inDollars('85'))).toEqual([
    '1.007 g × $85.00 = $85.595',
    '$85.595 × 1,420 ≈ 121,545 IQD',
  ]);
  expect(working({asset: 'USD', quantity: '100', toAsset: 'G21'}, inDinars('862750'))).toEqual([
    '$100.00 × 1,420 = 142,000 IQD',
    '142,000 IQD ÷ 862,750 IQD = 0.16458997… mithqal',
    '0.16458997… mithqal × 5 g ≈ 0.823 g',
  ]);
});

describe('against whole-number fractions', () => {
  const decimalsOf = asset => ({USD: 2, IQD: 0})[asset] ?? 3;
  const written = (units, decimals) =>
    String(units)
      .padStart(decimals + 1, '0')
      .replace(new RegExp(`(?=\\d{${decimals}}$)`), decimals ? '.' : '');
  const unitsOf = (text, decimals) => BigInt(text.split('.')[0] + (text.split('.')[1] ?? '').padEnd(decimals, '0'));
  const halfUp = (top, bottom) => (2n * top + bottom) / (2n * bottom);
  const whole = (min, max) => fc.bigInt({min: BigInt(min), max: BigInt(max)});

  // Prices in ten-thousandths of a dollar or in dinars, the rate in hundredths, the mithqal in ten-thousandths.
  const market = fc.record({
    dinars: fc.boolean(),
    typed: fc.array(whole(1, 2e6), {minLength: 6, maxLength: 6}),
    rate: whole(1e4, 2e5),
    mithqal: whole(1e4, 1e5),
  });
  const pricesOf = ({dinars, typed, rate, mithqal}) =>
    pricesFrom(
      dinars ? 'iqdPerMithqal' : 'perGram',
      Object.fromEntries(METALS.map((metal, index) => [metal, written(typed[index], dinars ? 0 : 4)])),
      {usdToIqd: written(rate, 2), mithqalGrams: written(mithqal, 4)},
    );

  function dollarsPerSmallestUnit(asset, {dinars, typed, rate, mithqal}) {
    if (asset === 'USD') return [1n, 100n];
    if (asset === 'IQD') return [100n, rate];
    const price = typed[METALS.indexOf(asset)];
    return dinars ? [price * 1000n, mithqal * rate] : [price, 10_000_000n];
  }
  function expected(units, from, to, at) {
    const [[a, b], [c, d]] = [dollarsPerSmallestUnit(from, at), dollarsPerSmallestUnit(to, at)];
    return halfUp(units * a * d, b * c);
  }

  const PAIRS = ASSETS.flatMap(from => ASSETS.filter(to => to !== from).map(to => [from, to]));
  function forAllPairs(check) {
    expect(PAIRS).toHaveLength(56);
    fc.assert(
      fc.property(market, whole(1, 1e8), (at, units) =>
        PAIRS.forEach(([from, to]) => check(units, from, to, at, pricesOf(at))),
      ),
      {seed: 56, numRuns: 60},
    );
  }

  test('all 56 pairs round once, half up', () =>
    forAllPairs((units, from, to, at, prices) => {
      expect(convert(written(units, decimalsOf(from)), from, to, prices)).toBe(
        written(expected(units, from, to, at), decimalsOf(to)),
      );
    }));

  test.each(['g', 'mithqal'])('a typed target finds the smallest source in %s that reaches it', unit =>
    forAllPairs((wanted, from, to, at, prices) => {
      const source = unitsOf(
        smallestSourceFor(written(wanted, decimalsOf(to)), {from, unit, to}, prices, prices.mithqalGrams),
        decimalsOf(from),
      );
      const yields = typed =>
        expected(
          unit === 'mithqal' && METALS.includes(from) ? halfUp(typed * at.mithqal, 10_000n) : typed,
          from,
          to,
          at,
        );
      expect([yields(source) >= wanted, yields(source - 1n) < wanted]).toEqual([true, true]);
    }),
  );

  test("a calculator that follows the working's keys gets the saved result", () =>
    forAllPairs((units, from, to, at, prices) => {
      const steps = workingFor(written(units, decimalsOf(from)), from, to, prices);
      let [top, bottom] = [units * 10n ** BigInt(decimalsOf(to)), 10n ** BigInt(decimalsOf(from))];
      for (const {operator, by} of steps) {
        const figure = unitsOf(by.value, 4);
        [top, bottom] = operator === '×' ? [top * figure, bottom * 10_000n] : [top * 10_000n, bottom * figure];
      }
      expect(written(halfUp(top, bottom), decimalsOf(to))).toBe(steps.at(-1).result.value);
      expect(halfUp(top, bottom)).toBe(expected(units, from, to, at));
    }));
});
