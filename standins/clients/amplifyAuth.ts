// The real Amplify, made to work against the sign-in stand-in. It insists on https:// for the
// sign-in pages, and the stand-in has no certificate.
import * as real from '@aws-amplify/auth';
import { Amplify } from 'aws-amplify';
import { cognitoUserPoolsTokenProvider as tokenProvider } from 'aws-amplify/auth/cognito';
import { openPage } from './signInPage';

const oauth = () => Amplify.getConfig().Auth?.Cognito.loginWith?.oauth;
const plain = (url: string) =>
  url.replace(`https://${oauth()?.domain}/`, `http://${oauth()?.domain}/`);

const secureFetch = globalThis.fetch.bind(globalThis);
globalThis.fetch = (input, init) =>
  secureFetch(typeof input === 'string' && input.startsWith('https:') ? plain(input) : input, init);

export const { fetchAuthSession } = real;

export const signInWithRedirect = (input?: real.SignInWithRedirectInput) =>
  real.signInWithRedirect({
    ...input,
    options: { ...input?.options, authSessionOpener: (url, back) => openPage(plain(url), back) },
  });

/** Without its oauth settings Amplify signs out and opens no page, which is left to us. */
async function leaveWith(leave: () => Promise<void>) {
  const config = Amplify.getConfig();
  const { userPoolId = '', userPoolClientId = '', userPoolEndpoint } = config.Auth?.Cognito ?? {};
  const { domain, redirectSignOut = [] } = oauth() ?? {};
  const options = { Auth: { tokenProvider } };

  Amplify.configure(
    { Auth: { Cognito: { userPoolId, userPoolClientId, userPoolEndpoint } } },
    options,
  );
  await leave().finally(() => Amplify.configure(config, options));
  await tokenProvider.tokenOrchestrator.clearTokens();

  const back = encodeURIComponent(redirectSignOut[0] ?? '');
  await openPage(
    `http://${domain}/logout?client_id=${userPoolClientId}&logout_uri=${back}`,
    redirectSignOut,
  );
}

export const signOut = () => leaveWith(() => real.signOut());
export const deleteUser = () => leaveWith(() => real.deleteUser());
