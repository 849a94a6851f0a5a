export { migrate } from './migrate';
export { connectPostgres, isUnreachable } from './postgres';
export { afterCommit, transact } from './transact';
export { createDb, TYPE_PARSERS, type Db } from './kysely';
export type { Tables } from './tables';
export type { OrderSecrets } from './tables/orders';
