import type { FastifyInstance } from 'fastify';
import type { RefreshTokens } from './refreshTokens';
import { CLIENT_ID, TOKEN_LIFE_SEC, USER_POOL_ID, type TokenIssuer } from './tokens';

const AWS_JSON = 'application/x-amz-json-1.1';

interface Call {
  ClientId?: string;
  RefreshToken?: string;
  Token?: string;
  AccessToken?: string;
}

/** The user pool's keys, and the calls of Cognito's API that Amplify makes after sign-in. */
export function userPoolRoutes(
  app: FastifyInstance,
  tokens: TokenIssuer,
  refreshTokens: RefreshTokens,
) {
  app.get(`/${USER_POOL_ID}/.well-known/jwks.json`, async () => tokens.jwks);

  app.addContentTypeParser(
    AWS_JSON,
    { parseAs: 'string' },
    app.getDefaultJsonParser('error', 'error'),
  );

  app.post<{ Body: Call | undefined }>('/cognito-idp', async (request, reply) => {
    const answer = (status: number, body: object) =>
      reply.code(status).type(AWS_JSON).send(JSON.stringify(body));
    const refuse = (type: string, message: string) => answer(400, { __type: type, message });
    const call = request.body ?? {};
    const target = request.headers['x-amz-target'];

    if (target === 'AWSCognitoIdentityProviderService.DeleteUser') {
      const claims = await tokens.readAccessToken(call.AccessToken ?? '');
      if (!claims?.sub) return refuse('NotAuthorizedException', 'Invalid Access Token');
      if (!String(claims.scope).includes('aws.cognito.signin.user.admin')) {
        return refuse('NotAuthorizedException', 'Access Token does not have required scopes');
      }
      refreshTokens.revokeAllOf(claims.sub);
      return answer(200, {});
    }
    if (call.ClientId !== CLIENT_ID) {
      return refuse('ResourceNotFoundException', 'User pool client does not exist.');
    }
    switch (target) {
      case 'AWSCognitoIdentityProviderService.GetTokensFromRefreshToken': {
        const signIn = refreshTokens.find(call.RefreshToken ?? '');
        if (!signIn) return refuse('NotAuthorizedException', 'Refresh Token has been revoked');
        return answer(200, {
          AuthenticationResult: {
            AccessToken: await tokens.accessToken(signIn),
            IdToken: await tokens.idToken(signIn),
            ExpiresIn: TOKEN_LIFE_SEC,
            TokenType: 'Bearer',
          },
        });
      }
      case 'AWSCognitoIdentityProviderService.RevokeToken':
        refreshTokens.revoke(call.Token ?? '');
        return answer(200, {});
      default:
        return refuse('UnknownOperationException', 'The stand-in does not offer this call.');
    }
  });
}
