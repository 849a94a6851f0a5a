/** `[start, end)` on the store's wall clock. `days` are those it starts on; 0 is Sunday. */
export interface MenuWindow {
  days: number[];
  start: string;
  end: string;
}

export interface Menu extends MenuWindow {
  id: string;
  storeId: string;
  name: string;
  active: boolean;
  version: number;
}

export const ALL_DAY_MENU = {
  name: 'All day',
  days: [0, 1, 2, 3, 4, 5, 6],
  start: '00:00',
  end: '00:00',
};

export interface ItemOption {
  id: string;
  /** Null for a plain option of one item. */
  groupId: string | null;
  name: string;
  priceDeltaCents: number;
  soldOutDate: string | null;
}

/** A choice that items share, such as "Size, choose 1". */
export interface OptionGroup {
  id: string;
  storeId: string;
  name: string;
  min: number;
  max: number;
  options: ItemOption[];
  version: number;
}

export interface Item {
  id: string;
  storeId: string;
  name: string;
  priceCents: number;
  description: string;
  photoUrl: string | null;
  category: string;
  position: number;
  prepMin: number;
  taxExempt: boolean;
  /** The business day on which it is sold out. */
  soldOutDate: string | null;
  menuIds: string[];
  optionGroupIds: string[];
  /** Its own options, then those of its groups. */
  options: ItemOption[];
  version: number;
}

/** All that a store sells, by id. */
export interface Catalog {
  menus: Menu[];
  items: ReadonlyMap<string, Item>;
  optionGroups: ReadonlyMap<string, OptionGroup>;
}

/** A catalog as it is stored and sent: each item lists only its own options. */
export interface CatalogParts {
  /** The store's, when this was read. */
  version: number;
  menus: Menu[];
  optionGroups: OptionGroup[];
  items: Item[];
}

export const ownOptions = (item: Item) => item.options.filter((option) => option.groupId === null);

export function withGroupOptions(item: Item, groups: Catalog['optionGroups']): Item {
  if (item.optionGroupIds.length === 0) return item;
  const shared = item.optionGroupIds.flatMap((id) => groups.get(id)?.options ?? []);
  return { ...item, options: [...item.options, ...shared] };
}

export const byId = <T extends { id: string }>(rows: T[]) =>
  new Map(rows.map((row) => [row.id, row]));

export function catalogOf(parts: Omit<CatalogParts, 'version'>): Catalog {
  const optionGroups = byId(parts.optionGroups);
  const items = byId(parts.items.map((item) => withGroupOptions(item, optionGroups)));
  return { menus: parts.menus, optionGroups, items };
}

/** The moved ids take, in their given order, the places that they hold now. The rest stay put. */
export function reorder(ids: string[], moved: string[]): string[] {
  const [present, moving] = [new Set(ids), new Set(moved)];
  const queue = moved.filter((id) => present.has(id));
  let next = 0;
  return ids.map((id) => (moving.has(id) ? (queue[next++] ?? id) : id));
}
