import {type Asset, decimalsOf, isMetal} from './assets';
import {convert, worth} from './convert';
import {type Decimal, decimalsIn, divide, exact, round, withoutTrailingZeros} from './decimal';
import type {Prices, Ratio} from './prices';

export interface Figure {
  value: Decimal;
  measure: 'g' | 'mithqal' | 'USD' | 'IQD' | 'rate';
  /** The digits go on past what `value` shows. */
  endless?: boolean;
}

export interface Step {
  from: Figure;
  operator: '×' | '÷';
  by: Figure;
  result: Figure;
  /** `result` was rounded to the asset's decimals. */
  rounded: boolean;
}

type Operation = Pick<Step, 'operator' | 'by' | 'result'>;

const SHOWN_DECIMALS = 8;

const measureOf = (asset: Asset): Figure['measure'] => (isMetal(asset) ? 'g' : asset);

function unrounded({top, bottom}: Ratio, measure: Figure['measure']): Figure {
  const cut = divide(top, bottom, SHOWN_DECIMALS, 'down');
  if (!exact(cut).times(bottom).eq(top)) return {value: cut, measure, endless: true};
  return {value: measure === 'USD' ? round(cut, Math.max(decimalsIn(cut), 2)) : withoutTrailingZeros(cut), measure};
}

/** The calculator's keys that lead from `amount` of `from` to `to`, through the currency that prices were typed in. */
function operations(amount: Decimal, from: Asset, to: Asset, prices: Prices): Operation[] {
  const {iqdPerMithqal, perGram, mithqalGrams, usdToIqd} = prices;
  const currency = iqdPerMithqal ? 'IQD' : 'USD';
  const rate: Figure = {value: withoutTrailingZeros(usdToIqd), measure: 'rate'};
  const mithqal: Figure = {value: mithqalGrams, measure: 'g'};
  const inAsset = (asset: Asset) => unrounded(worth(amount, from, asset, prices), measureOf(asset));

  function leg(asset: Asset, way: 'sell' | 'buy'): Operation[] {
    if (asset === currency) return [];
    const [forward, backward] = way === 'sell' ? (['×', '÷'] as const) : (['÷', '×'] as const);
    const result = inAsset(way === 'sell' ? currency : asset);
    if (!isMetal(asset)) return [{operator: asset === 'USD' ? forward : backward, by: rate, result}];
    if (!iqdPerMithqal) return [{operator: forward, by: {value: perGram[asset], measure: 'USD'}, result}];

    const price: Figure = {value: iqdPerMithqal[asset], measure: 'IQD'};
    const grams = worth(amount, from, asset, prices);
    const weight = unrounded({top: grams.top, bottom: grams.bottom.times(mithqalGrams)}, 'mithqal');
    return [
      {operator: '÷', by: way === 'sell' ? mithqal : price, result: weight},
      {operator: '×', by: way === 'sell' ? price : mithqal, result},
    ];
  }
  return [...leg(from, 'sell'), ...leg(to, 'buy')];
}

/** A convert, step by step, as a client would check it. Only the last result is rounded. */
export function workingFor(amount: Decimal, from: Asset, to: Asset, prices: Prices): Step[] {
  let figure: Figure = {value: round(amount, decimalsOf(from)), measure: measureOf(from)};
  return operations(amount, from, to, prices).map((operation, index, all) => {
    const step = {...operation, from: figure, rounded: false};
    figure = operation.result;
    if (index < all.length - 1) return step;
    const value = convert(amount, from, to, prices);
    const rounded = figure.endless === true || !exact(value).eq(figure.value);
    return {...step, result: {value, measure: measureOf(to)}, rounded};
  });
}

/** The same for a quantity typed in mithqal, which becomes grams first. */
export function workingFromMithqal(typed: Decimal, mithqalGrams: Decimal, steps: Step[]): Step[] {
  const [first, ...rest] = steps;
  if (!first) return steps;
  // Priced by the mithqal, the way to grams and straight back would only be noise.
  if (first.result.measure === 'mithqal' && !first.result.endless && exact(first.result.value).eq(typed)) return rest;
  const toGrams: Step = {
    from: {value: typed, measure: 'mithqal'},
    operator: '×',
    by: {value: mithqalGrams, measure: 'g'},
    result: first.from,
    rounded: !exact(typed).times(mithqalGrams).eq(first.from.value),
  };
  return [toGrams, ...steps];
}

/** How a holding is valued. The longer way, to dollars or to dinars, passes through the other. */
export function workingOfValue(amount: Decimal, asset: Asset, prices: Prices): Step[] {
  const [toUsd = [], toIqd = []] = (['USD', 'IQD'] as const).map(currency =>
    currency === asset ? [] : workingFor(amount, asset, currency, prices),
  );
  return toUsd.length > toIqd.length ? toUsd : toIqd;
}
