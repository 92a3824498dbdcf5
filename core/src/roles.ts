import {Refusal} from './refusal';

export const ROLES = ['owner', 'manager', 'accountant', 'cashier'] as const;
export type Role = (typeof ROLES)[number];

/** Who may do what. The server enforces this table and the screens follow it. */
const ROLES_THAT_MAY = {
  read: ROLES,
  keepClients: ['owner', 'manager', 'cashier'],
  issueReceipts: ['owner', 'manager', 'cashier'],
  readReports: ['owner', 'manager', 'accountant'],
  setPrices: ['owner', 'manager'],
  decideCorrections: ['owner', 'manager'],
  runShop: ['owner'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_THAT_MAY;

export const rolesThatMay = (permission: Permission): readonly Role[] => ROLES_THAT_MAY[permission];

export const can = (role: Role, permission: Permission): boolean => rolesThatMay(permission).includes(role);

export function checkOwnerRemains(staff: readonly {role: Role; active: boolean}[]): void {
  if (!staff.some(member => member.active && member.role === 'owner')) throw new Refusal('last_owner');
}

/** Those who could decide a request made by `uid`. */
export const approversBesides = <Member extends {uid: string; role: Role; active: boolean}>(
  uid: string,
  staff: readonly Member[],
): Member[] => staff.filter(member => member.uid !== uid && member.active && can(member.role, 'decideCorrections'));
