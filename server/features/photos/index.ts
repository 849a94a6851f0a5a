import type { Feature } from '../../feature';
import { photoRoutes } from './routes';
import { unusedPhotoSweep } from './stored';

export { checkPhoto } from './stored';

export const photos: Feature = { routes: photoRoutes, sweeps: [unusedPhotoSweep] };
