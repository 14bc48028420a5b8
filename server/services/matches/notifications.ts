/** Notifies the players of each step, with a system message and a push. */
import type { Db } from '../../database/connection';
import { pushedTo, pushGroupOf, showsInThread } from '../../rules/match/notices';
import { sidesOf } from '../../rules/match/record';
import type { Step } from '../../rules/match/stateMachine';
import { wordMatchPush, type EventDetails, type MatchEvent } from '../../texts/matches';
import { postSystemMessages } from '../chat/system';
import { openMatchThread } from '../chat/threads';
import type { Context } from '../context';
import { getDisplayName } from '../playerDisplay';
import { notify, type Notice } from '../push';

interface Notification extends Step {
  event: MatchEvent;
  details: EventDetails;
}

function toNotifications(step: Step): Notification[] {
  const { row, match } = step;
  const startAt = (row.notice === 'move_asked' && match.changeStartAt) || match.startAt;
  const details = { startAt: startAt.toISOString() };
  return row.notice ? [{ ...step, event: row.notice, details }] : [];
}

function toPushes(notification: Notification): Notice[] {
  const { event, match, details } = notification;
  return pushedTo(event, notification).map((userId) => {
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

export async function notifyPlayers(ctx: Context, tx: Db, steps: readonly Step[]): Promise<void> {
  const sent = steps.filter(({ row }) => row.event === 'send').map(({ match }) => match);
  if (sent.length > 0) await openMatchThread(tx, sent);

  const notifications = steps.flatMap(toNotifications);
  await postSystemMessages(
    tx,
    notifications
      .filter(({ event }) => showsInThread(event))
      .map(({ match, event, actorId, at, details }) => ({
        matchId: match.id,
        event,
        actorId,
        at,
        details,
      })),
  );

  // After downtime a match passes several deadlines at once, and only the last is pushed.
  const latest = new Map(notifications.map((each) => [each.match.id, each]));
  await notify(ctx, tx, [...latest.values()].flatMap(toPushes));
}
