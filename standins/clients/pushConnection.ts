// What both Firebase stand-ins share: a token, and a socket on which the push stand-in delivers.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { API_URL } from '../../src/modules/api';

/** A message as the server gave it to FCM. */
export interface Delivery {
  messageId: string;
  message: {
    data: Record<string, string>;
    apns?: { payload: { aps: { alert?: { title: string; body: string } } } };
  };
}

const TOKEN_KEY = 'standIn/pushToken';
const RECONNECT_MS = 2000;

const standInsUrl = () => API_URL.replace(/\d+$/, (port) => String(Number(port) + 1));

let connection: { token: string; socket?: WebSocket } | undefined;

function connect(token: string, deliver: (delivery: Delivery) => void) {
  const socket = new WebSocket(
    `${standInsUrl().replace('http', 'ws')}/push/connect?token=${token}`,
  );
  connection = { token, socket };
  socket.onmessage = ({ data }) => deliver(JSON.parse(data));
  socket.onclose = () =>
    setTimeout(() => connection?.socket === socket && connect(token, deliver), RECONNECT_MS);
}

/** This installation's token. From now on its pushes go to `deliver`. */
export async function openConnection(deliver: (delivery: Delivery) => void): Promise<string> {
  const token =
    (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local-${Math.random().toString(36).slice(2)}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  if (connection?.token !== token) connect(token, deliver);
  return token;
}

/** Like Firebase's own, it fails without a connection and then keeps the token. */
export async function unregister(): Promise<void> {
  const token = await AsyncStorage.getItem(TOKEN_KEY);
  if (!token) return;
  await fetch(`${standInsUrl()}/push/registration?token=${token}`, { method: 'DELETE' });
  await AsyncStorage.removeItem(TOKEN_KEY);
  connection?.socket?.close();
  connection = undefined;
}
