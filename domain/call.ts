import { MINUTE } from './time';

export const CALL_CODE_DIGITS = 8;
export const CALL_CODE_LIFE = 10 * MINUTE;

/** Call `number` and key in `code` to be put through to an order's customer, once. */
export interface RelayCall {
  number: string;
  code: string;
  expiresAt: string;
}

/** Commas make the phone wait for the relay to answer before it keys in the code. */
export const dialLinkOf = ({ number, code }: RelayCall) => `tel:${number},,${code}`;
