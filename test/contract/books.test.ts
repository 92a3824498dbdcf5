import fc from 'fast-check';

import {checkBooks} from '../../server/src/provider/checkBooks';
import {contract} from '../support/backends';

const ASSETS = ['G24', 'G21', 'USD', 'IQD'];
/** An amount in its smallest unit. Replies always give an asset's full decimals. */
const units = amount => BigInt(amount.replace('.', ''));
const total = amounts => amounts.reduce((sum, amount) => sum + units(amount), 0n);

const asset = fc.constantFrom(...ASSETS);
const lines = fc.array(fc.record({asset, toAsset: asset, size: fc.integer({min: 1, max: 30})}), {
  minLength: 1,
  maxLength: 3,
});
const step = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constantFrom('bring', 'take', 'convert', 'transfer'),
      from: fc.nat(2),
      to: fc.nat(2),
      lines,
    }),
  },
  {weight: 3, arbitrary: fc.record({correct: fc.nat(), lines: fc.option(lines, {freq: 3})})},
  {weight: 2, arbitrary: fc.record({hours: fc.constantFrom(1, 5, 24, 24 * 15)})},
);

const typed = (type, some) =>
  some?.map(
    ({asset: from, toAsset, size}) =>
      `${from === 'IQD' ? size * 997 : `${size}.37`} ${from}${type === 'convert' ? ` > ${toAsset}` : ''}`,
  );

const orRefused = promise => promise.catch(error => void expect(error.status).toBe(422));

contract(world => {
  async function play(steps) {
    world.now = '2027-01-30T19:00:00.000Z';
    const shop = (world.shop = await world.openShop());
    let asker = await shop.hire('cashier');
    const clients = [await shop.addClient(), await shop.addClient(), await shop.addClient()];
    const receipts = [];
    for (const client of clients)
      receipts.push(
        await shop.issue(
          'bring',
          client,
          typed(
            'bring',
            ASSETS.map(held => ({asset: held, size: 40})),
          ),
        ),
      );
    await shop.setPrices();

    const days = new Map();
    async function noteToday() {
      const {from, byType, byAsset} = await shop.owner('getDailyReport', {query: {}});
      days.set(from, {byType, byAsset, balances: await Promise.all(clients.map(shop.balances))});
    }
    for (const {type, from, to, correct, hours, lines: some} of steps) {
      if (hours) {
        await noteToday();
        await world.travel(new Date(Date.parse(world.now) + hours * 3_600_000).toISOString());
        asker = await shop.signIn(asker.staff.email);
        await shop.setPrices();
      } else if (type) {
        const receipt = await orRefused(
          shop.issue(type, clients[from], typed(type, some), {to: type === 'transfer' ? clients[to] : undefined}),
        );
        if (receipt) receipts.push(receipt);
      } else {
        const original = receipts[correct % receipts.length];
        const request = await orRefused(shop.ask(asker, original, typed(original.type, some)));
        const decided = request && (await orRefused(shop.decide(shop.owner, request)));
        if (decided?.replacementId) receipts.push({...original, id: decided.replacementId});
      }
    }
    await noteToday();
    return {shop, clients, days, issued: receipts.length};
  }

  test('after any run of receipts, corrections and voids, every view of the books agrees and no earlier day has moved', async () => {
    const seen = new Set();
    const property = fc.asyncProperty(fc.array(step, {minLength: 25, maxLength: 40}), async steps => {
      const {shop, clients, days, issued} = await play(steps);
      const [books, vault] = [await shop.owner('exportAll'), await shop.owner('getVault')];
      for (const receipt of books.receipts) seen.add(receipt.type).add(receipt.status);

      expect(books.receipts.map(receipt => receipt.number)).toEqual(
        Array.from({length: issued}, (_, index) => index + 1),
      );
      for (const held of ASSETS) {
        for (const {id, balances} of books.clients) {
          expect(units(balances[held]) >= 0n).toBe(true);
          expect(
            total(books.postings.filter(row => row.clientId === id && row.asset === held).map(row => row.amount)),
          ).toBe(units(balances[held]));
        }
        const crossed = type =>
          total(
            books.receipts
              .filter(r => r.type === type && r.status === 'active')
              .flatMap(r => r.lines.filter(l => l.asset === held).map(l => l.qtyGrams ?? l.amount)),
          );
        expect(units(vault.assets[held].stock)).toBe(crossed('bring') - crossed('take'));
        expect(units(vault.assets[held].liabilities)).toBe(total(books.clients.map(client => client.balances[held])));
      }

      for (const [date, {byType, byAsset, balances}] of days) {
        expect(await shop.owner('getDailyReport', {query: {date}})).toMatchObject({byType, byAsset});
        const statements = await Promise.all(
          clients.map(params => shop.owner('getStatement', {params, query: {from: date, to: date}})),
        );
        expect(statements.map(statement => statement.closing)).toEqual(balances);
        const month = await shop.owner('getMonthlyReport', {query: {month: date.slice(0, 7)}});
        const itsDays = [...days].filter(([other]) => other.startsWith(date.slice(0, 7))).map(([, day]) => day.byAsset);
        for (const held of ASSETS) {
          const {opening, closing, out, in: cameIn} = byAsset[held];
          expect(units(opening) + units(cameIn) - units(out)).toBe(units(closing));
          expect(total(balances.map(each => each[held]))).toBe(units(closing));
          expect(total(statements.map(statement => statement.opening[held]))).toBe(units(opening));
          expect(total(itsDays.map(day => day[held].in))).toBe(units(month.byAsset[held].in));
        }
      }
      if (world.db) expect(await checkBooks(world.db, books.shop.id)).toEqual([]);
    });
    await fc.assert(property, {seed: 2027, numRuns: 8, endOnFailure: true});
    expect([...seen].sort()).toEqual(['active', 'bring', 'convert', 'corrected', 'take', 'transfer', 'void']);
  });
});
