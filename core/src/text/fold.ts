import {foldDigits} from './digits';

/** Each group of letters, and the one that it is searched as: what an Arabic keyboard can type. */
const SAME_LETTERS: [string, string][] = [
  ['يىےېێئ', 'ی'],
  ['كڪگ', 'ک'],
  ['ەةھہۀ', 'ه'],
  ['أإآٱ', 'ا'],
  ['ؤۆ', 'و'],
  ['ڕ', 'ر'],
  ['ڵ', 'ل'],
  ['ڤ', 'ف'],
  ['چ', 'ج'],
  ['پ', 'ب'],
  ['ژ', 'ز'],
  ['ءـ', ''],
];

/** Arabic letters that Sorani spells otherwise, and the vowels that only Sorani writes. */
const SAME_SOUNDS: [string, string][] = [
  ['صث', 'س'],
  ['ضظذ', 'ز'],
  ['ط', 'ت'],
  ['اهوی', ''],
];

function replacerOf(groups: [string, string][]): (text: string) => string {
  const table = new Map(groups.flatMap(([letters, to]) => [...letters].map(letter => [letter, to] as const)));
  const pattern = new RegExp(`[${[...table.keys()].join('')}]`, 'g');
  return text => text.replace(pattern, letter => table.get(letter) ?? letter);
}

const foldLetters = replacerOf(SAME_LETTERS);
const foldSounds = replacerOf(SAME_SOUNDS);

/** The same name, whichever keyboard typed it. */
export function nameKey(name: string): string {
  const bare = foldDigits(name.normalize('NFKC').toLowerCase())
    .replace(/[\u064B-\u065F]|\u0670/g, '')
    .replace(/(^|\s)ئ[اەه]?/g, '$1ا');
  return foldLetters(bare)
    .replace(/\s+/g, '')
    .replace(/([وی])\1+/g, '$1');
}

/** The same name in either language's spelling. It also joins some different names, so its matches rank last. */
export const looseKey = (key: string): string => foldSounds(key).replace(/(.)\1+/g, '$1');

/** A phone number without its punctuation, Iraq's country code or the leading zero. */
export const phoneKey = (phone: string): string =>
  foldDigits(phone)
    .replace(/[^\d+]/g, '')
    .replace(/^(\+964|00964|964(?=0?7\d{9}))?0?/, '')
    .replace(/\+/g, '');
