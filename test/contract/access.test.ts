import {ROUTE_NAMES} from '@ayar/core/api/routes';

import {requestFor} from '../../src/api/client';
import {contract} from '../support/backends';
import {sampleInputs} from '../support/samples';

const EVERYONE = 'owner manager accountant cashier';

/** Written out from the rules, apart from the table in `core` that it checks. */
const ALLOWED = {
  'owner manager cashier': 'addClient updateClient deleteClient issueReceipt settleReceipt',
  'owner manager accountant': 'getVault listMovements getDailyReport getMonthlyReport',
  'owner manager': 'getSpot setPrices decideCorrection',
  owner: 'updateShop listActivity exportAll listStaff addStaff updateStaff signOutStaff addMovement',
};
const rolesAllowed = name => Object.keys(ALLOWED).find(roles => ALLOWED[roles].split(' ').includes(name)) ?? EVERYONE;

const GUARDED = [...ROUTE_NAMES.filter(name => !['health', 'signIn', 'signOut'].includes(name)), 'signOut'];

contract(world => {
  async function statuses(token, inputs, names = GUARDED) {
    const answers = {};
    for (const name of names)
      answers[name] = (await world.backend.send(requestFor(name, inputs[name], {token}))).status;
    return answers;
  }
  const each = (names, valueOf) => Object.fromEntries(names.map(name => [name, valueOf(name)]));

  test.each(EVERYONE.split(' '))('every route answers the %s as the table of roles says', async role => {
    const {token} = await world.shop.hire(role);
    const answers = await statuses(token, await sampleInputs(world.shop));
    const hidden = name => name === 'getCorrection' && !rolesAllowed('decideCorrection').includes(role);
    expect(each(GUARDED, name => (answers[name] < 300 ? 'allowed' : answers[name]))).toEqual(
      each(GUARDED, name => (hidden(name) ? 404 : rolesAllowed(name).includes(role) ? 'allowed' : 403)),
    );
  });

  test.each([undefined, 'not-a-token'])('every route answers 401 to the token %s', async token => {
    expect(await statuses(token, await sampleInputs(world.shop))).toEqual(each(GUARDED, () => 401));
  });

  test("another shop's records do not exist, whether named in a path, a query or a body", async () => {
    const [theirs, ours] = [await sampleInputs(await world.openShop()), await sampleInputs(world.shop)];
    const naming = GUARDED.filter(name => /"\w*(id|Id)":/.test(JSON.stringify(theirs[name] ?? {})));
    expect(naming).toHaveLength(15);
    expect(await statuses(world.shop.owner.token, theirs, naming)).toEqual(each(naming, () => 404));

    const {clientId, priceSetId} = theirs.issueReceipt.body;
    for (const foreign of [
      {type: 'convert', priceSetId},
      {type: 'transfer', toClientId: clientId},
    ]) {
      const mixed = {issueReceipt: {...ours.issueReceipt, body: {...ours.issueReceipt.body, ...foreign}}};
      expect(await statuses(world.shop.owner.token, mixed, ['issueReceipt'])).toEqual({issueReceipt: 404});
    }
  });
});
