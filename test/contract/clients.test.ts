import {randomUUID} from 'node:crypto';

import {contract, refusal} from '../support/backends';

contract(world => {
  test('a new client has a code, trimmed text and all eight balances at zero', async () => {
    expect(await world.shop.addClient("  <b>O'Neil</b> دڵشاد ", {phone: '07501234567'})).toMatchObject({
      code: '1001',
      name: "<b>O'Neil</b> دڵشاد",
      phone: '07501234567',
      note: null,
      balances: {
        G24: '0.000',
        G22: '0.000',
        G21: '0.000',
        G18: '0.000',
        G14: '0.000',
        SILVER: '0.000',
        USD: '0.00',
        IQD: '0',
      },
    });
  });

  test.each([
    [' ', /Name: This is required/],
    ['\u200f', /Name: This is required/],
    ['x'.repeat(121), /at most 120/],
    ['a\0b', /cannot be stored/],
    ['a\ud800', /cannot be stored/],
  ])('the name %j is refused with its cause', async (name, message) => {
    await expect(world.shop.addClient(name)).rejects.toEqual(refusal('invalid_field', 422, message));
  });

  test('a repeated key adds one client', async () => {
    const request = {key: randomUUID(), body: {name: 'Once'}};
    const [first, second] = await Promise.all([
      world.shop.owner('addClient', request),
      world.shop.owner('addClient', request),
    ]);
    expect(second).toEqual(first);
    expect((await world.shop.owner('listClients', {query: {}})).items).toEqual([first]);
  });

  test('a client can be deleted only before any receipt, a transfer in included', async () => {
    const {shop} = world;
    const [payer, payee, unused] = [await shop.addClient(), await shop.addClient(), await shop.addClient()];
    await shop.issue('bring', payer, '1 USD');
    await shop.issue('transfer', payer, '1 USD', {to: payee});
    await expect(shop.owner('deleteClient', {params: payee})).rejects.toEqual(refusal('client_has_receipts'));
    await shop.owner('deleteClient', {params: unused});
    await expect(shop.owner('getClient', {params: unused})).rejects.toEqual(refusal('not_found', 404));
    expect((await shop.addClient()).code).toBe('1004');
  });

  test('a client renamed and renamed back leaves a trace, and keeps the fields not sent', async () => {
    const {owner, addClient} = world.shop;
    const client = await addClient('Aram', {phone: '0750'});
    for (const name of ['Other', 'Aram', 'Aram'])
      expect((await owner('updateClient', {params: client, body: {name}})).phone).toBe('0750');
    const {items} = await owner('listActivity', {query: {limit: 3}});
    expect(items).toMatchObject([
      {action: 'client.changed', byName: 'Soran', changes: [{field: 'name', from: 'Other', to: 'Aram'}]},
      {action: 'client.changed', changes: [{field: 'name', from: 'Aram', to: 'Other'}]},
      {action: 'client.created'},
    ]);
  });

  test('a refresh carries only what changed, deletions too, whatever the page size', async () => {
    const {shop} = world;
    const [a, b, c] = [
      await shop.addClient('A'),
      await shop.addClient('B'),
      await shop.addClient('C'),
      await shop.addClient('D'),
    ];
    await shop.issue('bring', a, '5 USD');
    const first = await shop.owner('getClientChanges', {query: {}});
    expect([first.items.length, first.fresh, first.more]).toEqual([4, true, false]);

    await shop.issue('transfer', a, '2 USD', {to: b});
    await shop.owner('deleteClient', {params: c});
    const one = await shop.owner('getClientChanges', {query: {since: first.cursor, limit: 1}});
    const two = await shop.owner('getClientChanges', {query: {since: one.cursor, limit: 1}});
    expect([...one.items, ...two.items].map(client => client.name + client.balances.USD).sort()).toEqual([
      'A3.00',
      'B2.00',
    ]);
    expect(two).toMatchObject({deletedIds: [c.id], more: false, fresh: false});
    expect(await shop.owner('getClientChanges', {query: {since: two.cursor}})).toMatchObject({
      items: [],
      deletedIds: [],
    });
    expect((await shop.owner('getClientChanges', {query: {since: 'another-edition.2'}})).fresh).toBe(true);
  });

  test('a statement answers "what did I have on 21 March?"', async () => {
    const {shop} = world;
    const client = await shop.addClient();
    for (const [time, type, lines] of [
      ['03-20T20:59', 'bring', ['10 G21', '5 USD']],
      ['03-20T21:00', 'take', '3 G21'],
      ['03-21T10:00', 'bring', ['1 G21', '1 USD']],
      ['03-21T21:00', 'take', '8 G21'],
    ]) {
      await world.travel(`2027-${time}:00Z`);
      await shop.issue(type, client, lines);
    }
    const read = query =>
      shop.owner('getStatement', {params: client, query: {from: '2027-03-21', to: '2027-03-21', ...query}});
    const first = await read({limit: 1});
    expect(first).toMatchObject({
      opening: {G21: '10.000', USD: '5.00'},
      closing: {G21: '8.000', USD: '6.00'},
      items: [{receipt: {number: 2}, movements: [{asset: 'G21', amount: '-3.000', balance: '7.000'}]}],
    });
    expect(await read({cursor: first.nextCursor})).toMatchObject({items: [{receipt: {number: 3}}], nextCursor: null});
    expect((await read({asset: 'USD'})).items.map(item => item.movements)).toEqual([
      [{asset: 'USD', amount: '1.00', balance: '6.00'}],
    ]);
    expect((await read({type: 'take', to: undefined, order: 'newest'})).items.map(item => item.receipt.number)).toEqual(
      [4, 2],
    );
    await expect(read({to: '2027-03-20'})).rejects.toEqual(refusal('bad_period'));
    await expect(read({to: '2027-02-30'})).rejects.toEqual(refusal('invalid_field', 422, /real date/));
    expect((await shop.owner('getHolding', {params: {id: client.id, asset: 'G21'}})).days).toEqual([
      {date: '2027-03-20', balance: '10.000'},
      {date: '2027-03-21', balance: '8.000'},
      {date: '2027-03-22', balance: '0.000'},
    ]);
  });
});
