import { route, type Route } from '../../http';

/** Describes `routes`. The work is done, and its code loaded, at the first request. */
export function openApiRoute(routes: Route[]): Route {
  let description: Promise<string> | undefined;
  return route({
    method: 'GET',
    url: '/openapi.json',
    summary: 'This description',
    access: 'public',
    handle({ ctx, reply }) {
      description ??= import('./describeApi').then(({ describeApi }) =>
        JSON.stringify(describeApi(routes, ctx.settings)),
      );
      reply.type('application/json');
      return description;
    },
  });
}
