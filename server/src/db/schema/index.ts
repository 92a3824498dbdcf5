export * from './clients';
export * from './corrections';
export * from './ledger';
export * from './prices';
export * from './shops';
export * from './staff';
