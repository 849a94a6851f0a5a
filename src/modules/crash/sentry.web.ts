import { captureException, init, makeBrowserOfflineTransport, setUser } from '@sentry/browser';
import { scrubBreadcrumb, scrubEvent } from './scrub';
import type { startSentry as onPhones } from './sentry';

/** Sentry's React Native SDK drops what it cannot send from a browser. This keeps it in IndexedDB. */
export const startSentry: typeof onPhones = (dsn) => {
  const options = {
    dsn,
    transport: makeBrowserOfflineTransport(),
    transportOptions: { flushAtStartup: true, headers: {} },
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  };
  init(options);
  return {
    identify: (id) => setUser(id ? { id } : null),
    report: (error) => void captureException(error),
  };
};
