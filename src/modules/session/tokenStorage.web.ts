/// <reference lib="dom" />
import type { tokenStorage as onPhones } from './tokenStorage';

const PREFIX = 'tokens/';

/** A browser has no keychain. The prefix lets the tokens be cleared without the device's settings. */
export const tokenStorage: typeof onPhones = {
  getItem: async (key) => localStorage.getItem(PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(PREFIX + key),
  async clear() {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(PREFIX)) localStorage.removeItem(key);
    }
  },
};
