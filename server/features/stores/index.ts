import type { Feature } from '../../feature';
import { openingRoutes, resumeSweep } from './opening';
import { storeRoutes } from './routes';

export { editStore, readStore, storeColumns, updateStore } from './store';

export const stores: Feature = {
  routes: [...storeRoutes, ...openingRoutes],
  sweeps: [resumeSweep],
};
