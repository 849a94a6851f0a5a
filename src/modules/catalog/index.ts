export { heldCatalog, refreshCatalog } from './catalogApi';
export { setSoldOut } from './soldOut';
export { useAvailability, useCatalog, useCurrentMenuLabel, useMinute } from './useCatalog';
