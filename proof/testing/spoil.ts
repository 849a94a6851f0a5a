// Ways to spoil one part of a valid call. Each is {kind, what, change, mustRefuse}.

const nested = (depth, open, close) => `${open.repeat(depth)}1${close.repeat(depth)}`;
const UNKNOWN_ID = '0190b9c2-7c3e-7000-8000-00000000dead';
const UNSTORABLE = ['a\0b', '\ud83d', 'a\udc00b'];

const NO_PRIMITIVE = '{"toString":1,"length":1}';

/** What is likeliest to get past a field of each type. Even the short form gives it to every field. */
const WORST = { string: ['"a\\u0000b"', '"\\ud83d"'], number: ['2147483648', '1e999'] };

const TEXTS = [
  ...['', ' ', '\r\nx: y', '__proto__', 'constructor', "'; select 1 --", '%_\\', '${path}', '{a,"'],
  ...['\u202e\u200b', 'İß\u0301ﷺ', '-1', 'NaN', '1e999', '1e-320', '1.5', '99999999999999999999'],
  ...['2027-02-30', '0000-00-00', '2999-12-31', '2999-12-31T23:59:59+99:99', '2000-01-01T00:00Z'],
  ...['24:00', UNKNOWN_ID, UNKNOWN_ID.toUpperCase(), `${UNKNOWN_ID}\n`, 'x'.repeat(5000)],
];

/** As JSON text, since some of these are no JavaScript value. */
const VALUES = [
  ...['null', 'true', '0', '-0', '-1', '1.5', '2147483648', '9007199254740993', '1e308', '1e999'],
  ...['1e-320', '[]', '[null]', '[[]]', '{}', '{"__proto__":{"a":1}}', NO_PRIMITIVE],
  ...[nested(20_000, '[', ']'), nested(20_000, '{"a":', '}'), `[${'0,'.repeat(20_000)}0]`],
  ...[...TEXTS, ...UNSTORABLE].map((text) => JSON.stringify(text)),
];

const typeOf = (value) => (Array.isArray(value) ? 'array' : typeof value);

/** Values at and just past a field's own limits. */
function edgesOf({ type, tests = [] }) {
  const limits = tests.flatMap(({ params }) => [params?.min, params?.max]).filter(Number.isFinite);
  const around = limits.flatMap((limit) => [limit, limit + 1, limit - 1]);
  if (type === 'number') return around;
  if (type !== 'string') return [];
  // Masking a number lengthens a text, and cutting one may split a pair.
  const filled = (length, fill) => ''.padEnd(length, fill).toWellFormed();
  return around.flatMap((length) => ['x', 'a🍔', '1234567 a'].map((fill) => filled(length, fill)));
}

/** Every place in a body, with its rule: those that it fills, and those that its schema allows. */
export function placesIn(value, rule = {}, path = []) {
  const inside = typeof value === 'object' && value ? { ...rule.fields, ...value } : {};
  const below = Object.keys(inside)
    .filter((key) => !Array.isArray(value) || key === '0')
    .flatMap((key) => placesIn(value[key], rule.fields?.[key] ?? rule.innerType, [...path, key]));
  return [{ path, rule }, ...below];
}

export function withValue(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = structuredClone(value);
  copy[key] = withValue(value[key], rest, replacement);
  return copy;
}

function ofBody(route, body) {
  return placesIn(body, route.body?.describe()).flatMap(({ path, rule }) => {
    const spoil = (json) => {
      const value = JSON.parse(json);
      const isWrongType = value !== null && typeOf(value) !== rule.type;
      return {
        kind: WORST[rule.type]?.includes(json) || json === NO_PRIMITIVE ? 'worst' : 'body',
        what: `${path.join('.') || 'body'} = ${json.slice(0, 40)}`,
        mustRefuse: Boolean(rule.type) && (isWrongType || UNSTORABLE.includes(value)),
        change: (call) => ({
          bytes: JSON.stringify(withValue(call.body, path, '\0')).replace('"\\u0000"', () => json),
        }),
      };
    };
    const leftOut = (call) => ({ body: withValue(call.body, path, undefined) });
    return [
      ...[...VALUES, ...edgesOf(rule).map((edge) => JSON.stringify(edge))].map(spoil),
      { kind: 'body', what: `no ${path.join('.')}`, change: leftOut },
    ];
  });
}

