const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const store = {
  name: 'Corner Coffee',
  address: '100 Main Street, Springfield',
  lat: 39.8,
  lng: -89.65,
  tags: ['Coffee', 'Breakfast', 'Burgers'],
  country: 'US',
  currency: 'USD',
  hours: EVERY_DAY.map((weekday) => ({ weekday, open: '00:00', close: '00:00' })),
  // Someone trying the simulator will let orders expire, and the store should stay open.
  pauseWhenUnattended: false,
};

/** Stripe's published test account. */
export const bankAccount = {
  holder: 'Corner Coffee',
  bankName: 'Test Bank',
  routingCode: '110000000',
  accountNumber: '000123456789',
};

export const menus = {
  allDay: { name: 'All day', days: EVERY_DAY, start: '00:00', end: '00:00' },
  breakfast: { name: 'Breakfast', days: EVERY_DAY, start: '06:00', end: '11:00' },
  dinner: { name: 'Lunch and dinner', days: EVERY_DAY, start: '11:00', end: '22:00' },
};

function group(name: string, min: number, max: number, prices: Record<string, number>) {
  const options = Object.entries(prices).map(([each, cents]) => ({
    name: each,
    priceDeltaCents: cents,
  }));
  return { name, min, max, options };
}

export const optionGroups = {
  size: group('Size', 1, 1, { Regular: 0, Large: 75 }),
  milk: group('Milk', 0, 1, { 'Oat milk': 60, 'Almond milk': 60, 'Skim milk': 0 }),
  extras: group('Extras', 0, 3, { 'Extra shot': 100, Vanilla: 50, Caramel: 50, Decaf: 0 }),
  toppings: group('Toppings', 0, 3, {
    Bacon: 150,
    'Extra cheese': 100,
    Avocado: 175,
    'No onion': 0,
  }),
};

type Dish = [
  name: string,
  priceCents: number,
  prepMin: number,
  menu: keyof typeof menus,
  description: string,
  ...groups: (keyof typeof optionGroups)[],
];

export const dishes: Record<string, Dish[]> = {
  Drinks: [
    ['Latte', 450, 2, 'allDay', 'Double espresso, steamed milk', 'size', 'milk', 'extras'],
    ['Flat white', 425, 2, 'allDay', 'Short and strong', 'milk', 'extras'],
    ['Cold brew', 475, 1, 'allDay', 'Steeped for 18 hours', 'size'],
    ['Chai', 425, 2, 'allDay', 'Black tea, cardamom and ginger', 'size', 'milk'],
    ['Orange juice', 395, 1, 'allDay', 'Squeezed to order'],
  ],
  Breakfast: [
    ['Egg sandwich', 675, 4, 'allDay', 'Fried egg and cheddar on a sesame bun', 'toppings'],
    ['Breakfast burrito', 850, 5, 'breakfast', 'Eggs, potato, black beans and salsa', 'toppings'],
    ['Oatmeal', 495, 2, 'breakfast', 'With banana and maple syrup'],
  ],
  Grill: [
    ['Smash burger', 900, 5, 'allDay', 'Two patties, pickles, house sauce', 'toppings'],
    ['Chicken wrap', 925, 4, 'dinner', 'Grilled thigh, slaw and lime', 'toppings'],
    ['Fries', 325, 3, 'allDay', 'Skin on, sea salt', 'size'],
  ],
  Bakery: [
    ['Croissant', 375, 1, 'allDay', 'All butter'],
    ['Blueberry muffin', 350, 1, 'allDay', 'Baked each morning'],
  ],
};
