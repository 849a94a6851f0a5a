export { AffectedOrder } from './fixing/AffectedOrder';
export { useRunningOut } from './fixing/useRunningOut';
export { DetailActions, OrderDetail } from './OrderDetail';
export { OrderPanel, type PanelState } from './OrderPanel';
