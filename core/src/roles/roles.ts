export const ROLES = [
  'owner',
  'sales',
  'warehouse',
  'bookkeeper',
  'accountant',
] as const;
export type Role = (typeof ROLES)[number];
export type Roles = readonly Role[];

/** The owner may do everything, so lists of allowed roles leave the owner out. */
export const holdsAny = (roles: Roles, allowed: Roles) =>
  roles.some(role => role === 'owner' || allowed.includes(role));

/** Whether a change of roles takes anything away. */
export const losesRole = (before: Roles, after: Roles) =>
  before.some(role => !holdsAny(after, [role]));

/** An accountant reads everything. With no other role beside it, they change nothing. */
export const onlyReads = (roles: Roles) =>
  roles.every(role => role === 'accountant');
