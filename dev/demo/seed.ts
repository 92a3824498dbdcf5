import type {Client, PriceSet, Receipt} from '@ayar/core/api/records';
import {type Asset, assetsHeld, decimalsOf, GOLDS} from '@ayar/core/ledger/assets';
import {divide} from '@ayar/core/ledger/decimal';
import type {LineInput, ReceiptType} from '@ayar/core/ledger/lines';
import {priceByKarat} from '@ayar/core/ledger/prices';
import {tableOf} from '@ayar/core/tableOf';
import {dayOf, DEFAULT_TIME_ZONE, shiftDay} from '@ayar/core/text/calendar';
import {v4 as uuid} from 'uuid';

import type {Backend} from '@/api/backend';
import {type Call, clientFor} from '@/api/client';

import type {NewShop} from '../../server/src/provider/shops';
import {DEMO_PASSWORD as password, DEMO_STAFF} from './logins';
import {type Chance, chanceFrom, madeUpClient} from './people';

const DAYS = 60;
const CLIENTS = 40;
const TYPES: ReceiptType[] = ['bring', 'bring', 'bring', 'bring', 'take', 'take', 'convert', 'convert', 'transfer'];
const OWN_STOCK: [Asset, string][] = [
  ['G24', '400'],
  ['G21', '900'],
  ['SILVER', '2500'],
  ['USD', '30000'],
  ['IQD', '90000000'],
];

interface Stage {
  backend: Backend;
  createShop(shop: NewShop): unknown;
  /** Sets the backend's clock; nothing returns it to the real time. */
  setClock(time?: Date): void;
}

function brought({pick, between}: Chance): LineInput {
  const asset = pick<Asset>(['G21', 'G21', 'G21', 'G21', 'G24', 'G18', 'G22', 'SILVER', 'USD', 'USD', 'IQD', 'IQD']);
  if (asset === 'USD' || asset === 'IQD')
    return {asset, quantity: String(between(2, 40) * (asset === 'USD' ? 100 : 125_000))};
  return asset === 'G21'
    ? {asset, quantity: String(between(1, 12)), unit: 'mithqal'}
    : {asset, quantity: `${between(4, asset === 'SILVER' ? 900 : 50)}.${between(0, 99)}`};
}

/** Works two months in a made-up shop, through the API, so that every figure comes from the real ledger. */
export async function seedDemoShop({backend, createShop, setClock}: Stage, team = DEMO_STAFF): Promise<void> {
  const chance = chanceFrom(21);
  const {pick, between} = chance;
  const now = Date.now();
  const today = dayOf(now, DEFAULT_TIME_ZONE);
  const goTo = (daysAgo: number, minutesOpen: number) =>
    setClock(new Date(Math.min(now, Date.parse(`${shiftDay(today, -daysAgo)}T09:00+03:00`) + minutesOpen * 60_000)));
  const signIn = async ({email}: {email: string}) =>
    clientFor(backend, await clientFor(backend, {})('signIn', {body: {email, password}}));

  goTo(DAYS, 0);
  await createShop({
    name: 'Qaysari Gold',
    ownerName: team.owner.name,
    ownerEmail: team.owner.email,
    password,
  });
  const owner = await signIn(team.owner);
  await owner('updateShop', {body: {phone: '07500000000', address: 'Qaysari Bazaar, Erbil'}});
  for (const role of ['manager', 'accountant', 'cashier'] as const)
    await owner('addStaff', {body: {...team[role], role, password}});
  for (const [asset, quantity] of OWN_STOCK)
    await owner('addMovement', {body: {direction: 'in', asset, quantity, note: 'Opening stock'}});
  const clients: Client[] = [];
  while (clients.length < CLIENTS)
    clients.push(await owner('addClient', {body: madeUpClient(chance, 1001 + clients.length)}));

  async function serve(staff: Call, prices: PriceSet, wanted: ReceiptType): Promise<Receipt> {
    const {id: clientId, balances} = await staff('getClient', {params: pick(clients)});
    const held = assetsHeld(balances);
    const type = held.length > 0 ? wanted : 'bring';
    const asset = pick(held.length > 0 ? held : GOLDS);
    const toAsset =
      type === 'convert' ? pick((['G21', 'USD', 'IQD'] as const).filter(other => other !== asset)) : undefined;
    const third = {asset, toAsset, quantity: divide(balances[asset], '3', Math.min(decimalsOf(asset), 2), 'up')};
    const lines = type === 'bring' ? Array.from({length: pick([1, 1, 1, 2])}, () => brought(chance)) : [third];
    const toClientId = type === 'transfer' ? pick(clients.filter(({id}) => id !== clientId)).id : undefined;
    return staff('issueReceipt', {key: uuid(), body: {type, clientId, toClientId, priceSetId: prices.id, lines}});
  }

  let quote = 828_000;
  for (let daysAgo = DAYS; daysAgo >= 0; daysAgo--) {
    goTo(daysAgo, 5);
    const [manager, cashier] = await Promise.all([signIn(team.manager), signIn(team.cashier)]);
    quote += between(-22, 26) * 250;
    const iqdPerMithqal = {
      ...tableOf(GOLDS, gold => priceByKarat('iqdPerMithqal', String(quote), 'G21', gold)),
      SILVER: String(between(59, 62) * 250),
    };
    const prices = await manager('setPrices', {body: {iqdPerMithqal, usdToIqd: String(between(288, 291) * 5)}});

    for (let visit = 1, visits = between(4, 12); visit <= visits; visit++) {
      goTo(daysAgo, visit * 40 + between(0, 30));
      await serve(pick([cashier, cashier, manager]), prices, pick(TYPES));
    }
    if (daysAgo % 13 > 0) continue;
    const weighed = (quantity: string): LineInput[] => [
      {asset: 'G21', quantity, unit: 'mithqal'},
      {asset: 'USD', quantity: '300'},
    ];
    const wrong = await cashier('issueReceipt', {
      key: uuid(),
      body: {type: 'bring', clientId: pick(clients).id, lines: weighed('1')},
    });
    const mend =
      daysAgo === 13
        ? {reason: 'Saved on the wrong client.', void: true}
        : {reason: 'Typed 1 mithqal, the scale showed 2.', proposedLines: weighed('2')};
    const request = await cashier('requestCorrection', {body: {receiptId: wrong.id, ...mend}});
    if (daysAgo > 0) await manager('decideCorrection', {params: request, body: {decision: 'approve'}});
  }
  setClock();
}
