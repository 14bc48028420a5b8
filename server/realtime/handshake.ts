/** Lets a player's token open a socket, and refuses anything else as the API would. */
import type { IncomingMessage } from 'node:http';
import { LOCALES } from '@tamis/shared/constants/locales';
import type { VerifyClientCallbackAsync } from 'ws';
import { Refusal } from '../rules/refusal';
import { identifyUser, type Caller } from '../services/callers';
import type { Context } from '../services/context';

export type Handshake = IncomingMessage & { caller: Caller };

export function verifyToken(ctx: Context): VerifyClientCallbackAsync {
  return ({ req: request }, answer) => {
    const query = new URLSearchParams(request.url?.split('?')[1]);
    const locale = LOCALES.find((each) => each === query.get('locale')) ?? 'en';

    identifyUser(ctx, query.get('token') ?? '', 'player', locale).then(
      (caller) => {
        Object.assign(request, { caller });
        answer(true);
      },
      (error: unknown) => {
        if (!(error instanceof Refusal)) ctx.log.error({ err: error }, 'socket not opened');
        const refusal = error instanceof Refusal ? error : new Refusal('server_error');
        answer(false, refusal.status, JSON.stringify(refusal.explain(locale)), {
          'Content-Type': 'application/json; charset=utf-8',
        });
      },
    );
  };
}
