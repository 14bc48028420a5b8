/** Brings each player their best proposal, once a week at most. */
import { later } from '@tamis/shared/utils/time';
import {
  firstWeeklyPushDue,
  lockDuePushes,
  movePushes,
  notePushedPlayer,
  type DuePush,
} from '../database/queries/weeklyPushes';
import { GIVE_UP_AFTER, pushMoment, WEEK } from '../rules/weeklyPush';
import { formatSuggestionPush } from '../texts/suggestions';
import type { Context } from './context';
import { notify } from './push';
import { findSuggestions } from './suggestions';

const SHARE = 25;

interface Turn extends DuePush {
  dueAt: Date | null;
  pushNow: boolean;
}

function toTurn(due: DuePush, now: Date): Turn {
  if (!due.hasToken || later(due.lastActiveAt, GIVE_UP_AFTER) <= now)
    return { ...due, dueAt: null, pushNow: false };
  const moment = pushMoment(due, now);
  if (moment > now) return { ...due, dueAt: moment, pushNow: false };
  return { ...due, dueAt: later(now, WEEK), pushNow: due.willing };
}

async function pushBest(ctx: Context, { userId, sports, lastPlayerId }: DuePush): Promise<void> {
  const proposals = [];
  for (const sport of sports) proposals.push(...(await findSuggestions(ctx, userId, sport)));
  const [best] = proposals
    .filter(({ player }) => player.id !== lastPlayerId)
    .sort((a, b) => b.score - a.score);

  await ctx.db.transaction(async (tx) => {
    await notePushedPlayer(tx, userId, best?.player.id ?? null);
    if (!best) return;
    await notify(ctx, tx, [
      {
        userId,
        mentionedUserId: best.player.id,
        group: 'suggestions',
        target: { screen: 'suggestions', sport: best.player.level.sport },
        text: (reader) => formatSuggestionPush(best, reader),
      },
    ]);
  });
}

export function nextWeeklyPush(ctx: Context): Promise<Date | null> {
  return firstWeeklyPushDue(ctx.db);
}

/** A turn is used up before its push is made, so a crash can lose a push but never repeat one. */
export async function sendWeeklyPushes(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const turns = await ctx.db.transaction(async (tx) => {
    const taken = (await lockDuePushes(tx, now, SHARE)).map((due) => toTurn(due, now));
    await movePushes(tx, taken);
    return taken;
  });
  for (const turn of turns.filter(({ pushNow }) => pushNow))
    await pushBest(ctx, turn).catch((err: unknown) => ctx.log.warn({ err }, 'weekly push lost'));
}
