/** Turns the contract into Express routes: identify, read, validate, call the handler, answer. */
import { pipeline, Readable } from 'node:stream';
import { contract, type Route } from '@tamis/shared/api';
import type { Endpoint, Method } from '@tamis/shared/api/endpoint';
import { Router, type RequestHandler, type Response } from 'express';
import { readBody } from '../middleware/body';
import { createAuthenticator, localeOf, type Authenticator } from '../middleware/identify';
import { parseInput } from '../rules/input';
import type { Context } from '../services/context';
import type { Document } from './handler';
import { handlers } from './index';

function sendDocument(response: Response, mediaType: string, document: Document): void {
  if ('redirect' in document) response.redirect(303, document.redirect);
  else
    response
      .status(document.status ?? 200)
      .type(mediaType)
      .set(document.headers)
      .send(document.content);
}

/** A failure destroys the connection, so a client never mistakes a partial body for a whole one. */
function sendJsonStream(ctx: Context, response: Response, json: Readable): void {
  pipeline(json, response.type('json'), (error) => {
    const hasClientDisconnected = error?.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (error && !hasClientDisconnected) ctx.log.error({ err: error }, 'response stream failed');
  });
}

function serve(ctx: Context, authenticate: Authenticator, route: Route): RequestHandler {
  const endpoint: Endpoint = contract[route];
  const handle = handlers[route] as (call: object) => unknown;

  return async (request, response) => {
    const locale = localeOf(request);
    const identity = await authenticate(request, endpoint.access, locale);
    const params = endpoint.params && parseInput(endpoint.params, request.params, locale);
    const query = endpoint.query && parseInput(endpoint.query, request.query, locale);
    const sent = await readBody(request, response, endpoint);
    const body = endpoint.body ? parseInput(endpoint.body, sent ?? {}, locale) : sent;

    const answer = await handle({ ctx, locale, ...identity, params, query, body, request });

    response.set('Cache-Control', 'no-store');
    if (answer instanceof Readable) sendJsonStream(ctx, response, answer);
    else if (endpoint.response) response.json(answer);
    else if (endpoint.document) sendDocument(response, endpoint.document, answer as Document);
    else response.status(204).end();
  };
}

export function mountContract(ctx: Context): Router {
  const authenticate = createAuthenticator(ctx);
  const router = Router();
  for (const route of Object.keys(contract) as Route[]) {
    const [method, path] = route.split(' ') as [Method, string];
    router[method.toLowerCase() as Lowercase<Method>](path, serve(ctx, authenticate, route));
  }
  return router;
}
