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
