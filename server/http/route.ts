import type { FastifyReply, FastifyRequest } from 'fastify';
import type { AnyObjectSchema, InferType } from 'yup';
import type { Permission } from '../../domain/roles';
import type { Context } from '../context';
import type { Member, SignedIn } from './access';

/**
 * Who may call a route. A permission is checked against the store that `:storeId` or `:orderId`
 * names. A `provider` route checks the provider's signature itself.
 */
export type Access = Permission | 'signed-in' | 'ordering' | 'provider' | 'public';

type Caller<A> = A extends Permission ? Member : A extends 'signed-in' ? SignedIn : null;

type ParamNames<Url> = Url extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Url extends `${string}:${infer Name}`
    ? Name
    : never;

type Parsed<S> = S extends AnyObjectSchema ? InferType<S> : undefined;

export interface Call<Url = string, A = Access, Body = unknown, Query = unknown> {
  ctx: Context;
  caller: Caller<A>;
  /** One whose name ends in `Id` is a UUID in lower case. */
  params: Record<ParamNames<Url>, string>;
  body: Body;
  query: Query;
  /** The body as it came, for files and signatures. */
  bytes: Buffer;
  /** The `Idempotency-Key` header; calling it makes the header required. */
  idempotencyKey: () => string;
  /** An id for what is being created: the same again when `Idempotency-Key` is. */
  newId: () => string;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface Description<M, Url, A, Body, Query> {
  method: M;
  url: Url;
  summary: string;
  access: A;
  body?: Body;
  query?: Query;
  /** For a route that takes a file: the most bytes allowed. */
  maxBytes?: number;
  /** 200 if left out, or 204 when the handler returns nothing. */
  status?: number;
}

/** The build reads `M`, `Url` and `Result` to describe replies in /openapi.json. */
export interface Route<M = Method, Url = string, Result = unknown> extends Description<
  M,
  Url,
  Access,
  AnyObjectSchema,
  AnyObjectSchema
> {
  handle: (call: Call) => Result;
}

export function route<
  M extends Method,
  Url extends string,
  A extends Access,
  Result,
  Body extends AnyObjectSchema | undefined = undefined,
  Query extends AnyObjectSchema | undefined = undefined,
>(
  definition: Description<M, Url, A, Body, Query> & {
    handle: (call: Call<Url, A, Parsed<Body>, Parsed<Query>>) => Result;
  },
) {
  return definition as Route<NoInfer<M>, NoInfer<Url>, NoInfer<Result>>;
}
