export { Board } from './Board';
export { OrderPanel, SidePanel } from './SidePanel';
export { Totals } from './Totals';
export { useCardHost } from './useCardHost';
export { WideHeader } from './WideHeader';
