import type { Feature } from '../../feature';
import { menuImportRoutes } from './routes';
import { oldFileSweep } from './uploads';

export const menuImport: Feature = { routes: menuImportRoutes, sweeps: [oldFileSweep] };
