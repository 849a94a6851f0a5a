export { migrate } from './migrate';
export { connectPostgres, isUnreachable } from './postgres';
export { queueWrite } from './pipeline';
export { together } from './together';
export { afterCommit, transact } from './transact';
export { createDb, TYPE_PARSERS, type Db } from './kysely';
export type { Tables } from './tables';
export type { OrderSecrets } from './tables/orders';