const ESCAPED = ['%00', '%ED%A0%BD', '%', '%zz', '%2F', ...TEXTS.map(encodeURIComponent)];

const ofForm = (form) =>
  Object.keys(form).flatMap((name) =>
    [...TEXTS, ...UNSTORABLE].map((text) => ({
      kind: text.includes('\0') ? 'worst' : 'form',
      what: `${name} = ${JSON.stringify(text).slice(0, 40)}`,
      change: (call) => ({ form: { ...call.form, [name]: text } }),
    })),
  );

const ofParams = (route) =>
  [...route.url.matchAll(/:(\w+)/g)].flatMap(([, name]) =>
    ESCAPED.map((text) => ({
      kind: 'id',
      what: `:${name} = ${text.slice(0, 40)}`,
      mustRefuse: name.endsWith('Id') && text.toLowerCase() !== UNKNOWN_ID && text !== '',
      change: () => ({ rawParams: { [name]: text } }),
    })),
  );

/** A cursor that looks like one of ours, with something else inside. */
const CURSORS = [
  'null',
  '[]',
  '{}',
  '[1e999,null,{}]',
  '[true,"\\u0000","x"]',
  '["a","b"]',
].flatMap((json) => [encodeURIComponent(json), Buffer.from(json).toString('base64url')]);

const ofQuery = (route, query) =>
  Object.keys({ ...route.query?.fields, ...query }).flatMap((name) =>
    [...ESCAPED, ...CURSORS, `1&${name}=2`].map((text) => ({
      kind: text === '%00' ? 'worst' : 'query',
      what: `?${name}=${text.slice(0, 40)}`,
      change: ({ query: { [name]: _, ...rest } = {} }) => ({
        query: rest,
        rawQuery: `${name}=${text}`,
      }),
    })),
  );

/** Each list is spoiled together. */
const HEADERS = [
  ['authorization', 'stripe-signature', 'x-twilio-signature'],
  ['idempotency-key'],
  ['content-type'],
  ['content-encoding', 'accept', 'range', 'if-none-match', 'origin', 'x-forwarded-for'],
];
const HEADER_TEXTS = [undefined, '', 'Bearer', 'Bearer a.b.c', 'é\xff;=,"', 'x'.repeat(2000)];

const ofHeaders = () =>
  HEADERS.flatMap((names) =>
    HEADER_TEXTS.map((text) => ({
      kind: 'header',
      what: `${names}: ${text?.slice(0, 20)}`,
      change: (call) => ({
        headers: { ...call.headers, ...Object.fromEntries(names.map((name) => [name, text])) },
      }),
    })),
  );

function ofBytes(route) {
  const own = (call) => Buffer.from(call.bytes ?? JSON.stringify(call.body ?? {}));
  const ways = {
    'cut short': (call) => own(call).subarray(0, own(call).length >> 1),
    'not UTF-8': (call) => Buffer.concat([own(call).subarray(0, 9), Buffer.from([0xff, 0, 0xc3])]),
    'NUL inside': (call) => own(call).map((byte, index) => (index % 16 === 12 ? 0 : byte)),
    'UTF-16': (call) => Buffer.from(own(call).toString(), 'utf16le'),
    'deep JSON': () => nested(100_000, '[', ']'),
  };
  return Object.entries(ways).map(([what, bytesOf]) => ({
    kind: 'bytes',
    what,
    mustRefuse: Boolean(route.body),
    change: (call) => ({ bytes: bytesOf(call) }),
  }));
}

/** All the ways to spoil a call like `call`. Each `change` gives the parts to replace. */
export const spoilersOf = (route, { body, form = {}, query }) => [
  ...(body ? ofBody(route, body) : []),
  ...ofForm(form),
  ...ofParams(route),
  ...ofQuery(route, query),
  ...ofHeaders(),
  ...(route.method === 'GET' ? [] : ofBytes(route)),
];
