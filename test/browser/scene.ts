import {randomUUID} from 'node:crypto';

import {DEMO_PASSWORD, DEMO_STAFF} from '../../dev/demo/logins';
import {seedDemoShop} from '../../dev/demo/seed';
import {clientFor} from '../../src/api/client';
import {startTestServer} from '../support/backends';
import {line, openShop} from '../support/shop';

const USUAL = {
  name: {en: 'Aram Karim', ar: 'حيدر جاسم', ku: 'هێمن کەریم'},
  lines: ['50 G24', '21 mithqal G21', '6 G18', '2450 USD', '1750000 IQD'],
};
const LONG_NAME = 'دڵشاد ڕێبوار گۆران ڤیان عەبدولڕەحمان محەممەد';
const EXTREME = {
  name: {en: 'Abdulrahman Mohammed Abdulkarim Al-Barzanji', ar: LONG_NAME, ku: LONG_NAME},
  lines: ['98765.432 G24', '19999.999 mithqal G21', '6 G18', '654321.09 USD', ...Array(3).fill('1000000000 IQD')],
};

/** The demo shop, under emails of its own, with one more client, who is the one that the tour visits. */
export async function setScene({language, extreme}) {
  const {name, lines} = extreme ? EXTREME : USUAL;
  const tag = randomUUID().slice(0, 4);
  const team = Object.fromEntries(
    Object.entries(DEMO_STAFF).map(([role, member]) => [
      role,
      {...member, email: member.email.replace('@', `@${tag}.`)},
    ]),
  );
  let time;
  const server = await startTestServer({clock: () => time ?? new Date()});
  await seedDemoShop({...server, setClock: to => (time = to)}, team);
  const call = clientFor(
    server.backend,
    await clientFor(server.backend, {})('signIn', {body: {...team.cashier, password: DEMO_PASSWORD}}),
  );
  const client = await call('addClient', {body: {name: name[language], phone: '07500001041'}});
  await call('issueReceipt', {key: randomUUID(), body: {type: 'bring', clientId: client.id, lines: lines.map(line)}});
  const emptyShop = await openShop(server);
  await server.stop();
  return {team, client, newOwner: emptyShop.owner.staff};
}
