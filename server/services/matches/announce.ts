/** Tells the players what has happened to their matches, in the thread and by push. */
import type { Db } from '../../database/connection';
import type { Step } from '../../rules/match/life';
import { pushedTo, pushGroupOf, showsInThread } from '../../rules/match/notices';
import { sidesOf } from '../../rules/match/record';
import { wordMatchPush, type EventDetails, type MatchEvent } from '../../texts/matches';
import { postSystemMessages } from '../chat/system';
import { openMatchThread } from '../chat/threads';
import type { Context } from '../context';
import { getDisplayName } from '../playerDisplay';
import { notify, type Notice } from '../push';

interface News extends Step {
  event: MatchEvent;
  details: EventDetails;
}

function toNews(step: Step): News[] {
  const { row, match } = step;
  const startAt = (row.notice === 'move_asked' && match.changeStartAt) || match.startAt;
  const details = { startAt: startAt.toISOString() };
  return row.notice ? [{ ...step, event: row.notice, details }] : [];
}

function toPushes(news: News): Notice[] {
  const { event, match, details } = news;
  return pushedTo(event, news).map((userId) => {
    const partnerSide = sidesOf(match, userId).theirs;
    const storedName = match[`${partnerSide}Name`];
    return {
      userId,
      mentionedUserId: storedName === null ? null : match[`${partnerSide}Id`],
      group: pushGroupOf(event),
      target: { screen: 'match', matchId: match.id },
      text: (reader) => {
        const partnerName = getDisplayName(storedName, reader.locale);
        return wordMatchPush(event, { ...match, partnerName, details }, reader);
      },
    };
  });
}

export async function announce(ctx: Context, tx: Db, steps: readonly Step[]): Promise<void> {
  const sent = steps.filter(({ row }) => row.event === 'send').map(({ match }) => match);
  if (sent.length > 0) await openMatchThread(tx, sent);

  const news = steps.flatMap(toNews);
  await postSystemMessages(
    tx,
    news
      .filter(({ event }) => showsInThread(event))
      .map(({ match, event, actorId, at, details }) => ({
        matchId: match.id,
        event,
        actorId,
        at,
        details,
      })),
  );

  // After downtime a match passes several deadlines at once, and only the last is still news.
  const latest = new Map(news.map((each) => [each.match.id, each]));
  await notify(ctx, tx, [...latest.values()].flatMap(toPushes));
}
