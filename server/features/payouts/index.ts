import type { Feature } from '../../feature';
import { followUp, payoutJob } from './followUp';
import { payoutRoutes } from './routes';
import { stripeWebhook } from './webhook';
import { weeklyRun } from './weeklyRun';

export const payouts: Feature = {
  routes: [...payoutRoutes, stripeWebhook],
  jobs: [payoutJob],
  sweeps: [weeklyRun, followUp],
};
