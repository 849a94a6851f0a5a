export { showFailure } from './showFailure';
export { useBusy } from './useBusy';
