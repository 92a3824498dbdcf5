import {randomUUID} from 'node:crypto';

import {ASSETS} from '@ayar/core/ledger/assets';
import {changesOf} from '@ayar/core/ledger/effects';
import fc from 'fast-check';

import {planDraft} from '../../src/features/receipts/domain/draft';
import {contract, refusal} from '../support/backends';

contract(world => {
  test('what the preview shows is what is saved, for all 56 pairs, typed on either side', async () => {
    const {owner, addClient, issue, setPrices} = world.shop;
    const shop = await owner('updateShop', {body: {mithqalGrams: '4.6083'}});
    const latestPrices = await setPrices({
      iqdPerMithqal: {G24: '986001', G22: '903833', G21: '862750', G18: '739507', G14: '575167', SILVER: '14911'},
      usdToIqd: '1423.37',
    });
    const {id} = await addClient();
    await issue(
      'bring',
      {id},
      ASSETS.map(asset => `${{IQD: 900_000_000, USD: 500_000}[asset] ?? 90_000} ${asset}`),
    );

    const pairs = ASSETS.flatMap(from => ASSETS.filter(to => to !== from).map(to => ({from, to})));
    const typings = fc.sample(
      fc.record({
        size: fc.integer({min: 1, max: 30}),
        unit: fc.constantFrom('g', 'mithqal'),
        typedOn: fc.constantFrom('from', 'to'),
      }),
      {seed: 4, numRuns: 56},
    );
    for (const [index, {size, unit, typedOn}] of typings.entries()) {
      const pair = pairs[index];
      const line = {
        from: {asset: pair.from, unit},
        to: {asset: pair.to, unit},
        typedOn,
        text: pair[typedOn] === 'IQD' ? `${size},337` : `${size},37`,
      };
      const clients = [await owner('getClient', {params: {id}})];
      const {input, value} = planDraft(
        {type: 'convert', clientId: id, note: '', lines: [line]},
        {shop, staff: owner.staff, today: latestPrices.date, latestPrices, clients},
      );
      expect(await owner('issueReceipt', {key: randomUUID(), body: input})).toMatchObject({
        ...value.issues,
        changes: changesOf(value.effects, clients),
      });
    }
  });

  test('a receipt that names the mithqal it showed is not saved at another', async () => {
    const {owner, addClient, issue} = world.shop;
    await owner('updateShop', {body: {mithqalGrams: '4.6083'}});
    await expect(issue('bring', await addClient(), '2 mithqal G21', {mithqalGrams: '5'})).rejects.toEqual(
      refusal('mithqal_changed'),
    );
  });
});
