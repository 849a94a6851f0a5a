import { string } from 'yup';
import { PERIOD_NAMES } from '../insights';
import { MAX_SEARCH_LENGTH } from '../orderSearch';
import { date, id, paging, shape, text } from './fields';

export const insightsQuery = shape({ period: string().oneOf(PERIOD_NAMES) });

export const pastOrdersQuery = shape({
  ...paging,
  cursor: id(),
  q: text(MAX_SEARCH_LENGTH),
  date: date(),
});
