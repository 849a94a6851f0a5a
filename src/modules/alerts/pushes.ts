import { AppState } from 'react-native';
import { keepsRinging, type PushData } from '../../../domain/push';
import { toast } from '../../components';
import { serverNow } from '../api';
import { fetchOrder, selectOrder } from '../orders';
import { storeChanged } from '../session';
import { saveState, stateOwner, stateRestored, store } from '../state';
import { announced, isNews, pushReceived, selectAlerts } from './alertsState';
import { cueKeyOf } from './cues';
import { onBackgroundPush, onPush, onPushTap } from './platform/messaging';
import {
  clearNotifications,
  onBackgroundTap,
  onNotificationTap,
  showNotification,
} from './platform/notifications';
import type { PushListener } from './platform/types';
import { retireToken } from './registration';
import { afterLearning, chime, chimeForMessage } from './ringer';

const msLeftOf = (push: PushData) => Date.parse(push.until) - serverNow();

const heard = (push: PushData) => announced({ keys: [cueKeyOf(push)], now: serverNow() });

/** A running app treats a push as a reason to fetch. The ringer follows from what comes back. */
function receiveWhileRunning(push: PushData) {
  if (!isNews(store.getState(), push)) return;
  store.dispatch(pushReceived(push));
  const { type, orderId, storeId } = push;
  const tell = () => {
    toast(`${push.title}. ${push.body}`, { tone: 'warning' });
    chime();
  };
  if (type === 'store_paused') {
    store.dispatch(storeChanged({ storeId }));
    tell();
  }
  if (!orderId) return;
  if (type === 'message') return chimeForMessage(orderId);
  if ((selectOrder(store.getState(), orderId)?.version ?? 0) >= Number(push.version)) return;
  // Push can get through when our server cannot be reached, and is then all the news there is.
  store.dispatch(fetchOrder(orderId)).catch(() => push.sound && stateOwner() && tell());
}

/** Also runs in an app that was killed, with nothing drawn and only the disk to go by. */
async function receiveInBackground(push: PushData) {
  await stateRestored();
  // Someone signed out while offline, and the server still has the token.
  if (!stateOwner()) return retireToken();
  const state = store.getState();
  if (!isNews(state, push)) return;
  const soundedAlready =
    !keepsRinging(push.type) &&
    push.orderId &&
    push.type !== 'message' &&
    push.sound &&
    cueKeyOf(push) in selectAlerts(state).announced;
  store.dispatch(pushReceived(push));
  if (push.sound && !keepsRinging(push.type)) store.dispatch(heard(push));
  await showNotification(soundedAlready ? { ...push, sound: undefined } : push, msLeftOf(push));
  await saveState();
}

/** The app's own alarm ends with the foreground, so notifications take over what still waits. */
function handOverAlarms() {
  const state = store.getState();
  for (const push of Object.values(selectAlerts(state).pushes)) {
    if (!push.orderId || !keepsRinging(push.type) || msLeftOf(push) <= 0) continue;
    const stage = selectOrder(state, push.orderId)?.stage ?? 'pending';
    if (stage === 'pending') void showNotification(push, msLeftOf(push));
  }
}

export function listenForPushes(): () => void {
  const takeOver = () => void afterLearning(clearNotifications());
  if (AppState.currentState === 'active') takeOver();
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') takeOver();
    if (state === 'background') handOverAlarms();
  });
  const stop = onPush(receiveWhileRunning);
  return () => {
    appState.remove();
    stop();
  };
}

// Android reports some taps to the background handler, just before the app is drawn.
let waitingTap: PushData | undefined;
let open: PushListener | undefined;

async function tapped(push: PushData) {
  await stateRestored();
  // iOS shows an alert without waking the app, so this may be the first that we see of it.
  if (isNews(store.getState(), push)) store.dispatch(pushReceived(push));
  if (open) open(push);
  else waitingTap = push;
}

/** Calls back with each notification that is tapped, the one that launched the app included. */
export function onAlertTap(listener: PushListener): () => void {
  open = listener;
  if (waitingTap) listener(waitingTap);
  waitingTap = undefined;
  // On iOS either library may be the one that is told.
  const stops = [onPushTap(tapped), onNotificationTap(tapped)];
  return () => {
    open = undefined;
    stops.forEach((stop) => stop());
  };
}

/** For the phones' entry file: these must be in place before anything is drawn. */
export function registerBackgroundHandlers() {
  onBackgroundPush(receiveInBackground);
  onBackgroundTap(tapped);
}
