/** What the contract says of one route. */
import type { z } from 'zod';

/** Who may call a route. From `account` to `participant`, each narrows the one before. */
export type Access =
  | 'public'
  /** Anyone signed in, even while suspended. */
  | 'account'
  /** Not suspended. */
  | 'member'
  /** Onboarded. */
  | 'player'
  /** In the match or thread that `:id` names. For anyone else it does not exist. */
  | 'participant'
  | 'operator';

export interface Endpoint {
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** How the body travels, if not as JSON. The handler gets `raw` as bytes, and `photo` as a file's path. */
  encoding?: 'form' | 'photo' | 'raw';
  /** The JSON answer. With neither this nor `document`, the answer is 204. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. Such a route may also redirect. */
  document?: string;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type Endpoints = Record<`${Method} /${string}`, Endpoint>;

/** A shape as JSON carries it, which is how the app sees it: instants are strings. */
export type Wire<Schema> = z.input<Schema>;
/** A shape as the server holds it: instants are dates, and typed text is tidied. */
export type Held<Schema> = z.output<Schema>;
