import { SOCKET_PATH, type FromClient, type ToClient } from './chatWire';

const REPLY_TIMEOUT_MS = 4000;
const PING_EVERY_MS = 5000;

/** An error as the real SDK makes them. */
export const chatError = (code: number, message: string) =>
  Object.assign(new Error(message), { code });

interface Listener {
  onFrame(frame: ToClient): void;
  onLost(): void;
}

/** One connection to the chat stand-in. It closes itself when a request goes unanswered. */
export function openChatSocket(standInsUrl: string, listener: Listener) {
  const socket = new WebSocket(standInsUrl.replace(/^http/, 'ws') + SOCKET_PATH);
  const unanswered = new Map<number, (error?: Error) => void>();
  const unsent: string[] = [];
  let lastId = 0;
  let closed = false;

  function close() {
    closed = true;
    clearInterval(pinging);
    socket.close();
    for (const settle of unanswered.values()) settle(chatError(2800, 'Network error'));
  }

  function lose() {
    if (closed) return;
    close();
    listener.onLost();
  }

  const ask = (frame: FromClient) =>
    new Promise<void>((resolve, reject) => {
      if (closed) return reject(chatError(2805, 'No network'));
      const id = ++lastId;
      const settle = (error?: Error) => {
        clearTimeout(timer);
        unanswered.delete(id);
        return error ? reject(error) : resolve();
      };
      const timer = setTimeout(() => {
        settle(chatError(2801, 'The request timed out'));
        lose();
      }, REPLY_TIMEOUT_MS);
      unanswered.set(id, settle);
      const text = JSON.stringify({ ...frame, id });
      if (socket.readyState === WebSocket.OPEN) socket.send(text);
      else unsent.push(text);
    });

  const pinging = setInterval(() => ask({ type: 'ping' }).catch(lose), PING_EVERY_MS);
  socket.onopen = () => unsent.splice(0).forEach((text) => socket.send(text));
  socket.onclose = lose;
  socket.onerror = lose;
  socket.onmessage = ({ data }) => {
    if (closed) return;
    const frame = JSON.parse(String(data)) as ToClient;
    if (frame.type !== 'reply') return listener.onFrame(frame);
    unanswered.get(frame.id)?.(frame.code ? chatError(frame.code, frame.info) : undefined);
  };

  return { ask, close };
}
