import { randomUUID, verify } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../../server/settings';

const GRANT = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const LIFE_SEC = 3600;

function isGood(assertion: string, { clientEmail, privateKey }: Settings['fcm']): boolean {
  const [header, payload = '', signature = ''] = assertion.split('.');
  const signed = Buffer.from(`${header}.${payload}`);
  if (!verify('sha256', signed, privateKey, Buffer.from(signature, 'base64url'))) return false;
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  return (
    claims.iss === clientEmail &&
    claims.scope === 'https://www.googleapis.com/auth/firebase.messaging' &&
    claims.exp > Date.now() / 1000
  );
}

/** Google's exchange of a service account's signature for an access token. Gives their check. */
export function serveAccessTokens(app: FastifyInstance, fcm: Settings['fcm']) {
  const expiries = new Map<string, number>();

  app.post<{ Body?: { grant_type?: string; assertion?: string } }>(
    '/oauth2/google/token',
    async ({ body }, reply) => {
      if (body?.grant_type !== GRANT || !isGood(body.assertion ?? '', fcm)) {
        return reply.code(400).send({ error: 'invalid_grant', error_description: 'Invalid JWT' });
      }
      const token = randomUUID();
      expiries.set(`Bearer ${token}`, Date.now() + LIFE_SEC * 1000);
      return { access_token: token, expires_in: LIFE_SEC, token_type: 'Bearer' };
    },
  );

  return (authorization = '') => (expiries.get(authorization) ?? 0) > Date.now();
}
