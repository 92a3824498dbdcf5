import Big from 'big.js';

/** A plain decimal string. Amounts and prices are stored, sent and passed around in this form. */
export type Decimal = string;
export type Exact = Big;

const ExactBig = Big();
// Strict mode throws on a JavaScript number, so no float can slip into a sum.
ExactBig.strict = true;

export const exact = (value: Decimal | Exact): Exact => new ExactBig(value);

export const ZERO = exact('0');
export const ONE = exact('1');

/** Rounds half up, away from zero, and never gives "-0". */
export function round(value: Decimal | Exact, decimals: number): Decimal {
  return exact(value).round(decimals, Big.roundHalfUp).toFixed(decimals);
}

const ROUNDING = {nearest: Big.roundHalfUp, up: Big.roundUp, down: Big.roundDown};

/** The exact quotient, rounded once. */
export function divide(
  dividend: Decimal | Exact,
  divisor: Decimal | Exact,
  decimals: number,
  rounding: keyof typeof ROUNDING = 'nearest',
): Decimal {
  ExactBig.DP = decimals;
  ExactBig.RM = ROUNDING[rounding];
  return exact(dividend).div(divisor).toFixed(decimals);
}

export const sum = (values: readonly (Decimal | Exact)[]): Exact =>
  values.reduce<Exact>((total, value) => total.plus(value), ZERO);

export const withoutTrailingZeros = (value: Decimal | Exact): Decimal => exact(value).toFixed();

export const decimalsIn = (value: Decimal): number => withoutTrailingZeros(value).split('.')[1]?.length ?? 0;

export const isZero = (value: Decimal): boolean => !/[1-9]/.test(value);

export const isNegative = (value: Decimal): boolean => value.startsWith('-') && !isZero(value);

export const absolute = (value: Decimal): Decimal => value.replace('-', '');

export const negate = (value: Decimal): Decimal => (isZero(value) || isNegative(value) ? absolute(value) : `-${value}`);
