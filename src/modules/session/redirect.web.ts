/// <reference lib="dom" />
import type { redirect as onPhones } from './redirect';

/** How the sign-in pages hand back to the app. In a browser they replace it, and it starts anew. */
export const redirect: typeof onPhones = {
  signInUrl: `${window.location.origin}/`,
  signOutUrl: `${window.location.origin}/`,
  leavesApp: true,
  askedPath: () =>
    window.location.pathname === '/' ? null : window.location.pathname + window.location.search,
  forgetPath: () => window.history.replaceState(null, '', '/'),
  hasCode: () => new URLSearchParams(window.location.search).has('code'),
};
