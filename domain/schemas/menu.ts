import type { InferType } from 'yup';
import { MAX_CENTS } from '../pricing';
import {
  cents,
  flag,
  hasNoRepeats,
  idList,
  list,
  shape,
  text,
  wallTime,
  weekday,
  whole,
  words,
} from './fields';

export const MAX_ITEMS = 2000;

export const menuSchema = shape({
  name: words(60).required(),
  days: list(weekday().required())
    .min(1, 'Choose at least one day')
    .max(7)
    .test('days', 'Lists the same day twice', hasNoRepeats)
    .required(),
  start: wallTime().required(),
  end: wallTime().required(),
  active: flag(),
});

const option = shape({
  name: words(80).required(),
  priceDeltaCents: cents(-MAX_CENTS).required(),
});

export const itemSchema = shape({
  name: words(120).required(),
  priceCents: cents().required(),
  menuIds: idList(100).required(),
  description: text(1000),
  category: text(80),
  prepMin: whole(0, 120),
  taxExempt: flag(),
  options: list(option.required()).max(50),
});

export type ItemInput = InferType<typeof itemSchema>;
