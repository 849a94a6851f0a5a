/// <reference lib="dom" />
// Stands in for firebase/messaging/sw, and gets its pushes from firebasePage.
import type * as real from 'firebase/messaging/sw';

type WorkerMessage = MessageEvent & { waitUntil: (work: unknown) => void };

export const getMessaging: typeof real.getMessaging = (app) => ({ app }) as real.Messaging;

export const onBackgroundMessage: typeof real.onBackgroundMessage = (_messaging, listener) => {
  const next = typeof listener === 'function' ? listener : listener.next;
  function receive(event: MessageEvent) {
    if (event.data?.standInPush) (event as WorkerMessage).waitUntil(next(event.data.standInPush));
  }
  self.addEventListener('message', receive);
  return () => self.removeEventListener('message', receive);
};
