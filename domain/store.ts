import type { TaxTerms } from './pricing';

export type StoreState = 'draft' | 'live' | 'paused' | 'suspended' | 'closed';

/** `[open, close)` on the store's wall clock, as `HH:mm`. It belongs to the day it starts on. */
export interface Shift {
  open: string;
  close: string;
}

/** Weekday 0 is Sunday. */
export interface OpeningHours extends Shift {
  weekday: number;
}

/** Replaces the shifts that start on one date. No shifts means closed. */
export interface SpecialHours {
  date: string;
  shifts: Shift[];
}

export interface Schedule {
  timezone: string;
  hours: OpeningHours[];
  specialHours: SpecialHours[];
  lastOrdersMin: number;
}

export interface Store extends Schedule {
  id: string;
  ownerId: string;
  name: string;
  address: string;
  lat: number | null;
  lng: number | null;
  phone: string;
  photoUrl: string | null;
  tags: string[];
  state: StoreState;
  country: string;
  currency: string;
  tax: TaxTerms;
  autoDeclineMin: number;
  prepBufferMin: number;
  autoAccept: boolean;
  maxOpenOrders: number | null;
  /** How many orders the kitchen cooks at once. */
  kitchenSlots: number;
  staffMaySellOut: boolean;
  pauseWhenUnattended: boolean;
  /** When a pause ends by itself. */
  pausedUntil: string | null;
  pauseReason: 'manual' | 'unattended' | null;
  /** Rises with every change to the store or to what it sells. */
  version: number;
  createdAt: string;
}

/** What the numeric settings may be, for the schema and for the steppers that change them. */
export const SETTING_RANGES = {
  lastOrdersMin: { min: 0, max: 120 },
  autoDeclineMin: { min: 2, max: 10 },
  prepBufferMin: { min: 0, max: 60 },
  maxOpenOrders: { min: 1, max: 500 },
  kitchenSlots: { min: 1, max: 50 },
};

type Public =
  | 'id'
  | 'name'
  | 'address'
  | 'lat'
  | 'lng'
  | 'photoUrl'
  | 'tags'
  | 'state'
  | 'timezone'
  | 'country'
  | 'currency'
  | 'hours';

/** A store as customers find it. It has no phone number. */
export interface Listing extends Pick<Store, Public> {
  /** Taking orders now. */
  open: boolean;
  /** Null if the search has no position or the store has no pin. */
  distanceKm: number | null;
}
