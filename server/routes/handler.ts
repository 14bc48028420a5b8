/** The type that the contract gives to each route's handler. */
import type { Readable } from 'node:stream';
import type { Endpoint, Endpoints, Held } from '@tamis/shared/api/endpoint';
import type { Locale } from '@tamis/shared/constants/locales';
import type { Request } from 'express';
import type { Caller, Operator, UserAccess } from '../services/callers';
import type { Context } from '../services/context';

type Part<E, Name extends string> = E extends Record<Name, infer Schema> ? Held<Schema> : undefined;

export interface Call<E extends Endpoint> {
  ctx: Context;
  locale: Locale;
  caller: E['access'] extends UserAccess ? Caller : undefined;
  operator: E['access'] extends 'operator' ? Operator : undefined;
  params: Part<E, 'params'>;
  query: Part<E, 'query'>;
  /** A photo comes as the path of a temporary file. */
  body: E extends { encoding: 'photo' }
    ? string
    : E extends { encoding: 'raw' }
      ? Buffer
      : Part<E, 'body'>;
  request: Pick<Request, 'ip' | 'get'>;
}

/** An answer that is not JSON. */
export type Document =
  | { content: string | Buffer; status?: number; headers?: Record<string, string> }
  | { redirect: string };

/** A large JSON response may be returned already serialized, as a `Readable`. */
type Answer<E> = E extends { response: infer Schema }
  ? Held<Schema> | Promise<Held<Schema> | Readable>
  : E extends { document: string }
    ? Document | Promise<Document>
    : Promise<void>;

export type Handlers<Api extends Endpoints> = {
  [Route in keyof Api]: Api[Route] extends infer E extends Endpoint
    ? (call: Call<E>) => Answer<E>
    : never;
};
