import type { Item } from './menu';
import { decimalsOf } from './money';

const MB = 1024 * 1024;

export const FILE_LIMITS = {
  bytes: 5 * MB,
  rows: 10_000,
  columns: 500,
  sheets: 50,
  unpackedBytes: 40 * MB,
};

/** What the owner can say that a column holds. */
export const COLUMN_FIELDS = {
  ignored: 'Not used',
  name: 'Item name',
  price: 'Price',
  sizePrice: 'Price of one size',
  category: 'Category',
  description: 'Description',
  size: 'Size',
  sizeName: 'What the sizes are called',
  handle: 'Id that an item’s rows share',
  available: 'For sale (yes or no)',
  archived: 'Archived (yes or no)',
  isOption: 'Is an option (yes or no)',
  optionGroup: 'Has this option group (yes or no)',
  byWeight: 'Sold by weight (yes or no)',
  taxed: 'Taxed (yes or no)',
  prepMin: 'Prep minutes',
  menus: 'Menus, one a line',
  options: 'Options, as we export them',
  groups: 'Option groups, as we export them',
} as const;

export type ColumnField = keyof typeof COLUMN_FIELDS;

export interface FileColumn {
  /** From 0. */
  index: number;
  header: string;
  field: ColumnField;
  /** For a price or a flag that holds at one location only. */
  location?: string;
  samples: string[];
}

/** How a file was understood. */
export interface FileLayout {
  source: 'Square' | 'Toast' | 'Loyverse' | 'our export' | 'a spreadsheet';
  sheets: string[];
  sheet: string;
  /** The row with the column names, or 0 if there is none. */
  headerRow: number;
  columns: FileColumn[];
  locations: string[];
  location: string | null;
}

interface Entry {
  /** As a spreadsheet numbers them. Each row below the header is in exactly one entry. */
  rows: number[];
  name: string;
}

export interface GroupContent {
  name: string;
  min: number;
  max: number;
  options: { name: string; priceDeltaCents: number }[];
}

export interface ImportedItem extends Entry, Pick<Item, 'priceCents' | 'category' | 'description'> {
  /** Null for a new item in a preview. */
  itemId: string | null;
  menus: string[];
  optionGroups: GroupContent[];
  /** For an update, what differs. Also whatever was shortened or left out. */
  notes: string[];
}

export interface SkippedEntry extends Entry {
  kind: 'unchanged' | 'notForSale' | 'option' | 'repeat' | 'notAnItem' | 'leftOut';
  reason: string;
}

export interface Question extends Entry {
  /** The row to answer. Any others in `rows` are sizes that wait for it. */
  row: number;
  kind: 'zero' | 'variable' | 'double' | 'price' | 'location' | 'cells' | 'name' | 'unclear';
  message: string;
  category: string;
  size: string;
  /** The row's filled cells. */
  cells: string[];
  /** The prices that the row could mean. */
  suggestedCents: number[];
}

export interface ImportResult {
  added: ImportedItem[];
  updated: ImportedItem[];
  skipped: SkippedEntry[];
  questions: Question[];
}

export interface FileImport extends ImportResult {
  layout: FileLayout;
  /** Why the file cannot be committed as it is understood now. */
  problem: string | null;
  notes: string[];
  /** Groups that the file names without their options, and those that the owner has made. */
  optionGroups: { name: string; itemCount: number; state: 'unfinished' | 'finished' | 'inStore' }[];
  /** Rows that are options, with nothing to say whose. */
  options: GroupContent['options'];
}

/** At `rate` units of `to` for one of `from`, with a half rounded away from zero. */
export function convertCents(cents: number, from: string, to: string, rate: string): number {
  const [whole = '', fraction = ''] = rate.split(/[.,]/);
  const top = BigInt(Math.abs(cents)) * BigInt(whole + fraction) * BigInt(10 ** decimalsOf(to));
  const bottom = BigInt(10 ** (fraction.length + decimalsOf(from)));
  const rounded = Number((top + top + bottom) / (bottom + bottom));
  return cents < 0 ? 0 - rounded : rounded;
}

export const exportName = (storeName: string) =>
  `${storeName.replace(/[^\p{L}\p{N}]+/gu, ' ').trim() || 'Store'} menu.csv`;
