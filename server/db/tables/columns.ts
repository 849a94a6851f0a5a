import type { ColumnType } from 'kysely';

/** A jsonb column. It is written as JSON text, since the driver would take a list for an SQL array. */
export type Json<T> = ColumnType<T, string, string>;

/** The table of an API object: `J` are its jsonb columns, and `D` those with a default. */
export type TableOf<T, J extends keyof T = never, D extends keyof T = never> = {
  [K in keyof T]: ColumnType<
    T[K],
    (K extends J ? string : T[K]) | (K extends D ? undefined : never),
    K extends J ? string : T[K]
  >;
};
