import type { MenuTables } from './menus';
import type { MoneyTables } from './money';
import type { OrderTables } from './orders';
import type { PeopleTables } from './people';
import type { StoreTables } from './stores';

export interface Tables
  // One interface a migration.
  extends PeopleTables, StoreTables, MenuTables, OrderTables, MoneyTables {}
