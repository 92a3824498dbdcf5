export * from './AmountRow';
export * from './ChangeRow';
export * from './Coin';
export * from './EntryCard';
export * from './types';
export * from './Working';
export * from './LinesCompared';
