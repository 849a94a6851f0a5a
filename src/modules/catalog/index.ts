export { heldCatalog, refreshCatalog } from './catalogApi';
export { setSoldOut, type SoldOutTarget } from './soldOut';
export { useAvailability, useCatalog, useCurrentMenuLabel, useMinute } from './useCatalog';
