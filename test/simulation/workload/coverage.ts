/** Steers the workload towards the rows of the transition table that this epoch has not fired. */
import { DAY } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import sql from 'sql-template-tag';
import { SELECT_RECORDS } from '../../../server/database/queries/matches';
import { getMatchAt, listOverdueSteps, tryCommand } from '../../../server/rules/match/stateMachine';
import { MATCH_COMMANDS } from './matchCommands';
import { sendMatchCommand } from './matchSelection';

/** The input to the transition table that each of `MATCH_COMMANDS` causes. */
const TABLE_INPUTS = {
  decline: { event: 'decline' },
  cancel: { event: 'cancel' },
  bookCourt: { event: 'book_court' },
  askCallOff: { event: 'ask_call_off' },
  acceptChange: { event: 'agree' },
  declineChange: { event: 'disagree' },
  reportPlayed: { event: 'result', result: 'played' },
  reportNotPlayed: { event: 'result', result: 'not_played' },
  reportNoShow: { event: 'no_show' },
  giveStatement: { event: 'statement' },
  concede: { event: 'concede' },
  rateLevel: { event: 'rate_level' },
  blockPartner: { event: 'close' },
  suspendPlayer: { event: 'stop' },
  resolveWithPayout: { event: 'rule_pay' },
  resolveWithRefund: { event: 'rule_refund' },
  refund: { event: 'refund' },
};

function listAllowedCommands(match, now) {
  return Object.entries(TABLE_INPUTS).flatMap(([commandName, input]) =>
    [match.challengerId, match.slicerId, null].flatMap((actorId) => {
      const rowName = tryCommand(match, input, actorId, now)?.row.name;
      const senderId = actorId ?? match.slicerId;
      return rowName ? [{ rowName, commandName, matchId: match.id, senderId }] : [];
    }),
  );
}

/** Leaves `match` idle if it is the first that can reach a deadline's row in its current state. */
function reserveForDeadline({ idleStates, reservedRowNames }, match, now) {
  for (const { from, row } of listOverdueSteps(match, later(now, 30 * DAY))) {
    if (from !== match.state || reservedRowNames.has(row.name)) continue;
    reservedRowNames.add(row.name);
    idleStates.set(match.id, match.state);
  }
}

/** Sends a command that would fire a new row, or a random command if there is none. */
export async function sendGuidedCommand(simulation) {
  const { clock, db, idleStates, matches, players, random } = simulation;
  const now = clock.now();
  const records = await db.many(sql`${SELECT_RECORDS} order by m.id desc limit 25`);
  const recentMatches = records.map((record) => getMatchAt(record, now));
  for (const match of recentMatches) reserveForDeadline(simulation, match, now);

  const events = [...matches.values()].flatMap((match) => match.events);
  const firedRowNames = new Set(events.map(({ name }) => name));
  const candidates = recentMatches
    .filter((match) => idleStates.get(match.id) !== match.state && !match.cutOff)
    .flatMap((match) => listAllowedCommands(match, now))
    .filter(({ rowName }) => !firedRowNames.has(rowName));
  if (candidates.length === 0) return sendMatchCommand(simulation);

  const { commandName, matchId, senderId } = random.pickItem(candidates);
  return MATCH_COMMANDS[commandName](simulation, matches.get(matchId), players.get(senderId));
}
