export type Role = 'owner' | 'staff';

const everyone: readonly Role[] = ['owner', 'staff'];
const owner: readonly Role[] = ['owner'];

/** Who may do what. The server's routes and the app's screens both name one of these. */
export const permissions = {
  'orders.handle': everyone,
  'store.view': everyone,
  'store.pause': everyone,
  'store.edit': owner,
  'menus.view': everyone,
  'menus.edit': owner,
  'staff.manage': owner,
  'money.manage': owner,
  'insights.view': owner,
} as const;

export type Permission = keyof typeof permissions;

export const may = (role: Role, permission: Permission) => permissions[permission].includes(role);

/** A store's own setting rather than a permission, so that a stale toggle signs nobody out. */
export const maySellOut = (role: Role, store: { staffMaySellOut: boolean }) =>
  role === 'owner' || store.staffMaySellOut;
