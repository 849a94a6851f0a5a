import { isPlainObject } from '@reduxjs/toolkit';
import axios, { type AxiosError, type AxiosResponse } from 'axios';
import { sessionSignal } from '../state';
import { API_URL } from './address';
import { failure, failureOfReply, type Failure } from './failure';
import { idempotencyKeyFor } from './idempotency';
import { setOnline } from './reachability';
import { noteServerTime } from './serverClock';

export interface Request {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  body?: unknown;
  params?: object;
  headers?: Record<string, string>;
  responseType?: 'json' | 'text';
  timeoutMs?: number;
  /** Called with the share of the body sent so far, from 0 to 1. */
  onProgress?: (share: number) => void;
  /** For the few routes that need no sign-in. */
  anonymous?: boolean;
}

interface Credentials {
  /** The ID token, or null when the person must sign in. Rejects when sign-in is unreachable. */
  idToken(options: { refresh: boolean }): Promise<string | null>;
  onRefused(refusal: Failure): void;
}

const TIMEOUT_MS = 10_000;

let credentials: Credentials | undefined;

/** The session module sits above this one, and hands its tokens down. */
export function provideCredentials(provided: Credentials) {
  credentials = provided;
}

async function send(call: Request, signal: AbortSignal, token?: string): Promise<AxiosResponse> {
  const sentAt = Date.now();
  const reply = await axios
    .request({
      baseURL: API_URL,
      url: call.url,
      method: call.method,
      data: call.body,
      params: call.params,
      headers: {
        // Without a body axios would still name a form as its type.
        ...(call.body === undefined && { 'Content-Type': false }),
        ...call.headers,
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      responseType: call.responseType,
      timeout: call.timeoutMs ?? TIMEOUT_MS,
      onUploadProgress: call.onProgress && (({ progress = 0 }) => call.onProgress?.(progress)),
      validateStatus: null,
      signal,
    })
    .catch((error: AxiosError) => {
      if (signal.aborted) throw failure('cancelled');
      setOnline(false);
      throw failure(error.code === 'ECONNABORTED' ? 'timeout' : 'offline');
    });

  const serverTime = Number(reply.headers['x-server-time']);
  // Only our server says the time. Anything else is a Wi-Fi login page or a proxy, and its 403
  // must sign nobody out.
  if (!serverTime) {
    if ([413, 429].includes(reply.status)) throw failureOfReply(reply.status, undefined);
    setOnline(false);
    throw failure('offline');
  }
  noteServerTime(serverTime, sentAt);
  setOnline(true);
  return reply;
}

async function sendSignedIn(call: Request, signal: AbortSignal) {
  for (const refresh of [false, true]) {
    const token = await credentials?.idToken({ refresh }).catch(async () => {
      // With no network at all, the truth is "offline", and only our server can tell.
      await send({ url: '/healthz' }, signal);
      throw failure('signInUnreachable');
    });
    if (!token) break;
    const reply = await send(call, signal, token);
    if (reply.status !== 401) return reply;
  }
  return { status: 401, data: undefined };
}

/** Calls our server and resolves with the reply's body. It rejects with a `Failure`. */
export async function request<Result = void>(call: Request): Promise<Result> {
  const signal = call.anonymous ? new AbortController().signal : sessionSignal();
  const creates = call.method === 'POST' && isPlainObject(call.body);
  const attempt = creates ? idempotencyKeyFor(call.url, call.body) : undefined;
  const headers = { ...(attempt && { 'Idempotency-Key': attempt.key }), ...call.headers };

  const reply = await (call.anonymous ? send : sendSignedIn)({ ...call, headers }, signal);
  if (signal.aborted) throw failure('cancelled');
  if (reply.status < 500) attempt?.answered();
  if (reply.status < 400) return reply.data as Result;

  const failed = failureOfReply(reply.status, reply.data);
  if (failed.kind === 'signedOut' && !call.anonymous) credentials?.onRefused(failed);
  throw failed;
}

/** Follows a list's `next` to its end. */
export async function requestAll<Row>(url: string, params?: object): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | undefined;
  do {
    const page = await request<{ data: Row[]; next: string | null }>({
      url,
      params: { ...params, limit: 200, cursor },
    });
    rows.push(...page.data);
    cursor = page.next ?? undefined;
  } while (cursor);
  return rows;
}
