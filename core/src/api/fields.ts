import * as z from 'zod';

import {type Decimal, decimalsIn, exact, isZero, withoutTrailingZeros} from '../ledger/decimal';
import {LIMITS} from '../limits';
import {attempt, Refusal} from '../refusal';
import {foldDigits, withoutInvisibles} from '../text/digits';
import {tooManyDecimals} from '../text/parseNumber';

/** Makes a zod transform of a rule that throws refusals, so that its message reaches the field. */
export function rule<From, To>(apply: (value: From) => To) {
  return (value: From, context: z.RefinementCtx): To => {
    const outcome = attempt(() => apply(value));
    if (!outcome.refusal) return outcome.value;
    context.addIssue({code: 'custom', params: {refusal: outcome.refusal}});
    return z.NEVER;
  };
}

/** Why a field was turned down. Parse with `reportInput`, which tells a missing field from a wrong one. */
export function causeOf(issue: z.core.$ZodIssue): Refusal {
  if (issue.code === 'custom' && issue.params?.refusal instanceof Refusal) return issue.params.refusal;
  if (issue.input === undefined || issue.input === null) return new Refusal('required');
  if (issue.code === 'invalid_value')
    return new Refusal('not_one_of', f => ({choices: f.ltr(issue.values.join(', '))}));
  return new Refusal('malformed');
}

const outOfRange = (min: Decimal, max: Decimal) =>
  new Refusal('out_of_range', f => ({min: f.number(min), max: f.number(max)}));

function checkText(value: string, longest: number): string {
  const characters = [...value];
  // PostgreSQL stores neither a NUL nor half of a surrogate pair.
  if (characters.some(character => character === '\0' || /^[\uD800-\uDFFF]$/.test(character)))
    throw new Refusal('bad_character');
  if (characters.length > longest) throw new Refusal('too_long', () => ({limit: longest}));
  return value;
}

const textOrNull = (value: string | null, longest: number) =>
  value && withoutInvisibles(value).trim() ? checkText(value.trim(), longest) : null;

function requireText(value: string, longest: number): string {
  const trimmed = textOrNull(value, longest);
  if (trimmed === null) throw new Refusal('required');
  return trimmed;
}

export const text = (longest: number) => z.string().transform(rule(value => requireText(value, longest)));

/** Blank becomes null, which clears the field; leaving it out keeps the field as it is. */
export const optionalText = (longest: number) =>
  z
    .string()
    .nullable()
    .transform(rule(value => textOrNull(value, longest)))
    .optional();

/** Callers may say that something is absent with null. */
export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  schema
    .nullable()
    .transform(value => value ?? undefined)
    .optional();

export const id = z.guid().toLowerCase();

/** Any spelling of an address that someone may sign in with. */
export const typedEmail = z
  .string()
  .transform(rule(value => requireText(foldDigits(value), LIMITS.emailLength).toLowerCase()));

export const email = typedEmail.transform(
  rule(value => {
    if (!z.regexes.html5Email.test(value)) throw new Refusal('bad_email');
    return value;
  }),
);

export const typedPassword = z.string().transform(
  rule(value => {
    if (!value) throw new Refusal('required');
    return checkText(value, LIMITS.passwordLength.max);
  }),
);

export const password = typedPassword.transform(
  rule(value => {
    const limit = LIMITS.passwordLength.min;
    if ([...value].length < limit) throw new Refusal('too_short', () => ({limit}));
    return value;
  }),
);

/** A plain decimal string above zero. It comes out in one spelling, so that "2" and "2.0" are the same request. */
export const decimal = (decimals: number, range?: {min: Decimal; max: Decimal}) =>
  z.custom<Decimal>().transform(
    rule((value: unknown) => {
      if (value === undefined || value === null) throw new Refusal('required');
      if (typeof value !== 'string' || !/^\d{1,30}(\.\d{1,30})?$/.test(value))
        throw new Refusal('not_a_decimal_string');
      if (isZero(value)) throw new Refusal('not_positive');
      if (decimalsIn(value) > decimals) throw tooManyDecimals(decimals);
      if (range && (exact(value).lt(range.min) || exact(value).gt(range.max))) throw outOfRange(range.min, range.max);
      return withoutTrailingZeros(value);
    }),
  );

/** A whole number in a query string. */
export const count = (max: number) =>
  z.union([z.string(), z.number()]).transform(
    rule(value => {
      if (!/^[1-9]\d*$/.test(String(value)) || Number(value) > max) throw outOfRange('1', String(max));
      return Number(value);
    }),
  );

const calendar = (example: string, asDay: (value: string) => string) =>
  z.string().transform(
    rule(value => {
      if (!z.regexes.date.test(asDay(value)) || value < '1900')
        throw new Refusal('bad_date', f => ({example: f.ltr(example)}));
      return value;
    }),
  );

export const day = calendar('2027-01-08', value => value);
export const month = calendar('2027-01', value => `${value}-01`);
