import {cardCode, readCode} from './codes';

test.each([
  '7K3M9Q2XW4HD8R10',
  ' 7k3m 9q2x-w4hd 8rlo ',
  '٧K٣M9Q2XW4HD8RI0',
  'https://any.example/x/verify/7K3M9Q2XW4HD8R10?lang=ar',
])('%s is a token', text => {
  expect(readCode(text)).toEqual({kind: 'token', token: '7K3M9Q2XW4HD8R10'});
});

test.each(['1284', '١٢٨٤', '#1284', '1,284', '001284'])('%s is a number', text => {
  expect(readCode(text)).toEqual({kind: 'number', number: 1284});
});

test('a card reads back as its client', () => {
  expect(readCode(cardCode('an-id'))).toEqual({kind: 'card', clientId: 'an-id'});
});

test.each(['', '0', 'https://any.example', 'WIFI:S:shop;;', '7K3M9Q2XW4HD8R1', '99999999999'])(
  '%j is no code',
  text => {
    expect(readCode(text)).toBeUndefined();
  },
);
