import type { Feature } from '../../feature';
import { messageRoutes } from './messageRoutes';
import { postToGroup } from './postToGroup';
import { threadRoutes } from './threadRoutes';
import { closeGroup, closeThreads, reconcile } from './upkeep';
import { tencentWebhook } from './webhook';

/** One thread an order. Our database is its record, and its group in Tencent Chat a way in. */
export const chat: Feature = {
  routes: [...messageRoutes, ...threadRoutes, tencentWebhook],
  jobs: [postToGroup, reconcile, closeGroup],
  sweeps: [closeThreads],
};
