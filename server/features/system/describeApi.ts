import { readFileSync } from 'node:fs';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { AnySchema } from 'yup';
import { may } from '../../../domain/roles';
import type { Route } from '../../http';
import type { Settings } from '../../settings';

/** What scripts/build/replySchemas.js reads from the handlers' types. */
interface Derived {
  routes: Record<string, DerivedRoute>;
  named: Record<string, object>;
}

interface DerivedRoute {
  /** Null if it never has a body, and `raw` if that is not JSON. */
  reply: object | 'raw' | null;
  mayBeEmpty: boolean;
  needsKey: boolean;
}

const text = { type: 'string' };
const json = (schema: object) => ({ 'application/json': { schema } });

const FAILURE = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: text,
    message: { ...text, description: 'Fit to show to staff' },
    fields: { type: 'object', additionalProperties: text, description: 'What is wrong, by field' },
  },
};

const FAILURES =
  '400 bad input, 401 not signed in, 403 removed or not the owner, 404 not found, 409 refused, ' +
  '413 too large, 428 sign in again, 429 too fast, 503 try again';

/** Without yup's empty default objects, which are no part of the contract. */
const inputSchema = (schema: AnySchema): { properties?: object; required?: string[] } =>
  JSON.parse(
    JSON.stringify(convertSchema(schema), (key, value: unknown) =>
      key === 'default' && typeof value === 'object' ? undefined : value,
    ),
  );

function callersOf({ access }: Route) {
  if (access === 'public') return { tags: ['Public'], security: [] };
  if (access === 'provider') {
    return { tags: ['Providers'], security: [], description: 'Checks a signature or a token.' };
  }
  if (access === 'ordering') return { tags: ['Ordering service'], security: [{ orderingKey: [] }] };
  const vendor = { tags: ['Vendor'], security: [{ idToken: [] }] };
  if (access === 'signed-in') return vendor;
  return { ...vendor, description: may('staff', access) ? 'For any member.' : 'For the owner.' };
}

function parametersOf({ url, query }: Route, needsKey = false) {
  const inPath = [...url.matchAll(/:(\w+)/g)].map(([, name = '']) => {
    const schema = name.endsWith('Id') ? { ...text, format: 'uuid' } : text;
    return { name, in: 'path', required: true, schema };
  });
  const { properties = {}, required = [] } = query ? inputSchema(query) : {};
  const inQuery = Object.entries(properties).map(([name, schema]: [string, object]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  const key = { name: 'Idempotency-Key', in: 'header', required: true, schema: text };
  return [...inPath, ...inQuery, ...(needsKey ? [key] : [])];
}

function requestBodyOf({ body, maxBytes }: Route) {
  if (body) {
    const schema = inputSchema(body);
    return { required: Boolean(schema.required?.length), content: json(schema) };
  }
  const description = `The file, of up to ${maxBytes} bytes`;
  return maxBytes && { required: true, description, content: { 'application/octet-stream': {} } };
}

function successOf({ status = 200, url, access }: Route, derived?: DerivedRoute) {
  const empty = derived?.mayBeEmpty && { 204: { description: 'Done, with nothing to send' } };
  if (derived?.reply === null) return empty;
  // A provider is answered in its own format.
  const reply = access === 'provider' ? 'raw' : derived?.reply;
  const file = { [url.endsWith('.csv') ? 'text/csv' : '*/*']: { schema: text } };
  const content = reply === 'raw' ? file : reply && json(reply);
  return { [status]: { description: status === 201 ? 'Created' : 'Done', content }, ...empty };
}

export function describeApi(routes: Route[], { publicUrl, replySchemas }: Settings) {
  const derived: Derived = replySchemas
    ? JSON.parse(readFileSync(replySchemas, 'utf8'))
    : { routes: {}, named: {} };

  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const known = derived.routes[`${route.method} ${route.url}`];
    const path = route.url.replace(/:(\w+)/g, '{$1}');
    (paths[path] ??= {})[route.method.toLowerCase()] = {
      summary: route.summary,
      ...callersOf(route),
      parameters: parametersOf(route, known?.needsKey),
      requestBody: requestBodyOf(route),
      responses: {
        ...successOf(route, known),
        default: { $ref: '#/components/responses/Failure' },
      },
    };
  }

  return {
    openapi: '3.1.0',
    info: {
      title: 'Drive Thru',
      version: '1',
      description:
        'Instants are ISO 8601 in UTC, dates YYYY-MM-DD and wall-clock times HH:mm. Money is in ' +
        'whole minor units. A list is {data, next}; pass next back as ?cursor=.',
    },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      schemas: derived.named,
      responses: { Failure: { description: FAILURES, content: json(FAILURE) } },
      securitySchemes: {
        idToken: { type: 'http', scheme: 'bearer', description: "Cognito's ID token" },
        orderingKey: { type: 'http', scheme: 'bearer', description: 'From drive-thru keys issue' },
      },
    },
  };
}
