export { PastOrderList } from './PastOrderList';
export { SearchFields } from './SearchFields';
export type { Search } from './usePastOrders';
