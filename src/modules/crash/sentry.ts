import { captureException, init, setUser } from '@sentry/react-native';
import { scrubBreadcrumb, scrubEvent } from './scrub';

/** The native SDK keeps up to 30 reports on disk while the phone is offline. */
export function startSentry(dsn: string) {
  init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  });
  return {
    identify: (id: string | undefined) => setUser(id ? { id } : null),
    report: (error: unknown) => void captureException(error),
  };
}
