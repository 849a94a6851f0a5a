export { PayoutBanners } from './PayoutBanners';
export { PayoutCard } from './PayoutCard';
export { PayoutOrders } from './PayoutOrders';
export { usePayoutQuery } from './payoutsApi';
export { PayoutSummary } from './PayoutSummary';
export { usePayouts } from './usePayouts';
export { WeekCard } from './WeekCard';
