import type { Feature } from '../../feature';
import { bulkRoutes } from './bulkRoutes';
import { customerMenuRoute } from './customerMenu';
import { groupRoutes } from './groupRoutes';
import { itemRoutes } from './itemRoutes';
import { menuRoutes } from './menuRoutes';
import { readRoutes } from './readRoutes';
import { soldOutRoutes } from './soldOutRoutes';

export {
  cachedCatalog,
  currentCatalog,
  editCatalog,
  readCatalog,
  type StoreCatalog,
} from './catalog';
export { editedOptions } from './options';

export const menus: Feature = {
  routes: [
    ...readRoutes,
    ...menuRoutes,
    ...itemRoutes,
    ...groupRoutes,
    ...soldOutRoutes,
    ...bulkRoutes,
    customerMenuRoute,
  ],
};
