import { useCallback, useState } from 'react';

type Row = { id: string };

/** Which rows are ticked. It outlasts a search, so rows can be gathered from several. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const has = (row: Row) => ids?.has(row.id) ?? false;

  /** Ticks them all, or clears them if all are ticked already. */
  const toggle = useCallback((rows: Row[]) => {
    setIds((before) => {
      const next = new Set(before);
      const clear = rows.every((row) => next.has(row.id));
      for (const { id } of rows) next[clear ? 'delete' : 'add'](id);
      return next;
    });
  }, []);

  return {
    selecting: ids !== null,
    start: () => setIds(new Set()),
    stop: () => setIds(null),
    has,
    hasAll: (rows: Row[]) => rows.every(has),
    toggle,
  };
}
