import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

/**
 * A call as bytes. `rawParams` and `rawQuery` go into the address unescaped, and a provider's
 * call has `sign`, which is run last so that a spoiled call is still signed.
 */
export function encode(world, route, call) {
  const { token, params, rawParams = {}, query = {}, rawQuery, body, form, sign } = call;
  const segment = (_, name) => rawParams[name] ?? encodeURIComponent(params[name]);
  const search = [new URLSearchParams(query).toString(), rawQuery].filter(Boolean).join('&');
  const path = route.url.replace(/:(\w+)/g, segment) + (search && `?${search}`);
  const text = form ? new URLSearchParams(form).toString() : JSON.stringify(body);
  const bytes = Buffer.from(call.bytes ?? text ?? '');
  const json = body ? 'application/json' : 'application/octet-stream';
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(bytes.length > 0 && {
      'content-type': form ? 'application/x-www-form-urlencoded' : json,
      'content-length': bytes.length,
    }),
    ...sign?.(world.url + path, bytes.toString()),
    ...call.headers,
  };
  return { port: new URL(world.url).port, method: route.method, path, headers, bytes };
}

function open({ bytes, headers, ...target }, options = {}) {
  const given = Object.entries(headers).filter(([, value]) => value !== undefined);
  return new Promise((answered, failed) => {
    const all = { ...target, ...options, host: '127.0.0.1', headers: Object.fromEntries(given) };
    request(all, answered).on('error', failed).end(bytes);
  });
}

export async function send(encoded) {
  const reply = await open(encoded);
  const text = (await buffer(reply)).toString();
  return { status: reply.statusCode, headers: reply.headers, text };
}

/** Sends on a connection of its own, and cuts it when the reply begins. Gives only the status. */
export async function sendAndDropReply(encoded) {
  const reply = await open(encoded, { agent: false });
  reply.socket.resetAndDestroy();
  reply.on('error', () => {});
  return reply.statusCode;
}
