export { dailyTotals, statementRows, statementTotals, weeklyTotals, type Weeks } from './read';
export { recordOrderChange, recordPayoutMove } from './write';
