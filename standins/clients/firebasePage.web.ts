/// <reference lib="dom" />
// Stands in for firebase/messaging. A browser's own push service cannot be replaced, so the page
// holds the connection, and hands the service worker what comes while it is hidden.
import type * as real from 'firebase/messaging';
import { openConnection, unregister } from './pushConnection';

let whileVisible: ((payload: real.MessagePayload) => void) | undefined;

export const getMessaging: typeof real.getMessaging = (app) => ({ app }) as real.Messaging;

export const getToken: typeof real.getToken = async (_messaging, options) => {
  const registration = options?.serviceWorkerRegistration;
  if (!registration?.active) throw new Error('messaging/failed-service-worker-registration');
  if (Notification.permission !== 'granted') throw new Error('messaging/permission-blocked');
  return openConnection(({ messageId, message: { data } }) => {
    const payload = { messageId, data, from: 'local', collapseKey: '' };
    if (document.visibilityState === 'visible') whileVisible?.(payload);
    else registration.active?.postMessage({ standInPush: payload });
  });
};

export const deleteToken: typeof real.deleteToken = () => unregister().then(() => true);

/** As in Firebase, there is one listener, and a second replaces it. */
export const onMessage: typeof real.onMessage = (_messaging, listener) => {
  whileVisible = typeof listener === 'function' ? listener : listener.next;
  return () => (whileVisible = undefined);
};
