import { randomUUID } from 'node:crypto';

/** An HTTP client. `send` gives the whole reply; the verbs give its body, and throw on a refusal. */
export function clientOf(baseUrl, token = null) {
  async function send(method, path, body = undefined, headers = {}) {
    const raw = body === undefined || typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(baseUrl + path, {
      method,
      body: raw ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && {
          'content-type':
            body instanceof Uint8Array ? 'application/octet-stream' : 'application/json',
        }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  const verb =
    (method) =>
    async (path, body = undefined, headers = {}) => {
      const reply = await send(method, path, body, headers);
      if (reply.status < 400) return reply.body;
      throw new Error(`${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
    };

  return {
    token,
    send,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}

export const newKey = () => ({ 'idempotency-key': randomUUID() });
