const INVISIBLE = /[\u200B-\u200F\u061C\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const OTHER_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

export const withoutInvisibles = (text: string): string => text.replace(INVISIBLE, '');

/** Arabic-Indic, Persian and full-width digits become Latin ones, and direction marks go. */
export const foldDigits = (text: string): string =>
  withoutInvisibles(text).replace(OTHER_DIGITS, digit => String(digit.charCodeAt(0) % 16));
