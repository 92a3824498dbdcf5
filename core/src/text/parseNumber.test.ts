import {attempt} from '../refusal';
import {afterEditing, parseNumber} from './parseNumber';

const DECIMALS = {weight: 3, dollars: 2, dinars: 0, price: 4};

test.each([
  ['weight', ['١٢٫٥', '۱۲.۵', '1٢.5', ' \u200f12.5\u200e\u00a0', '12,5', '١٢،٥', '012.500', '１２.５'], '12.5'],
  ['weight', ['0,125', '.125', ',125', '٠٫١٢٥'], '0.125'],
  ['weight', ['1,250.5', '1.250,5', '1 250,5', '١٬٢٥٠٫٥'], '1250.5'],
  ['weight', ['1.250', '١٫٢٥٠'], '1.25'],
  ['weight', ['١٬٢٥٠', '1 250', '1250.'], '1250'],
  ['dollars', ['1,250', '1,250.00'], '1250'],
  ['dollars', ['56,34'], '56.34'],
  ['dinars', ['1,250,000', '1.250.000', '١٬٢٥٠٬٠٠٠', '1 250 000', '1\u202f250\u202f000', "1'250'000"], '1250000'],
  ['dinars', ['250.000', '250,000'], '250000'],
  ['price', ['124.6667', '124,6667'], '124.6667'],
])('in a %s field, %j all read as %s', (field, spellings, value) => {
  expect(spellings.map(typed => parseNumber(typed, DECIMALS[field]))).toEqual(spellings.map(() => value));
});

test.each([
  ['weight', ['1,250'], /could be 1\.25 or 1250/],
  ['dollars', ['1.250'], /could be 1\.25 or 1250/],
  ['weight', ['1.2345', '1,2345'], /at most 3 decimals/],
  ['dollars', ['1.234', '0,125'], /at most 2 decimals/],
  ['dinars', ['12.5', '250.00', '1,25', '٢٥٠٫٠٠٠'], /whole numbers/],
  ['weight', ['-1', '−1', '1-', '0', '0.000'], /greater than 0/],
  ['weight', ['1e3', 'abc', '.', '1.2.3', '1,23,456', '1 2', '5g', '0x10', '½', '9'.repeat(41)], /not a number/],
  ['weight', ['', ' \u200f'], /Enter a number/],
])('in a %s field, %j are refused with their cause', (field, spellings, cause) => {
  for (const typed of spellings)
    expect(attempt(() => parseNumber(typed, DECIMALS[field])).refusal?.messageIn('en')).toMatch(cause);
});

test('one key pressed in a grouped figure drops its commas, but a new figure keeps its own', () => {
  expect(['3,451,00', '3,451,0005', '12,5', '1,25'].map(edited => afterEditing('3,451,000', edited))).toEqual([
    '345100',
    '34510005',
    '12,5',
    '1,25',
  ]);
});
