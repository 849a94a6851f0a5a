import type { Item } from '../../../domain/menu';

const folded = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Folds every text once, so that a keystroke costs only a scan. Words match in any order. */
export function searchOver<Row>(rows: Row[], textOf: (row: Row) => string) {
  let texts: string[] | undefined;
  return (query: string): Row[] => {
    const words = folded(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return rows;
    texts ??= rows.map((row) => folded(textOf(row)));
    return rows.filter((_, index) => words.every((word) => texts?.[index]?.includes(word)));
  };
}

export const searchItems = (items: Item[]) =>
  searchOver(items, (item) => `${item.name} ${item.category}`);

/** Groups stand in the order of their first rows. */
export function groupBy<Row>(rows: Iterable<Row>, keyOf: (row: Row) => string): [string, Row[]][] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return [...groups];
}

export const byCategory = (items: Iterable<Item>) => groupBy(items, (item) => item.category);
