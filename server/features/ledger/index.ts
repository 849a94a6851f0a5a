export {
  dailyTotals,
  statementRows,
  statementTotals,
  totalsSince,
  weeklyTotals,
  type Weeks,
} from './read';
export { recordOrderChange, recordPayoutMove } from './write';
