import type { Feature } from '../../feature';
import { customerMenuRoute } from './customerMenu';
import { menuRoutes } from './routes';

export { cachedCatalog, currentCatalog, editCatalog, type StoreCatalog } from './catalog';

export const menus: Feature = { routes: [...menuRoutes, customerMenuRoute] };
