import {randomUUID} from 'node:crypto';

import {clientFor} from '../../src/api/client';

export const PASSWORD = 'a test password';

export const DOLLAR_PRICES = {
  perGram: {G24: '80', G22: '73.3333', G21: '70', G18: '60', G14: '46.6667', SILVER: '1'},
  usdToIqd: '1420',
  source: 'manual',
};

/** `2 mithqal G21 > USD` as a line of a request. */
export function line(text) {
  const [, quantity, unit, asset, toAsset] = /^(\S+)(?: (mithqal))? (\w+)(?: > (\w+))?$/.exec(text);
  return {quantity, unit, asset, toAsset};
}

export async function openShop({backend, createShop}, name = 'Test Gold') {
  const ownerEmail = `owner@${randomUUID().slice(0, 8)}.example`;
  await createShop({name, ownerName: 'Soran', ownerEmail, password: PASSWORD});
  return enterShop(backend, ownerEmail);
}

/** A shop with its owner signed in, and shorthands for setting a scene. */
export async function enterShop(backend, ownerEmail, ownerPassword = PASSWORD) {
  async function signIn(email, password = PASSWORD) {
    const {token, staff} = await clientFor(backend, {})('signIn', {body: {email, password}});
    return Object.assign(clientFor(backend, {token}), {token, staff});
  }

  const shop = {
    signIn,
    owner: await signIn(ownerEmail, ownerPassword),
    async hire(role, staffName = role) {
      const email = ownerEmail.replace('owner', role + randomUUID().slice(0, 4));
      await shop.owner('addStaff', {body: {name: staffName, email, password: PASSWORD, role}});
      return signIn(email);
    },
    addClient: (clientName = 'Aram Karim', details = {}) =>
      shop.owner('addClient', {body: {name: clientName, ...details}}),
    setPrices: (body = DOLLAR_PRICES) => shop.owner('setPrices', {body}),
    balances: async client => (await shop.owner('getClient', {params: client})).balances,
    async issue(type, client, lines, {by = shop.owner, key = randomUUID(), to, ...rest} = {}) {
      const priceSetId = type === 'convert' ? (await by('getTodaysPrices')).latest?.id : undefined;
      return by('issueReceipt', {
        key,
        body: {type, clientId: client.id, toClientId: to?.id, priceSetId, lines: [lines].flat().map(line), ...rest},
      });
    },
    ask: (by, receipt, lines, reason = 'Typed wrongly') =>
      by('requestCorrection', {
        body: {receiptId: receipt.id, reason, ...(lines ? {proposedLines: [lines].flat().map(line)} : {void: true})},
      }),
    decide: (by, request, decision = 'approve', note = undefined) =>
      by('decideCorrection', {params: request, body: {decision, note}}),
  };
  return shop;
}
