import type { AppConfig } from '../../../domain/appConfig';
import type { Feature } from '../../feature';
import { route } from '../../http';
import { healthRoutes } from './health';
import { metricsRoute } from './metrics';

export { startDraining } from './health';
export { openApiRoute } from './openApi';

export const system: Feature = {
  routes: [
    ...healthRoutes,
    metricsRoute,
    route({
      method: 'GET',
      url: '/v1/ping',
      summary: 'Lets the app tell whether the server can be reached',
      access: 'public',
      handle: () => undefined,
    }),
    route({
      method: 'GET',
      url: '/v1/app-config',
      summary: "This installation's public settings",
      access: 'public',
      handle({ ctx: { settings } }): AppConfig {
        const { cognito, tencent, fcm, sentryDsn, mapStyleUrl, countries, fee } = settings;
        const { userPoolId, clientId, domain, endpoint } = cognito;
        return {
          auth: { userPoolId, clientId, domain, endpoint },
          chat: { sdkAppId: tencent.sdkAppId, adminUserId: tencent.adminUserId },
          webPush: { ...fcm.web, projectId: fcm.projectId },
          sentryDsn,
          mapStyleUrl,
          countries,
          fee,
        };
      },
    }),
  ],
};
