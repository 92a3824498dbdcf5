import {foldDigits} from './text/digits';

/** Crockford's base 32: no I, L, O or U, so that a token is easy to read out and type. */
const TOKEN_LETTERS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const TOKEN_LENGTH = 16;
export const FIRST_CLIENT_CODE = 1001;

const TOKEN = new RegExp(`^[${TOKEN_LETTERS}]{${TOKEN_LENGTH}}$`);
const CARD_PREFIX = 'ayar:client:';

export const tokenFrom = (randomBytes: Uint8Array): string =>
  Array.from(randomBytes, byte => TOKEN_LETTERS[byte % TOKEN_LETTERS.length]).join('');

/** A token as someone typed it, in either case, with spaces, and with O for 0 or I for 1. */
export function readToken(typed: string): string | undefined {
  const token = foldDigits(typed).toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
  return TOKEN.test(token) ? token : undefined;
}

export const spacedToken = (token: string): string => token.replace(/(.{4})(?=.)/g, '$1 ');

export const verifyLink = (publicUrl: string, token: string): string => `${publicUrl}/verify/${token}`;

/** A card holds the client's random id and not the short code, which every shop counts from the same start. */
export const cardCode = (clientId: string): string => CARD_PREFIX + clientId;

export type Code = {kind: 'token'; token: string} | {kind: 'card'; clientId: string} | {kind: 'number'; number: number};

/** What a scanned or typed code could be. A link is only read for its token, never followed. */
export function readCode(text: string): Code | undefined {
  const code = foldDigits(text).trim();
  if (code.startsWith(CARD_PREFIX)) return {kind: 'card', clientId: code.slice(CARD_PREFIX.length)};
  const token = readToken(/\/verify\/([^/?#]+)\/?(?:[?#].*)?$/i.exec(code)?.[1] ?? code);
  if (token) return {kind: 'token', token};
  const digits = code.replace(/^#|[\s,٬]/g, '');
  return /^0*[1-9]\d{0,8}$/.test(digits) ? {kind: 'number', number: Number(digits)} : undefined;
}
