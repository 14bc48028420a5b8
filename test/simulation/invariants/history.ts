/** A match's history is a path through the transition table, and is only ever appended to. */
import assert from 'node:assert/strict';
import { HOUR, MINUTE } from '@tamis/shared/constants/durations';
import { TRANSITIONS } from '../../../server/rules/match/table';

export const ROWS = new Map(TRANSITIONS.map((row) => [row.name, row]));

/** A deadline and an operator leave no actor. */
function listAllowedActors(match, party) {
  const players = [match.challengerId, match.slicerId];
  if (typeof party === 'function' || party === 'tamis') return [null];
  if (party === 'sender') return [match.proposerId];
  if (party === 'receiver') return players.filter((id) => id !== match.proposerId);
  if (party === 'payer' || party === 'challenger') return [match.challengerId];
  return party === 'slicer' ? [match.slicerId] : players;
}

export function checkHistory(match, previous) {
  const earlierEvents = previous?.events ?? [];
  assert.deepEqual(match.events.slice(0, earlierEvents.length), earlierEvents, 'history rewritten');

  let state = 'draft';
  let moneyGoal = 'hold';
  let lastEventAt = 0;
  for (const { name, from, to, actorId, at } of match.events) {
    const row = ROWS.get(name);
    assert.ok(from === state && row?.from.includes(state), `${name} fired in state ${state}`);
    assert.equal(to, row.to ?? state, `${name} led to state ${to}`);
    assert.ok(listAllowedActors(match, row.by).includes(actorId), `${name} fired by ${actorId}`);
    assert.ok(at >= lastEventAt, `${name} is dated before the previous event`);
    state = to;
    moneyGoal = row.money ?? moneyGoal;
    lastEventAt = at;
  }
  assert.equal(match.state, state, 'state differs from the history');
  const expectedGoal = match.priceCents > 0 ? moneyGoal : 'none';
  assert.equal(match.moneyGoal, expectedGoal, 'money goal differs from the history');
}

/** Restates the 24-hour rule, so that it does not depend on the table's guards. */
export function checkCancellationFee(match) {
  const cancellation = match.events.find(
    ({ name, from }) => from === 'accepted' && ROWS.get(name).event === 'cancel',
  );
  if (!cancellation) return;
  const isLate = match.startAt - cancellation.at <= 24 * HOUR;
  const owesFee = isLate && cancellation.actorId === match.challengerId && match.priceCents > 0;
  assert.equal(ROWS.get(cancellation.name).money === 'pay', owesFee, 'wrong cancellation fee');
}

export function checkNoOverlap(match, allMatches) {
  if (match.state !== 'accepted') return;
  const getEnd = ({ startAt, durationMin }) => startAt.getTime() + durationMin * MINUTE;
  const players = [match.challengerId, match.slicerId];
  for (const other of allMatches) {
    if (other.id === match.id || other.state !== 'accepted') continue;
    const sharesPlayer = players.includes(other.challengerId) || players.includes(other.slicerId);
    const overlaps = other.startAt < getEnd(match) && match.startAt < getEnd(other);
    assert.ok(!(sharesPlayer && overlaps), `overlaps the accepted match ${other.id}`);
  }
}
