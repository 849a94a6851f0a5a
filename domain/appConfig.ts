import type { FeeTerms } from './pricing';

/** The public settings of one installation, so that one build of the app fits any of them. */
export interface AppConfig {
  auth: {
    userPoolId: string;
    clientId: string;
    /** The host of the sign-in pages. */
    domain: string;
    /** Replaces Cognito's regional API address. */
    endpoint: string | null;
  };
  chat: { sdkAppId: number; adminUserId: string };
  webPush: {
    apiKey: string;
    projectId: string;
    appId: string;
    messagingSenderId: string;
    vapidKey: string;
  };
  sentryDsn: string | null;
  mapStyleUrl: string | null;
  /** Where the operator can pay out; null allows every country. */
  countries: string[] | null;
  fee: FeeTerms;
}
