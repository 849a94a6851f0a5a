const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** The fields of `after` that differ from `before`. */
export function changedFields<Values extends object>(before: Values, after: Values) {
  const changed = Object.entries(after).filter(
    ([key, value]) => !same(before[key as keyof Values], value),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}

export const hasChanges = <Values extends object>(before: Values, after: Values) =>
  Object.keys(changedFields(before, after)).length > 0;

export interface Clash<Values> {
  before: Values;
  /** What the other person changed. */
  theirs: Partial<Values>;
  /** What was typed here, for the fields that both changed to something different. */
  mine: Partial<Values>;
}

/** Lays what was typed over someone else's newer version. */
export function rebase<Values extends object>(before: Values, typed: Values, latest: Values) {
  const theirs = changedFields(before, latest);
  const values = { ...latest, ...changedFields(before, typed) };
  const contested = Object.entries(changedFields(latest, values)).filter(([key]) => key in theirs);
  const mine = Object.fromEntries(contested) as Partial<Values>;
  return { values, clash: { before, theirs, mine } satisfies Clash<Values> };
}

export function without(ids: readonly string[], others: readonly string[]): string[] {
  const dropped = new Set(others);
  return ids.filter((id) => !dropped.has(id));
}

export function moved<Row>(rows: Row[], from: number, to: number): Row[] {
  const next = [...rows];
  next.splice(to, 0, ...next.splice(from, 1));
  return next;
}
