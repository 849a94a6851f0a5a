export { ActionButton, NextActions } from './card/Actions';
export { Band, useTone } from './card/Band';
export { CarAtCurb } from './card/Car';
export { Flags } from './card/Flags';
export { Line } from './card/Lines';
export type { CardHost } from './card/OrderCard';
export { Clocks } from './card/Outcome';
export { beginAction, changeOrder } from './data/actions';
export { boardToggled, selectCounter } from './data/counter';
export { fetchOrder, refetchOrders } from './data/fetching';
export { selectLanes } from './data/plan';
export { orderEventReceived, ordersReceived } from './data/reducer';
export { linesNeeding } from './data/search';
export {
  selectAllOpenOrders,
  selectDoneOrders,
  selectNewIds,
  selectOpenOrders,
  selectOrder,
  selectWaitingOrders,
} from './data/selectors';
export { selectStalled } from './data/stalled';
export { useAutoAccept } from './data/useAutoAccept';
export { useLive } from './data/useLive';
export { useOrder } from './data/useOrder';
export { useOrderAnnouncements } from './data/useOrderAnnouncements';
export { useOrderPolling } from './data/useOrderPolling';
export { useViewing } from './data/useViewing';
export { LateBanner } from './header/LateBanner';
export { OpenSwitch } from './header/OpenSwitch';
export { StoreStatus } from './header/StoreStatus';
export { OrderStrips } from './header/Strips';

export { OrderList } from './list/OrderList';
export { OrderTabs, SearchResults, TabList, useOrdersTab } from './list/OrderTabs';
export { Settling } from './list/Settling';
export { useOrderKeys } from './list/useOrderKeys';
export { WhenListed } from './list/WhenListed';
export { OrderQuestions } from './sheets/OrderQuestions';
export { bayName, carName, clock, endReason, etaText, stageName, storeTime } from './words';
