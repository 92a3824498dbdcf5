import {randomUUID} from 'node:crypto';

import {DOLLAR_PRICES, line, PASSWORD} from './shop';

/** Fills a shop, and gives a valid input for each route that takes one. */
export async function sampleInputs(shop) {
  const [client, spare, clerk, prices] = [
    await shop.addClient(),
    await shop.addClient(),
    await shop.hire('cashier'),
    await shop.setPrices(),
  ];
  const [disputed, receipt] = [
    await shop.issue('bring', client, '1 USD'),
    await shop.issue('bring', client, '9000 G21'),
  ];
  const request = await shop.ask(clerk, disputed);
  const [{id}, {uid, email}] = [client, clerk.staff];
  const page = {query: {limit: 5, cursor: 1}};
  const filter = {...page.query, from: '2027-01-01', to: '2027-12-31', type: 'bring', asset: 'G21'};
  return {
    signIn: {body: {email, password: PASSWORD}},
    updateMe: {body: {language: 'en'}},
    registerDevice: {body: {deviceToken: 'phone', platform: 'android'}},
    updateShop: {body: {name: 'Shop', phone: '0750', address: 'Erbil', mithqalGrams: '5', defaultPaper: 'A5'}},
    listActivity: page,
    listStaff: page,
    addStaff: {body: {name: 'New', email: `${randomUUID()}@shop.example`, password: PASSWORD, role: 'cashier'}},
    updateStaff: {params: {uid}, body: {name: 'Renamed', role: 'cashier', active: true}},
    signOutStaff: {params: {uid}},
    listClients: page,
    getClientChanges: {query: {since: 'x.1', limit: 5}},
    addClient: {body: {name: 'New', phone: '0750', note: 'Note'}},
    getClient: {params: {id}},
    updateClient: {params: {id}, body: {name: 'Renamed', archived: false}},
    deleteClient: {params: {id: spare.id}},
    getStatement: {params: {id}, query: {...filter, order: 'newest'}},
    getHolding: {params: {id, asset: 'G21'}},
    listPrices: page,
    setPrices: {body: DOLLAR_PRICES},
    issueReceipt: {
      key: randomUUID(),
      body: {type: 'bring', clientId: id, priceSetId: prices.id, note: 'Note', lines: [line('1 G21')]},
    },
    settleReceipt: {body: {key: randomUUID()}},
    listReceipts: {query: {...filter, clientId: id}},
    getReceipt: {params: {id: receipt.id}},
    requestCorrection: {body: {receiptId: receipt.id, reason: 'Why', proposedLines: [line('2 mithqal G21')]}},
    listCorrections: {query: {...page.query, status: 'pending'}},
    getCorrection: {params: {id: request.id}},
    decideCorrection: {params: {id: request.id}, body: {decision: 'approve', note: 'Agreed'}},
    listMovements: {query: {...page.query, asset: 'G21'}},
    addMovement: {body: {direction: 'in', ...line('1 mithqal G21'), note: 'Note'}},
    getDailyReport: {query: {...page.query, date: '2027-01-08', staffId: uid}},
    getMonthlyReport: {query: {...page.query, month: '2027-01', staffId: uid}},
  };
}
