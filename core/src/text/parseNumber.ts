import {type Decimal, decimalsIn, isZero, withoutTrailingZeros} from '../ledger/decimal';
import {Refusal} from '../refusal';
import {foldDigits} from './digits';

const LONGEST = 40;

/** Arabic's own decimal mark and thousands mark mean one thing each, and a space only ever groups. */
const notation = (decimalMark: string, groupMark: string) =>
  new RegExp(`^(\\d*|[1-9]\\d{0,2}(?:[${groupMark}٬'’ ]\\d{3})+)(?:[${decimalMark}٫](\\d*))?$`);

const POINT_NOTATION = notation('.', ',');
const COMMA_NOTATION = notation(',', '.');

function read(text: string, pattern: RegExp): {value: Decimal; typedDecimals: number} | undefined {
  const match = pattern.exec(text);
  if (!match) return undefined;
  const [, whole = '', fraction = ''] = match;
  return {value: withoutTrailingZeros(`0${whole.replace(/\D/g, '')}.${fraction}0`), typedDecimals: fraction.length};
}

/**
 * Reads a number above zero as people type it, for a field that allows `decimals` decimals.
 * It never trims or guesses: what could be two numbers is refused with both of them named.
 */
export function parseNumber(typed: string, decimals: number): Decimal {
  const text = foldDigits(typed).replace(/،/g, ',').replace(/\s+/g, ' ').trim();
  if (!text) throw new Refusal('number_missing');
  if (/^[-−–]|[-−–]$/.test(text)) throw new Refusal('not_positive');
  if (text.length > LONGEST || !/\d/.test(text)) throw new Refusal('not_a_number');

  const byPoint = read(text, POINT_NOTATION);
  const byComma = read(text, COMMA_NOTATION);
  let reading = byPoint ?? byComma;
  if (byPoint && byComma && byPoint.value !== byComma.value) {
    // One mark with three digits after it: decimals in one notation, thousands in the other.
    const [fraction, thousands] = byPoint.typedDecimals ? [byPoint, byComma] : [byComma, byPoint];
    const usual = decimals === 0 ? thousands : byPoint;
    const fits = fraction.typedDecimals <= decimals;
    if (usual === thousands ? fits : !fits && decimalsIn(fraction.value) <= decimals) {
      throw new Refusal('ambiguous_number', f => ({small: f.ltr(fraction.value), large: f.ltr(thousands.value)}));
    }
    reading = usual;
  }

  if (!reading) throw new Refusal('not_a_number');
  if (reading.typedDecimals > decimals) throw tooManyDecimals(decimals);
  if (isZero(reading.value)) throw new Refusal('not_positive');
  return reading.value;
}

export const tooManyDecimals = (decimals: number): Refusal =>
  decimals ? new Refusal('too_many_decimals', () => ({decimals})) : new Refusal('whole_number');

/** One key pressed in a figure that the app wrote with commas leaves them in the wrong places, so they go. */
export function afterEditing(written: string, edited: string): string {
  const [shorter, longer] = written.length < edited.length ? [written, edited] : [edited, written];
  const oneDigit = [...longer].some(
    (key, index) => /\d/.test(foldDigits(key)) && longer.slice(0, index) + longer.slice(index + 1) === shorter,
  );
  return oneDigit ? edited.replace(/,/g, '') : edited;
}
