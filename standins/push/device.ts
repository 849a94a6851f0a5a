import { randomUUID } from 'node:crypto';
import type { WebSocket } from 'ws';
import type { FcmMessage } from '../../server/providers/fcm';
import { ttlSecOf, type ErrorCode } from './rules';

const LISTED = 1000;
/** FCM holds this many for a device that is away. */
const HELD = 100;
const PER_MINUTE = 240;

export interface Fault {
  error: ErrorCode;
  retryAfterSec?: number;
}

/** FCM's side of one registration token. */
export class Registration {
  sent: FcmMessage[] = [];
  unregistered = false;
  fault: Fault | null = null;
  #held: { frame: string; expiresAt: number }[] = [];
  #sockets = new Set<WebSocket>();
  #androidSends: number[] = [];

  /** Only Android devices have a rate limit. */
  isOverQuota(message: FcmMessage): boolean {
    this.#androidSends = this.#androidSends.filter((at) => at > Date.now() - 60_000);
    return Boolean(message.android) && this.#androidSends.length >= PER_MINUTE;
  }

  accept(message: FcmMessage): string {
    const messageId = randomUUID();
    if (message.android) this.#androidSends.push(Date.now());
    this.sent = [...this.sent.slice(1 - LISTED), message];
    const frame = JSON.stringify({ messageId, message });
    const expiresAt = Date.now() + ttlSecOf(message) * 1000;
    this.#held = [...this.#held.slice(1 - HELD), { frame, expiresAt }];
    this.#flush();
    return messageId;
  }

  connect(socket: WebSocket) {
    this.#sockets.add(socket);
    socket.on('close', () => this.#sockets.delete(socket));
    this.#flush();
  }

  #flush() {
    if (this.#sockets.size === 0) return;
    for (const { frame, expiresAt } of this.#held.splice(0)) {
      if (expiresAt >= Date.now()) this.#sockets.forEach((socket) => socket.send(frame));
    }
  }
}
