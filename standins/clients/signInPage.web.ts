/// <reference lib="dom" />
import type { openPage as onPhones } from './signInPage';

/** Leaves for a page of the sign-in stand-in. It sends the browser back by itself. */
export const openPage: typeof onPhones = async (url) => window.location.assign(url);
