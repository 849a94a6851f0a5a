import type { Feature } from '../feature';
import { calls } from './calls';
import { chat } from './chat';
import { bank } from './bank';
import { insights } from './insights';
import { live } from './live';
import { discovery } from './discovery';
import { mail } from './mail';
import { menuImport } from './menu-import';
import { menus } from './menus';
import { ordering } from './ordering';
import { orders } from './orders';
import { payouts } from './payouts';
import { people } from './people';
import { push } from './push';
import { refunds } from './refunds';
import { retention } from './retention';
import { photos } from './photos';
import { stores } from './stores';
import { system } from './system';
import { webhooks } from './webhooks';

export const features: Feature[] = [
  // When the clock jumps, sweeps run in this order.
  system,
  people,
  mail,
  stores,
  photos,
  discovery,
  menus,
  menuImport,
  orders,
  ordering,
  refunds,
  bank,
  payouts,
  insights,
  live,
  chat,
  calls,
  push,
  webhooks,
  retention,
];
