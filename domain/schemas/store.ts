import { number, string, type InferType } from 'yup';
import { PERCENT_PATTERN } from '../pricing';
import { SETTING_RANGES } from '../store';
import { isTimeZone } from '../storeTime';
import {
  date,
  flag,
  hasNoRepeats,
  list,
  shape,
  text,
  wallTime,
  weekday,
  whole,
  words,
} from './fields';

const within = ({ min, max }: { min: number; max: number }) => whole(min, max);

const shift = { open: wallTime().required(), close: wallTime().required() };

const storeFields = {
  name: text(60).test('name', 'At least 2 characters', (name) => (name ?? '..').trim().length >= 2),
  timezone: string().test('zone', 'Unknown time zone', (zone) => zone == null || isTimeZone(zone)),
  country: string().matches(/^[A-Z]{2}$/, 'Use a two-letter code such as US'),
  currency: string().matches(/^[A-Z]{3}$/, 'Use a three-letter code such as USD'),
  address: text(300),
  lat: number().min(-90).max(90).nullable(),
  lng: number().min(-180).max(180).nullable(),
  phone: text(40),
  tags: list(words(30).required()).max(12),
  hours: list(shape({ weekday: weekday().required(), ...shift }).required()).max(70),
  specialHours: list(
    shape({
      date: date().required(),
      shifts: list(shape(shift).required()).max(10).required(),
    }).required(),
  )
    .max(366)
    .test('dates', 'Lists the same date twice', (days) => hasNoRepeats(days?.map((d) => d?.date))),
  lastOrdersMin: whole(0, 120),
  tax: shape({
    percent: string().matches(PERCENT_PATTERN, 'Use a rate such as 8.875').required(),
    included: flag().required(),
  }).optional(),
  autoDeclineMin: within(SETTING_RANGES.autoDeclineMin),
  prepBufferMin: within(SETTING_RANGES.prepBufferMin),
  autoAccept: flag(),
  maxOpenOrders: within(SETTING_RANGES.maxOpenOrders).nullable(),
  kitchenSlots: within(SETTING_RANGES.kitchenSlots),
  staffMaySellOut: flag(),
  pauseWhenUnattended: flag(),
};

export const storeEditSchema = shape(storeFields);

export const newStoreSchema = shape({
  ...storeFields,
  name: storeFields.name.required(),
  timezone: storeFields.timezone.required(),
  country: storeFields.country.required(),
  currency: storeFields.currency.required(),
});

/** With neither field, the pause lasts until someone resumes. */
export const pauseSchema = shape({ minutes: whole(1, 720), restOfDay: flag() });

export type StoreEdit = InferType<typeof storeEditSchema>;
export type NewStore = InferType<typeof newStoreSchema>;
export type PauseInput = InferType<typeof pauseSchema>;
