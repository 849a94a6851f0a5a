// What the ordering API answers, as far as a customer's app reads it.

export interface Listing {
  id: string;
  name: string;
  address: string;
  tags: string[];
  open: boolean;
}

export interface Choice {
  id: string;
  groupId: string | null;
  name: string;
  priceDeltaCents: number;
  orderable: boolean;
}

export interface Dish {
  id: string;
  name: string;
  description: string;
  category: string;
  priceCents: number;
  orderable: boolean;
  options: Choice[];
}

export interface ChoiceGroup {
  id: string;
  name: string;
  min: number;
  max: number;
}

export interface StoreMenu {
  open: boolean;
  currency: string;
  optionGroups: ChoiceGroup[];
  items: Dish[];
}

export interface ChatLine {
  sender: 'vendor' | 'customer';
  body: string;
}

/** An item's options by group. Its plain options come under no group. */
export const choicesOf = (menu: StoreMenu, dish: Dish) =>
  [...Map.groupBy(dish.options, (option) => option.groupId)].map(([id, options]) => ({
    group: menu.optionGroups.find((group) => group.id === id),
    options,
  }));
