import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Gives the port if it is free (any free one for 0), and null if it is not. */
export async function freePort(port: number, host = '127.0.0.1'): Promise<number | null> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
    return (probe.address() as AddressInfo).port;
  } catch {
    return null;
  } finally {
    await new Promise((closed) => probe.close(closed));
  }
}
