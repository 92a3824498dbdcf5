import {contract, refusal} from '../support/backends';
import {DOLLAR_PRICES} from '../support/shop';

const inDinars = G21 => ({
  iqdPerMithqal: {G24: '986000', G22: '903833', G21, G18: '739500', G14: '575167', SILVER: '15000'},
  usdToIqd: '1420',
});

contract(world => {
  test('a dinar set is used as typed, with the mithqal of its time', async () => {
    const {shop} = world;
    const client = await shop.addClient();
    await shop.issue('bring', client, '1000 G21');
    expect(await shop.setPrices(inDinars('860000'))).toMatchObject({
      iqdPerMithqal: {G21: '860000'},
      perGram: {G21: '121.1268'},
      mithqalGrams: '5',
    });
    expect((await shop.issue('convert', client, '100 mithqal G21 > IQD')).lines[0].toQty).toBe('86000000');
    await shop.owner('updateShop', {body: {mithqalGrams: '4'}});
    expect((await shop.issue('convert', client, '500 G21 > IQD')).lines[0].toQty).toBe('86000000');
  });

  test('the history has every set, and the chart the last of each of 30 days', async () => {
    for (const [day, G21] of [
      ['01-09', '1'],
      ['01-10', '2'],
      ['02-08', '3'],
      ['02-08', '4'],
    ]) {
      await world.travel(`2027-${day}T08:00:00Z`);
      await world.shop.setPrices(inDinars(G21));
    }
    const quotes = ({items}) => items.map(set => set.iqdPerMithqal.G21);
    expect(quotes(await world.shop.owner('listPrices', {query: {}}))).toEqual(['4', '3', '2', '1']);
    expect(quotes(await world.shop.owner('getDailyPrices'))).toEqual(['2', '4']);
  });

  test.each([
    [{perGram: {...DOLLAR_PRICES.perGram, G24: '0'}}, 'invalid_field'],
    [{perGram: {...DOLLAR_PRICES.perGram, G24: '80.00001'}}, 'invalid_field'],
    [{perGram: {...DOLLAR_PRICES.perGram, G24: 80}}, 'invalid_field'],
    [{perGram: {...DOLLAR_PRICES.perGram, G24: '100000.0001'}}, 'price_too_high'],
    [{perGram: {G24: '80'}}, 'invalid_field'],
    [{usdToIqd: '1000000.01'}, 'invalid_field'],
    [{perGram: undefined}, 'one_price_form'],
    [inDinars('860000'), 'one_price_form'],
    [{...inDinars('860000.5'), perGram: undefined}, 'invalid_field'],
    [{...inDinars('710000001'), perGram: undefined}, 'price_too_high'],
  ])('prices with %j are refused', async (changes, code) => {
    await expect(world.shop.setPrices({...DOLLAR_PRICES, ...changes})).rejects.toEqual(refusal(code));
    expect((await world.shop.owner('getTodaysPrices')).latest).toBeNull();
  });

  test('the spot price comes per ounce, with its time', async () => {
    expect(await world.shop.owner('getSpot')).toEqual({
      goldUsdPerOunce: '4299',
      silverUsdPerOunce: '65.5',
      at: world.now,
    });
  });
});
