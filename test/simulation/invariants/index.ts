/** Applies the invariants: after each step, and once faults have stopped. */
import assert from 'node:assert/strict';
import { readWallet } from '../../../server/services/money/wallet';
import { SIMULATED_SWEEPS } from '../environment/background';
import { readAllSnapshots } from '../snapshots';
import {
  checkLedgerEqualsSwitch,
  checkNoOpenHold,
  checkNothingDue,
  checkOutcome,
  checkUnpaidReason,
  checkWallet,
  FINAL_STATES,
} from './convergence';
import { checkCancellationFee, checkHistory, checkNoOverlap } from './history';
import { checkMessages } from './messages';
import { checkCaptures, checkLedger, checkPayouts, checkRefunds } from './money';
import { checkCommission, checkPrice } from './price';

/** Attaches `match` to any error that `check` throws, for the failure report. */
function runChecks(match, check) {
  try {
    check();
  } catch (error) {
    throw Object.assign(error, { match });
  }
}

/** Checks new `snapshots` against the previous ones in `simulation.matches`, and replaces those. */
export function checkSnapshots({ acknowledgedMessages, deletedPlayerIds, matches }, snapshots) {
  const previousSnapshots = new Map(snapshots.map(({ id }) => [id, matches.get(id)]));
  for (const match of snapshots) matches.set(match.id, match);

  for (const match of snapshots) {
    const previous = previousSnapshots.get(match.id);
    // Deleting an account erases the client ids of its messages.
    const acknowledgedClientIds = acknowledgedMessages
      .filter(({ matchId, senderId }) => matchId === match.id && !deletedPlayerIds.has(senderId))
      .map(({ clientId }) => clientId);
    runChecks(match, () => {
      checkHistory(match, previous);
      checkCancellationFee(match);
      checkNoOverlap(match, matches.values());
      checkPrice(match, previous);
      checkCommission(match, previous);
      checkCaptures(match);
      checkPayouts(match);
      checkRefunds(match);
      checkLedger(match);
      checkMessages(match, acknowledgedClientIds);
    });
  }
}

/** With no backlog and no faults, a finished match is consistent without anyone's intervention. */
export function checkFinishedMatches({ matches }) {
  for (const match of matches.values()) {
    if (!FINAL_STATES.includes(match.state)) continue;
    runChecks(match, () => {
      checkNoOpenHold(match);
      checkLedgerEqualsSwitch(match);
      checkUnpaidReason(match);
    });
  }
}

export async function checkConvergence(simulation) {
  const { clock, db, deletedPlayerIds, players } = simulation;
  const snapshots = await readAllSnapshots(db);
  checkSnapshots(simulation, snapshots);
  checkFinishedMatches(simulation);

  for (const match of snapshots) {
    runChecks(match, () => {
      checkNothingDue(match);
      checkOutcome(match, deletedPlayerIds);
    });
  }
  for (const [name, sweep] of Object.entries(SIMULATED_SWEEPS))
    assert.equal(await sweep.nextDue({ db }), null, `sweep ${name} is still due`);
  for (const playerId of players.keys()) {
    const slicerMatches = snapshots.filter(({ slicerId }) => slicerId === playerId);
    checkWallet(await readWallet({ db, clock }, playerId), slicerMatches);
  }
}
