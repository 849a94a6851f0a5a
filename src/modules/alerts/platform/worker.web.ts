/// <reference lib="dom" />
import { loadAppConfig } from '../../api';

/** Missing where the page is not served securely. */
export const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

/** Registers web/worker, which keeps the app's files and shows pushes. */
export async function startWorker(): Promise<ServiceWorkerRegistration | undefined> {
  const { vapidKey: _, ...firebase } = (await loadAppConfig()).webPush;
  // A worker woken by a push must set Firebase up at once, so its settings ride in its address.
  await workers?.register(`/worker.js?${new URLSearchParams(firebase)}`);
  return workers?.ready;
}

export function onWorkerMessage(kind: 'push' | 'tap', listener: (data: object) => void) {
  workers?.addEventListener('message', ({ data }) => data?.kind === kind && listener(data.push));
}
