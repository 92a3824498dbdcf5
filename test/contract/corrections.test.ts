import {contract, refusal} from '../support/backends';
import {DOLLAR_PRICES} from '../support/shop';

contract(world => {
  let shop, aram, cashier, bring;
  beforeEach(async () => {
    shop = world.shop;
    [aram, cashier] = [await shop.addClient(), await shop.hire('cashier', 'Dana')];
    bring = await shop.issue('bring', aram, '10 G21', {by: cashier});
  });
  const receipt = id => shop.owner('getReceipt', {params: {id}});

  test('approval is judged on the net, and writes a linked replacement in the name of the approver', async () => {
    await shop.issue('take', aram, '8 G21');
    const decided = await shop.decide(shop.owner, await shop.ask(cashier, bring, '9 G21'));
    expect(decided).toMatchObject({status: 'approved', decidedByName: 'Soran', requestedByName: 'Dana'});
    const replacement = await receipt(decided.replacementId);
    expect(replacement).toMatchObject({
      number: 3,
      replacesId: bring.id,
      createdByName: 'Soran',
      changes: [{before: '2.000', after: '1.000'}],
    });
    expect(replacement.verifyToken).not.toBe(bring.verifyToken);
    expect(await receipt(bring.id)).toEqual({
      ...bring,
      status: 'corrected',
      replacedById: replacement.id,
      replacedByNumber: 3,
    });

    await shop.decide(shop.owner, await shop.ask(cashier, replacement, ['8 G21', '2 G18']));
    expect(await shop.balances(aram)).toMatchObject({G21: '0.000', G18: '2.000'});
  });

  test('an approval that would overdraw names the shortfall, and the request stays pending', async () => {
    await shop.issue('take', aram, '8 G21');
    const request = await shop.ask(cashier, bring, '7 G21');
    await expect(shop.decide(shop.owner, request)).rejects.toEqual(
      refusal('insufficient_balance', 422, /21k.*1\.000 g short/),
    );
    expect(await cashier('getCorrection', {params: request})).toEqual(request);
    expect((await shop.balances(aram)).G21).toBe('2.000');
  });

  test('a void reverses the receipt, also for an archived client, and writes no new one', async () => {
    const request = await shop.ask(cashier, bring);
    await shop.owner('updateClient', {params: aram, body: {archived: true}});
    expect(await shop.decide(shop.owner, request)).toMatchObject({
      void: true,
      replacementId: null,
      receipt: {status: 'void'},
    });
    expect([(await shop.balances(aram)).G21, (await shop.owner('getShop')).nextReceiptNo]).toEqual(['0.000', 2]);
    await expect(shop.ask(cashier, bring, '1 G21')).rejects.toEqual(refusal('receipt_not_active'));
  });

  test("a correction keeps the receipt's prices and mithqal, and needs no prices today", async () => {
    await shop.setPrices();
    const convert = await shop.issue('convert', aram, '1 mithqal G21 > USD');
    await shop.setPrices({...DOLLAR_PRICES, perGram: {...DOLLAR_PRICES.perGram, G21: '99'}});
    await shop.owner('updateShop', {body: {mithqalGrams: '4'}});
    await world.travel('2027-01-20T08:00:00Z');
    const request = await shop.ask(await shop.signIn(cashier.staff.email), convert, '2 mithqal G21 > USD');
    const {replacementId} = await shop.decide(shop.owner, request);
    expect(await receipt(replacementId)).toMatchObject({
      priceSetId: convert.priceSetId,
      lines: [{qtyGrams: '10.000', toQty: '700.00'}],
    });
  });

  test('nobody approves their own request, though they may withdraw it', async () => {
    const request = await shop.ask(shop.owner, bring, '9 G21');
    await expect(shop.decide(shop.owner, request)).rejects.toEqual(refusal('self_approval', 403));
    await expect(shop.decide(cashier, request)).rejects.toEqual(refusal('forbidden', 403));
    await expect(shop.decide(cashier, request, 'withdraw')).rejects.toEqual(refusal('not_your_request', 403));
    expect((await shop.decide(shop.owner, request, 'withdraw')).status).toBe('rejected');
  });

  test('a rejection needs a reason and changes nothing', async () => {
    const request = await shop.ask(cashier, bring, '9 G21');
    await expect(shop.decide(shop.owner, request, 'reject', ' ')).rejects.toEqual(refusal('reason_missing'));
    expect(await shop.decide(shop.owner, request, 'reject', 'Weighed again')).toMatchObject({
      status: 'rejected',
      decisionNote: 'Weighed again',
      receipt: bring,
    });
    await expect(shop.decide(shop.owner, request)).rejects.toEqual(refusal('already_decided'));
  });

  test('a proposal must change something, and only one can wait per receipt', async () => {
    await expect(shop.ask(cashier, bring, '2 mithqal G21')).rejects.toEqual(refusal('nothing_changed'));
    await shop.ask(cashier, bring, '9 G21');
    await expect(shop.ask(shop.owner, bring)).rejects.toEqual(refusal('already_pending'));
  });

  test('two approvals at once make one replacement', async () => {
    const [request, manager] = [await shop.ask(cashier, bring, '9 G21'), await shop.hire('manager')];
    const results = await Promise.allSettled([shop.decide(shop.owner, request), shop.decide(manager, request)]);
    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
    expect([(await shop.balances(aram)).G21, (await shop.owner('getShop')).nextReceiptNo]).toEqual(['9.000', 3]);
  });

  test('approvers see every request; others see their own, and only the effect of the rest', async () => {
    const request = await shop.ask(shop.owner, bring, '9 G21');
    expect((await shop.owner('listCorrections', {query: {status: 'pending'}})).items).toEqual([request]);
    expect((await shop.owner('listCorrections', {query: {status: 'decided'}})).items).toEqual([]);
    expect((await cashier('listCorrections', {query: {}})).items).toEqual([]);
    expect(await cashier('getDisputes')).toEqual({
      items: [{receiptId: bring.id, receiptNumber: 1, shifts: [{clientId: aram.id, asset: 'G21', amount: '-1.000'}]}],
      toDecide: 0,
      otherApprovers: 1,
    });
    expect(await shop.owner('getDisputes')).toMatchObject({toDecide: 0, otherApprovers: 0});
  });
});
