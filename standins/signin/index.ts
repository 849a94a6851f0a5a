import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import formbody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import type { JWTPayload } from 'jose';
import { hostedPageRoutes } from './hostedPages';
import { openRefreshTokens } from './refreshTokens';
import { newSignIn, openTokenIssuer, USER_POOL_ID } from './tokens';
import { userPoolRoutes } from './userPool';

export { CLIENT_ID, USER_POOL_ID } from './tokens';

interface TokenRequest {
  email: string;
  sub?: string;
  emailVerified?: boolean;
  signedInSecAgo?: number;
  /** Replaces claims, to make the tokens that a server must refuse. */
  claims?: JWTPayload;
}

const tokenRequest = {
  type: 'object',
  required: ['email'],
  properties: {
    email: { type: 'string', minLength: 1 },
    sub: { type: 'string', minLength: 1 },
    emailVerified: { type: 'boolean' },
    signedInSecAgo: { type: 'number', minimum: 0 },
    claims: { type: 'object' },
  },
};

/** Stands in for Amazon Cognito. `url` is where the stand-ins are served. */
export async function signInStandIn(
  app: FastifyInstance,
  { url, dataDir }: { url: string; dataDir: string },
) {
  const folder = join(dataDir, 'signin');
  mkdirSync(folder, { recursive: true });
  const tokens = await openTokenIssuer(folder, `${url}/${USER_POOL_ID}`);
  const refreshTokens = openRefreshTokens(folder);

  if (!app.hasContentTypeParser('application/x-www-form-urlencoded')) await app.register(formbody);
  hostedPageRoutes(app, tokens, refreshTokens);
  userPoolRoutes(app, tokens, refreshTokens);

  app.post<{ Body: TokenRequest }>(
    '/token',
    { schema: { body: tokenRequest } },
    async (request) => {
      const { email, sub, emailVerified = true, signedInSecAgo = 0, claims } = request.body;
      const fresh = newSignIn(email);
      const signIn = {
        ...fresh,
        email,
        emailVerified,
        sub: sub ?? fresh.sub,
        authTime: Math.floor(fresh.authTime - signedInSecAgo),
      };
      return { idToken: await tokens.idToken(signIn, claims) };
    },
  );
}
