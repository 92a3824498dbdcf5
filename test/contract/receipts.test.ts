import {randomUUID} from 'node:crypto';

import {contract, refusal} from '../support/backends';
import {DOLLAR_PRICES, line} from '../support/shop';

contract(world => {
  let shop, aram;
  beforeEach(async () => {
    shop = world.shop;
    aram = await shop.addClient();
  });

  test('a bring of 2 mithqal is receipt 1 and 10.000 g, and reads back the same', async () => {
    const receipt = await shop.issue('bring', aram, '2 mithqal G21', {note: ' by his son '});
    expect(receipt).toMatchObject({
      number: 1,
      status: 'active',
      note: 'by his son',
      createdByName: 'Soran',
      createdAt: world.now,
    });
    expect(receipt.lines).toEqual([{asset: 'G21', qtyGrams: '10.000', qtyShown: '2', unitShown: 'mithqal'}]);
    expect(receipt.changes).toEqual([{clientId: aram.id, asset: 'G21', before: '0.000', after: '10.000'}]);
    expect(receipt.verifyUrl).toMatch(/^https:\/\/ayar\.example\/verify\/[0-9A-HJKMNP-TV-Z]{16}$/);
    expect(await shop.owner('getReceipt', {params: receipt})).toEqual(receipt);
  });

  test('0.3 g less 0.1 g and 0.2 g leaves exactly nothing', async () => {
    await shop.issue('bring', aram, '0.3 G24');
    await shop.issue('take', aram, '0.1 G24');
    await shop.issue('take', aram, '0.2 G24');
    expect((await shop.balances(aram)).G24).toBe('0.000');
  });

  test('an overdraw names the asset, changes nothing and uses no number', async () => {
    await shop.issue('bring', aram, '5 G18');
    await expect(shop.issue('take', aram, '6 G18')).rejects.toEqual(
      refusal('insufficient_balance', 422, /18k.*1\.000 g short/),
    );
    await expect(shop.issue('take', aram, ['3 G18', '3 G18'])).rejects.toEqual(refusal('insufficient_balance'));
    expect((await shop.balances(aram)).G18).toBe('5.000');
    expect((await shop.issue('take', aram, '5 G18')).number).toBe(2);
  });

  test('a transfer moves both balances on one receipt, which both clients list', async () => {
    const shilan = await shop.addClient('Shilan');
    await shop.issue('bring', aram, '100 USD');
    const receipt = await shop.issue('transfer', aram, '40 USD', {to: shilan});
    expect([(await shop.balances(aram)).USD, (await shop.balances(shilan)).USD]).toEqual(['60.00', '40.00']);
    expect((await shop.owner('listReceipts', {query: {clientId: shilan.id}})).items).toEqual([receipt]);
    expect((await shop.owner('listReceipts', {query: {clientId: aram.id}})).items.map(item => item.number)).toEqual([
      2, 1,
    ]);
  });

  test('a convert is checked line by line, in order', async () => {
    await shop.setPrices();
    await expect(shop.issue('convert', aram, ['8 IQD > USD', '0.01 USD > IQD'])).rejects.toEqual(
      refusal('insufficient_balance'),
    );
    await shop.issue('bring', aram, '10 G21');
    await expect(shop.issue('convert', aram, ['700 USD > IQD', '10 G21 > USD'])).rejects.toEqual(
      refusal('insufficient_balance'),
    );
    await shop.issue('convert', aram, ['10 G21 > USD', '700 USD > IQD']);
    expect(await shop.balances(aram)).toMatchObject({G21: '0.000', USD: '0.00', IQD: '994000'});
  });

  test("a convert is saved at the price it named, on the shop's own day, or not at all", async () => {
    await shop.issue('bring', aram, '10 G24');
    await expect(shop.issue('convert', aram, '1 G24 > USD')).rejects.toEqual(
      refusal('prices_not_set', 422, /^Set today's prices first$/),
    );
    await world.travel('2027-01-31T20:59:00Z');
    const first = await shop.setPrices();
    const second = await shop.setPrices({...DOLLAR_PRICES, perGram: {...DOLLAR_PRICES.perGram, G24: '85'}});
    await expect(shop.issue('convert', aram, '1 G24 > USD', {priceSetId: first.id})).rejects.toEqual(
      refusal('price_changed'),
    );
    await expect(shop.issue('convert', aram, '1 G24 > USD', {priceSetId: undefined})).rejects.toEqual(
      refusal('price_set_missing'),
    );
    expect(await shop.issue('convert', aram, '1.007 G24 > USD')).toMatchObject({
      lines: [{toQty: '85.60'}],
      prices: second,
    });

    await world.travel('2027-01-31T21:30:00Z');
    expect(await shop.owner('getTodaysPrices')).toEqual({date: '2027-02-01', today: null, latest: second});
    await expect(shop.issue('convert', aram, '1 G24 > USD')).rejects.toEqual(refusal('prices_not_set'));
  });

  test.each([
    ['bring', '100000.001 G21', 'over_limit'],
    ['bring', '20000.001 mithqal G21', 'over_limit'],
    ['bring', '1000000001 IQD', 'over_limit'],
    ['bring', '704225.36 USD', 'over_limit'],
    ['bring', '1.005 USD', 'too_many_decimals'],
    ['bring', '12.5 IQD', 'whole_number'],
    ['bring', '1 mithqal USD', 'unit_for_cash'],
    ['bring', '1 G21 > USD', 'target_without_convert'],
    ['bring', '0 G21', 'invalid_field'],
    ['bring', '-1 G21', 'invalid_field'],
    ['bring', '1e3 G21', 'invalid_field'],
    ['bring', '1.2345 G21', 'invalid_field'],
    ['bring', [], 'invalid_field'],
    ['bring', Array(11).fill('1 G21'), 'invalid_field'],
    ['convert', '1 G21 > G21', 'same_asset'],
    ['convert', '1 G21', 'target_missing'],
    ['convert', '40 IQD > G21', 'rounds_to_zero'],
    ['convert', '20000 G21 > IQD', 'over_limit'],
    ['transfer', '1 G21', 'recipient_missing'],
  ])('a %s of %j is refused as %s', async (type, lines, code) => {
    await shop.setPrices();
    await expect(shop.issue(type, aram, lines)).rejects.toEqual(refusal(code));
  });

  test('a line may reach its limit, and a balance may pass it', async () => {
    await shop.issue('bring', aram, ['100000 G21', '100000 G21', '1000000000 IQD', '1000000000 IQD', '500000 USD']);
    expect(await shop.balances(aram)).toMatchObject({G21: '200000.000', IQD: '2000000000', USD: '500000.00'});
    await expect(shop.issue('bring', aram, '500000.01 USD')).rejects.toEqual(refusal('over_limit'));
  });

  test('no receipt names an archived client, or the same client twice', async () => {
    const gone = await shop.addClient('Gone');
    await shop.issue('bring', aram, '5 USD');
    await shop.owner('updateClient', {params: gone, body: {archived: true}});
    await expect(shop.issue('bring', gone, '1 USD')).rejects.toEqual(refusal('client_archived'));
    await expect(shop.issue('transfer', aram, '1 USD', {to: gone})).rejects.toEqual(refusal('client_archived'));
    await expect(shop.issue('transfer', aram, '1 USD', {to: {id: aram.id.toUpperCase()}})).rejects.toEqual(
      refusal('same_client'),
    );
  });

  test('a receipt keeps the names and the mithqal that it was issued with', async () => {
    const receipt = await shop.issue('bring', aram, '2 mithqal G21');
    await shop.owner('updateClient', {params: aram, body: {name: 'Renamed'}});
    await shop.owner('updateShop', {body: {name: 'Renamed', mithqalGrams: '4.6083'}});
    expect(await shop.owner('getReceipt', {params: receipt})).toEqual(receipt);
    expect((await shop.issue('bring', aram, '2 mithqal G21')).changes[0]).toMatchObject({
      before: '10.000',
      after: '19.217',
    });
  });

  test('a receipt is found by its number, its token as typed, its type and its asset', async () => {
    const receipt = await shop.issue('bring', aram, '2 G21');
    await shop.issue('bring', aram, '2 USD');
    await shop.issue('take', aram, '1 G21');
    const typed = receipt.verifyToken.toLowerCase().replace(/..../g, '$& ');
    for (const query of [{number: 1}, {token: typed}, {type: 'bring', asset: 'G21'}]) {
      expect((await shop.owner('listReceipts', {query})).items).toEqual([receipt]);
    }
    expect((await (await world.openShop()).owner('listReceipts', {query: {token: typed}})).items).toEqual([]);
  });

  describe('an idempotency key', () => {
    const key = randomUUID();

    test('returns the first receipt for the same parsed body, even when it could not be issued again', async () => {
      await shop.issue('bring', aram, '5 G21');
      const [first, ...others] = await Promise.all(
        ['5 G21', '5.0 G21', '05.000 G21'].map(lines => shop.issue('take', aram, lines, {key})),
      );
      expect(others).toEqual([first, first]);
      expect(await shop.issue('take', aram, '5 G21', {key, note: ''})).toEqual(first);
      await expect(shop.issue('take', aram, '4 G21', {key})).rejects.toEqual(refusal('idempotency_mismatch'));
      expect((await shop.owner('getShop')).nextReceiptNo).toBe(3);
    });

    test('is not used up by a refusal', async () => {
      await expect(shop.issue('take', aram, '5 G21', {key})).rejects.toEqual(refusal('insufficient_balance'));
      const receipt = await shop.issue('bring', aram, '5 G21', {key});
      expect(await shop.owner('settleReceipt', {body: {key}})).toEqual({receipt});
    });

    test('is refused for good once it was settled with nothing saved', async () => {
      expect(await shop.owner('settleReceipt', {body: {key}})).toEqual({receipt: null});
      await expect(shop.issue('bring', aram, '5 G21', {key})).rejects.toEqual(refusal('key_cancelled'));
      expect((await shop.balances(aram)).G21).toBe('0.000');
    });

    test('is required', async () => {
      const body = {type: 'bring', clientId: aram.id, lines: [line('1 G21')]};
      await expect(shop.owner('issueReceipt', {body})).rejects.toEqual(
        refusal('invalid_field', 422, /Idempotency-Key/),
      );
    });
  });
});
