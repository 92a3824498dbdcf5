export const DEMO_PASSWORD = 'ayar-demo';

export const DEMO_STAFF = {
  owner: {name: 'Soran', email: 'owner@demo.example'},
  manager: {name: 'Lana', email: 'manager@demo.example'},
  accountant: {name: 'Yousif', email: 'accountant@demo.example'},
  cashier: {name: 'Dana', email: 'cashier@demo.example'},
};
