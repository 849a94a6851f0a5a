/** Calls an API as any outside program would. A refusal is thrown with the server's message. */
export function apiOf(baseUrl: string, token = '') {
  return async <T>(method: string, path: string, body?: unknown, key?: string): Promise<T> => {
    const response = await fetch(baseUrl + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        authorization: `Bearer ${token}`,
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(key && { 'idempotency-key': key }),
      },
      signal: AbortSignal.timeout(30_000),
    });
    const reply = response.status === 204 ? null : await response.json();
    if (!response.ok) throw new Error((reply as { message: string }).message);
    return reply as T;
  };
}

export type Api = ReturnType<typeof apiOf>;
