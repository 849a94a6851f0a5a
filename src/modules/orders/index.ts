export { fetchOrder, refetchOrders } from './data/fetching';
export { orderEventReceived, ordersReceived } from './data/reducer';
export {
  selectActiveOrders,
  selectAllOpenOrders,
  selectArrivedOrders,
  selectAttentionCount,
  selectDoneOrders,
  selectNewOrders,
  selectOpenOrders,
  selectOrder,
  selectOrdersListed,
  selectWaitingOrders,
} from './data/selectors';
export { useOrder } from './data/useOrder';
export { useOrderPolling } from './data/useOrderPolling';
