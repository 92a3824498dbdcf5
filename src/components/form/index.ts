export * from './AmountInput';
export * from './choices';
export * from './DayButton';
export * from './forms';
export * from './TextField';
export * from './useLeaveGuard';
