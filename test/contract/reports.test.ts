import {randomUUID} from 'node:crypto';

import {contract} from '../support/backends';

contract(world => {
  let shop, aram, cashier;
  beforeEach(async () => {
    shop = world.shop;
    [aram, cashier] = [await shop.addClient(), await shop.hire('cashier', 'Dana')];
  });
  const daily = (date, query = {}) => shop.owner('getDailyReport', {query: {date, ...query}});

  test('a bring of 100 g corrected to 10 g is three rows, 10 g in, and two receipts', async () => {
    await shop.decide(
      shop.owner,
      await shop.ask(cashier, await shop.issue('bring', aram, '100 G21', {by: cashier}), '10 G21'),
    );
    const report = await daily('2027-01-08');
    expect(report.items.map(({kind, receipt}) => `${kind} ${receipt.lines[0].qtyGrams}`)).toEqual([
      'receipt 100.000',
      'reversal 100.000',
      'receipt 10.000',
    ]);
    expect(report.byType.bring).toMatchObject({count: 2, assets: {G21: {in: '10.000', out: '0.000'}}});
    expect(report.byAsset.G21).toEqual({opening: '0.000', in: '10.000', out: '0.000', closing: '10.000'});
    expect((await daily('2027-01-08', {limit: 1})).byType).toEqual(report.byType);

    const hers = await daily('2027-01-08', {staffId: cashier.staff.uid});
    expect([hers.items.length, hers.byType.bring.assets.G21.in, hers.staff.map(member => member.name)]).toEqual([
      1,
      '100.000',
      ['Soran', 'Dana'],
    ]);
  });

  test('a reversal counts on the day of approval, and a past day keeps its totals and prices', async () => {
    const prices = await shop.setPrices();
    const request = await shop.ask(cashier, await shop.issue('bring', aram, '100 G21'));
    const {byType, byAsset} = await daily('2027-01-08');
    await world.travel('2027-01-31T21:30:00Z');
    await shop.setPrices();
    await shop.decide(shop.owner, request);
    expect(await daily('2027-01-08')).toMatchObject({byType, byAsset, prices});
    const february = await shop.owner('getMonthlyReport', {query: {month: '2027-02'}});
    expect(february.byAsset.G21).toEqual({opening: '100.000', in: '-100.000', out: '0.000', closing: '0.000'});
    expect([february.byDay.length, february.byType.bring.count]).toEqual([28, 0]);
  });

  test('a convert moves no stock, so it shows in the net position', async () => {
    await shop.setPrices();
    await shop.issue('bring', aram, '10 G24');
    await shop.issue('convert', aram, '10 G24 > USD');
    expect((await shop.owner('getVault')).assets).toMatchObject({
      G24: {stock: '10.000', liabilities: '0.000', net: '10.000'},
      USD: {stock: '0.00', liabilities: '800.00', net: '-800.00'},
    });
    await shop.issue('take', aram, '800 USD');
    expect((await shop.owner('getVault')).assets.USD).toEqual({stock: '-800.00', liabilities: '0.00', net: '-800.00'});
  });

  test("the shop's own stock goes in and out, once per key", async () => {
    const request = {
      key: randomUUID(),
      body: {direction: 'in', asset: 'G21', quantity: '4', unit: 'mithqal', note: 'Opening stock'},
    };
    const movement = await shop.owner('addMovement', request);
    expect(await shop.owner('addMovement', request)).toEqual(movement);
    await shop.owner('addMovement', {body: {direction: 'out', asset: 'USD', quantity: '5', note: 'Rent'}});
    expect((await shop.owner('getVault')).assets).toMatchObject({G21: {net: '20.000'}, USD: {stock: '-5.00'}});
    expect((await shop.owner('listMovements', {query: {asset: 'G21'}})).items).toEqual([movement]);
  });

  test('the full export holds all that the shop owns, no secret, and a trace of itself', async () => {
    const prices = await shop.setPrices();
    const receipt = await shop.issue('bring', aram, '10 G24');
    const request = await shop.ask(cashier, receipt);
    await (await world.openShop()).addClient('Of another shop');
    const everything = await shop.owner('exportAll');
    expect(everything).toMatchObject({
      formatVersion: 1,
      shop: {name: 'Test Gold'},
      staff: [shop.owner.staff, cashier.staff],
      clients: [{id: aram.id}],
      priceSets: [prices],
      receipts: [receipt],
      corrections: [request],
      vaultMovements: [],
      postings: [{clientId: aram.id, receiptId: receipt.id, asset: 'G24', amount: '10.000', balanceAfter: '10.000'}],
      complete: true,
    });
    expect(everything.activity.at(-1).action).toBe('shop.exported');
    expect(JSON.stringify(everything)).not.toMatch(/password|argon2|tokenHash/i);
  });
});
