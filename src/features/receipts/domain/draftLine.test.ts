import {NO_BALANCES} from '@ayar/core/ledger/assets';

import {heldAfter, newLine, readLine, swapped, withAll, withAsset} from './draftLine';

const TAKE = {type: 'take', mithqalGrams: '5', usdToIqd: null, prices: null};
const line = newLine({asset: 'G21', unit: 'mithqal'});

test.each([
  ['10.003', '10.003', 'g'],
  ['10.005', '2.001', 'mithqal'],
  ['1250.000', '250', 'mithqal'],
])('All of %s g is %s %s, and leaves no dust', (held, qtyShown, unitShown) => {
  expect(readLine(withAll(line, held, '5'), TAKE).value).toEqual({asset: 'G21', qtyGrams: held, qtyShown, unitShown});
});

test('a swap keeps the number with its asset', () => {
  expect(swapped({...line, text: '4'})).toMatchObject({
    from: {asset: 'IQD'},
    to: {asset: 'G21', unit: 'mithqal'},
    text: '4',
    typedOn: 'to',
  });
});

test("choosing the other side's asset never leaves both the same", () => {
  expect(withAsset(line, 'from', 'IQD')).toMatchObject({from: {asset: 'IQD'}, to: {asset: 'G21'}});
});

test('a later line can spend what an earlier one brings in', () => {
  const lines = [{asset: 'G21', qtyGrams: '4.000', toAsset: 'USD', toQty: '280.00'}];
  expect(heldAfter({...NO_BALANCES, G21: '10.000'}, 'convert', lines)).toMatchObject({G21: '6.000', USD: '280.00'});
});
