import type { Route } from './http';
import type { Job, Sweep } from './outbox';

/** One capability of the server. */
export interface Feature {
  routes?: Route[];
  jobs?: Job[];
  sweeps?: Sweep[];
}
