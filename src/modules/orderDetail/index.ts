export { AffectedOrder } from './fixing/AffectedOrder';
export { useAffectedOrders } from './fixing/useAffectedOrders';
export { DetailActions, OrderDetail } from './OrderDetail';
export { OrderPanel, type PanelState } from './OrderPanel';
