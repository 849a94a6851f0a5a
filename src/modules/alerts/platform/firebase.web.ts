/// <reference lib="dom" />
import { initializeApp } from 'firebase/app';
import { deleteToken, getMessaging, getToken, onMessage } from 'firebase/messaging';
import { loadAppConfig } from '../../api';
import { startWorker } from './worker.web';

async function connect() {
  const { vapidKey, ...options } = (await loadAppConfig()).webPush;
  const messaging = getMessaging(initializeApp(options));
  const serviceWorkerRegistration = await startWorker();
  return { messaging, token: await getToken(messaging, { vapidKey, serviceWorkerRegistration }) };
}

export async function subscribe(receive: (data: object | undefined) => void): Promise<string> {
  const { messaging, token } = await connect();
  onMessage(messaging, ({ data }) => receive(data));
  return token;
}

export async function unsubscribe(): Promise<void> {
  // Without permission there is no token, and asking for one would prompt.
  if (Notification.permission !== 'granted') return;
  // Only getToken can tell Firebase which service worker is ours.
  await deleteToken((await connect()).messaging);
}
