export { RefundSheet } from './RefundSheet';
