import { loadAppConfig } from '../api';
import { selectUser } from '../session';
import { startListening, store } from '../state';

async function start() {
  const { sentryDsn } = await loadAppConfig();
  if (!sentryDsn) return undefined;
  const sentry = (await import('./sentry')).startSentry(sentryDsn);
  sentry.identify(selectUser(store.getState())?.id);
  startListening({
    predicate: (_action, now, before) => selectUser(now)?.id !== selectUser(before)?.id,
    effect: (_action, { getState }) => sentry.identify(selectUser(getState())?.id),
  });
  return sentry;
}

let started: ReturnType<typeof start> | undefined;

/** Loads Sentry, if this installation has a DSN. After a start that failed, the next call tries again. */
export const startCrashReports = () => (started ??= start().catch(() => (started = undefined)));

export const reportCrash = (error: unknown) =>
  void startCrashReports().then((sentry) => sentry?.report(error));
