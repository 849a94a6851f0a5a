import { stringify } from 'csv-stringify/sync';
import { plainAmount } from '../../../domain/money';
import { BREAKDOWN, ROW_TYPES, type StatementRow } from '../../../domain/payout';

const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;

// A spreadsheet would make a number of the code 2E45, a date of MAR2, and a truth value of TRUE.
const MONTH = '(JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEPT?|OCT|NOV|DEC)';
const VALUE = new RegExp(`^(\\d[\\d\\s.,:/%E-]*|\\d+ ?${MONTH}|${MONTH} ?\\d+|TRUE|FALSE)$`, 'i');

/** The apostrophe is how spreadsheets mark text. Amounts go without, so that they can be summed. */
const asText = (text: string) => (FORMULA.test(text) || VALUE.test(text) ? `'${text}` : text);

const AMOUNTS = [...BREAKDOWN, { field: 'netCents', label: 'Net' }] as const;

/** There is no total row: the last column adds up to the deposit. */
export function statementCsv(rows: StatementRow[], currency: string): string {
  const header = ['Date', 'Order', 'Type', 'Note', 'Currency', ...AMOUNTS.map((c) => c.label)];
  const records = rows.map((row) => [
    row.day,
    asText(row.code),
    ROW_TYPES[row.type],
    // Where semicolons or tabs part the columns, a cell can also start in the middle of a note.
    asText(row.note ?? '').replace(/([;\t\r\n][\s"]*)(?=[=+\-@])/g, "$1'"),
    currency,
    ...AMOUNTS.map(({ field }) => plainAmount(row[field], currency)),
  ]);
  return stringify([header, ...records], { record_delimiter: 'windows', quoted_match: /[\r\n]/ });
}
