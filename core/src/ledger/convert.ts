import {type Asset, decimalsOf, isMetal, type Unit, WEIGHT_DECIMALS} from './assets';
import {type Decimal, divide, exact, withoutTrailingZeros} from './decimal';
import {type Prices, type Ratio, usdPerUnit} from './prices';

/** The exact worth of `amount` of `from`, in `to`. */
export function worth(amount: Decimal, from: Asset, to: Asset, prices: Prices): Ratio {
  const [source, target] = [usdPerUnit(from, prices), usdPerUnit(to, prices)];
  return {top: exact(amount).times(source.top).times(target.bottom), bottom: source.bottom.times(target.top)};
}

/** The source's value divided by the target's unit price, rounded once to the target's decimals. */
export function convert(amount: Decimal, from: Asset, to: Asset, prices: Prices): Decimal {
  const {top, bottom} = worth(amount, from, to, prices);
  return divide(top, bottom, decimalsOf(to));
}

/** The least exact value that still rounds, half up, to `value`. */
const leastRoundingTo = (value: Decimal, decimals: number) =>
  exact(value)
    .minus(`5e-${decimals + 1}`)
    .toFixed();

/** The smallest quantity of `from`, typed in `unit`, whose convert yields at least `wanted` of `to`. */
export function smallestSourceFor(
  wanted: Decimal,
  {from, unit, to}: {from: Asset; unit: Unit; to: Asset},
  prices: Prices,
  mithqalGrams: Decimal,
): Decimal {
  const {top, bottom} = worth(leastRoundingTo(wanted, decimalsOf(to)), to, from, prices);
  const amount = divide(top, bottom, decimalsOf(from), 'up');
  return withoutTrailingZeros(
    isMetal(from) && unit === 'mithqal'
      ? divide(leastRoundingTo(amount, WEIGHT_DECIMALS), mithqalGrams, WEIGHT_DECIMALS, 'up')
      : amount,
  );
}
