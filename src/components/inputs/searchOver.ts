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
