import type {Context} from '../context';
import type {Api} from '../http/api';
import {fingerprintOf, oncePerKey} from '../shop/keys';
import {withShopLock} from '../shop/lock';
import {readChanges, readClient, readClients} from './queries';
import {readHolding, readStatement} from './statement';
import {addClient, changeClient, deleteClient} from './writes';

export function clientRoutes(api: Api, context: Context): void {
  const {db} = context;

  api.handle('listClients', ({caller, query}) => readClients(db, caller.shop.id, {...query, order: 'oldest'}));
  api.handle('getClientChanges', ({caller, query}) => readChanges(db, caller, query));
  api.handle('getClient', ({caller, params}) => readClient(db, caller.shop.id, params.id));

  api.handle('addClient', ({caller, body, key}) =>
    withShopLock(context, caller, writing =>
      oncePerKey(
        writing,
        {key, fingerprint: fingerprintOf('addClient', body)},
        {create: () => addClient(writing, body), read: id => readClient(writing.tx, writing.shopId, id)},
      ),
    ),
  );
  api.handle('updateClient', ({caller, params, body}) =>
    withShopLock(context, caller, writing => changeClient(writing, params.id, body)),
  );
  api.handle('deleteClient', ({caller, params}) =>
    withShopLock(context, caller, writing => deleteClient(writing, params.id)),
  );

  api.handle('getStatement', async ({caller, params, query}) => {
    const client = await readClient(db, caller.shop.id, params.id);
    return readStatement(context, caller, client.id, query);
  });
  api.handle('getHolding', async ({caller, params}) => {
    const client = await readClient(db, caller.shop.id, params.id);
    return readHolding(db, caller.shop.id, client.id, params.asset);
  });
}
