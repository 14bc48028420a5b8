/** Builds the HTTP application from what it is handed. It starts nothing. */
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { answerErrors } from './middleware/errors';
import { mountContract } from './routes/mount';
import { Refusal } from './rules/refusal';
import type { Context } from './services/context';

export function buildApp(ctx: Context): Express {
  return express()
    .disable('etag')
    .set('trust proxy', ctx.config.trustedProxies)
    .use(
      helmet({
        crossOriginResourcePolicy: { policy: 'cross-origin' },
        crossOriginOpenerPolicy: false,
      }),
    )
    .use(cors({ origin: ctx.config.corsOrigins, exposedHeaders: ['Date'], maxAge: 600 }))
    .use((_request, response, next) => {
      // The app takes "now" from here.
      response.set('Date', ctx.clock.now().toUTCString());
      next();
    })
    .use(mountContract(ctx))
    .use(() => {
      throw new Refusal('not_found');
    })
    .use(answerErrors(ctx.log));
}
