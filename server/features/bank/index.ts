import type { Feature } from '../../feature';
import { removeOldAccountJob } from './jobs';
import { bankRoutes } from './routes';

export { readAccountRow, refreshIdentityCheck, type AccountRow } from './account';

export const bank: Feature = { routes: bankRoutes, jobs: [removeOldAccountJob] };
