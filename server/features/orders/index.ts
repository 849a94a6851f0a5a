import type { Feature } from '../../feature';
import { actionRoutes } from './actionRoutes';
import { watchRoute } from './autoAccept';
import { lineRoutes } from './lineRoutes';
import { readRoutes } from './readRoutes';
import { orderTimers } from './timers';

export { changeOrder } from './change';
export { placeOrder, quote } from './place';
export { orderSql, readOrder } from './read';

export const orders: Feature = {
  routes: [...readRoutes, ...actionRoutes, ...lineRoutes, watchRoute],
  sweeps: [orderTimers],
};
