import { AppState, Linking } from 'react-native';

type Outcome = { type: 'success'; url: string } | { type: 'canceled' };

const LINK_GRACE_MS = 1000;

/** Opens a page of the sign-in stand-in in the phone's browser, and waits for the link back. */
export function openPage(url: string, redirectUrls: string[]): Promise<Outcome | void> {
  return new Promise((resolve, reject) => {
    const link = Linking.addEventListener('url', (event) => {
      if (redirectUrls.some((back) => event.url.startsWith(back))) {
        finish({ type: 'success', url: event.url });
      }
    });
    // The app can become active just before the link is delivered.
    const resume = AppState.addEventListener('change', (state) => {
      if (state === 'active') setTimeout(() => finish({ type: 'canceled' }), LINK_GRACE_MS);
    });
    function finish(outcome: Outcome) {
      link.remove();
      resume.remove();
      resolve(outcome);
    }
    Linking.openURL(url).catch(reject);
  });
}
