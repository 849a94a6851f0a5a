import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { SECOND } from '../../../domain/time';
import { API_URL, onResumeOrReconnect, request, useOnline } from '../api';
import { refetchOrders } from '../orders';
import { useAppDispatch } from '../state';

const PING = '/v1/ping';
const PING_TIMEOUT = 5 * SECOND;
const PING_WHILE_OFFLINE_EVERY = 2 * SECOND;

// Left alone it asks Google. This drops its listeners, so it comes before anyone adds one.
NetInfo.configure({
  reachabilityUrl: API_URL + PING,
  reachabilityTest: async ({ status }) => status === 204,
});

/** Like every request, it records whether our server answered. */
const ping = () => request({ url: PING, anonymous: true, timeoutMs: PING_TIMEOUT }).catch(() => {});

/** Keeps `online` true to our own server, and refetches the orders after any gap. */
export function useConnection() {
  const dispatch = useAppDispatch();
  const online = useOnline();

  // What the device says of its network is only a reason to ask.
  useEffect(() => NetInfo.addEventListener(() => void ping()), []);

  useEffect(
    () => onResumeOrReconnect(() => void dispatch(refetchOrders()).catch(() => {})),
    [dispatch],
  );

  useEffect(() => {
    if (online) return;
    let stopped = false;
    let timer: ReturnType<typeof setTimeout>;
    const pingLater = () => {
      if (!stopped) timer = setTimeout(() => ping().then(pingLater), PING_WHILE_OFFLINE_EVERY);
    };
    pingLater();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [online]);
}
