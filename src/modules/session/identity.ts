import { loadAppConfig, within } from '../api';
import type { openCognito } from './cognito';

const REFRESH_TIMEOUT_MS = 10_000;

let opening: Promise<ReturnType<typeof openCognito>> | undefined;

/** Amplify loads on first use, so cached orders are on screen before it. */
export function cognito() {
  opening ??= Promise.all([import('./cognito'), loadAppConfig()]).then(
    ([module, config]) => module.openCognito(config.auth),
    (error) => {
      opening = undefined;
      throw error;
    },
  );
  return opening;
}

/** Who the stored tokens belong to, or null. Rejects when Cognito is needed and out of reach. */
export const currentIdentity = async (refresh = false) =>
  within(REFRESH_TIMEOUT_MS, (await cognito()).identity(refresh));
