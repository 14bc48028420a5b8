/** A player driven through the real API, so that what the demo holds is what the product makes. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Match } from '@tamis/shared/api/matches';
import type { Quote } from '@tamis/shared/api/players';
import { DAY } from '@tamis/shared/constants/durations';
import type { Sport } from '@tamis/shared/constants/sports';
import { later } from '@tamis/shared/utils/time';
import sql from 'sql-template-tag';
import type { Text } from '../../server/rules/chat';
import { hashSecret, newSecret } from '../../server/rules/secrets';
import { sendTexts, type SendResult } from '../../server/services/chat/send';
import type { Context } from '../../server/services/context';
import { TEST_CARDS, TEST_IBANS } from '../standIns/money/testCards';

const LOCK_RETRY_DELAY_MS = 10;

export interface Actor {
  id: string;
  call<Answer>(method: string, path: string, body?: object): Promise<Answer>;
  challenge(
    opponent: Actor,
    startAt: Date,
    details?: { sport?: Sport; venueNote?: string },
  ): Promise<Match>;
  accept(match: Match): Promise<void>;
  act(match: Match, action: string, body?: object): Promise<unknown>;
  say(thread: { id: string }, body: string): Promise<unknown>;
  setUpPayouts(holder: string): Promise<void>;
}

/** An access token that outlives any move of the clock. */
export async function issueLastingToken(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  userId: string,
): Promise<string> {
  const token = newSecret();
  await db.run(sql`
    with session as (
      insert into sessions (user_id, created_at) values (${userId}, ${clock.now()}) returning id)
    insert into access_tokens (hash, session_id, expires_at)
    select ${hashSecret(token)}, id, ${later(clock.now(), 3650 * DAY)} from session`);
  return token;
}

export async function sendTextWithRetry(ctx: Context, text: Text): Promise<SendResult | undefined> {
  for (;;) {
    const [result] = await sendTexts(ctx, [text]);
    if (result !== 'deferred') return result;
    await sleep(LOCK_RETRY_DELAY_MS);
  }
}

async function submitForm(url: string, fields: Record<string, string>): Promise<void> {
  await (
    await fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' })
  ).text();
}

export async function actAs(ctx: Context, id: string): Promise<Actor> {
  const headers = { authorization: `Bearer ${await issueLastingToken(ctx, id)}` };

  async function call<Answer>(method: string, path: string, body?: object): Promise<Answer> {
    const response = await fetch(ctx.config.publicUrl + path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${text}`);
    return (text && JSON.parse(text)) as Answer;
  }

  const act = <Answer>(match: Match, action: string, body?: object): Promise<Answer> =>
    call('POST', `/matches/${match.id}/${action}`, body);

  async function payIfDue(match: Match): Promise<void> {
    if (match.challengerId !== id || match.priceCents === 0) return;
    for (let status = ''; status !== 'authorized';) {
      const answer = await act<{ status: string; url?: string }>(match, 'authorize');
      if (answer.url) await submitForm(answer.url, { card: TEST_CARDS.holds.number });
      status = answer.status;
    }
  }

  return {
    id,
    call,
    act,
    async challenge(opponent, startAt, { sport = 'tennis', venueNote } = {}) {
      const quote = await call<Quote>('GET', `/players/${opponent.id}/quote?sport=${sport}`);
      const match = await call<Match>('POST', '/matches', {
        clientId: randomUUID(),
        opponentId: opponent.id,
        sport,
        startAt,
        durationMin: 90,
        venueNote,
        courtBooker: 'me',
        expectedPriceCents: quote.priceCents,
        expectedRole: quote.myRole,
      });
      await payIfDue(match);
      return match;
    },
    async accept(match) {
      await payIfDue(match);
      await act(match, 'accept');
    },
    say: (thread, body) => sendTextWithRetry(ctx, { senderId: id, matchId: thread.id, body }),
    async setUpPayouts(holder) {
      const { url } = await call<{ url: string }>('POST', '/wallet/payout-link');
      await submitForm(url, {
        holder,
        iban: TEST_IBANS.pays.number,
        line1: '8 rue du Court',
        postcode: '75015',
        city: 'Paris',
        country: 'FR',
      });
    },
  };
}
