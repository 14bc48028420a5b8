/** Answers every failure as `{code, message}`, and logs the ones that are our fault. */
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { Refusal } from '../rules/refusal';
import { localeOf } from './identify';

export function answerErrors(log: Logger): ErrorRequestHandler {
  function toRefusal(error: unknown): Refusal {
    if (error instanceof Refusal) return error;
    if (error instanceof URIError) return new Refusal('unreadable_request');
    log.error({ err: error }, 'request failed');
    return new Refusal('server_error');
  }

  return (error, request, response, _next) => {
    const refusal = toRefusal(error);
    response.status(refusal.status).json(refusal.explain(localeOf(request)));
  };
}
