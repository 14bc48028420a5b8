/** The last phase of a simulation: faults stop, and every match runs to its end. */
import assert from 'node:assert/strict';
import { DAY } from '@tamis/shared/constants/durations';
import { CARDS, IBANS } from '../support/money';
import { checkConvergence, checkFinishedMatches } from './invariants';
import { pickBacklogAction, runStep } from './steps';
import { listActivePlayers, reinstatePlayer } from './workload/accounts';
import { MATCH_COMMANDS } from './workload/matchCommands';
import { authorizePayment, setUpPayouts } from './workload/payments';
import { advanceTime } from './workload/time';

const MAX_BACKLOG_STEPS = 2000;
/** A match starts within 30 days, awaits its result for 3, and a free dispute lasts 7. */
const MAX_MATCH_DAYS = 41;

async function drainBacklog(simulation) {
  for (let stepIndex = 0; stepIndex < MAX_BACKLOG_STEPS; stepIndex++) {
    const action = pickBacklogAction(simulation);
    if (!action) return;
    await runStep(simulation, action);
  }
  assert.fail(`backlog is not empty after ${MAX_BACKLOG_STEPS} steps`);
}

async function runToCompletion(simulation, action) {
  await runStep(simulation, action);
  await drainBacklog(simulation);
}

/** Checks daily, because a hold that was never released would expire by itself within a week. */
async function advanceOneDay(simulation) {
  await runToCompletion(simulation, () => advanceTime(simulation, DAY));
  checkFinishedMatches(simulation);
}

async function runOnMatches(simulation, predicate, command) {
  for (const match of [...simulation.matches.values()].filter(predicate))
    await runToCompletion(simulation, () => command(simulation, match));
}

function settleCharge(simulation, match) {
  const payer = simulation.players.get(match.challengerId);
  return authorizePayment(simulation, payer, match, { card: 'new', form: { card: CARDS.holds } });
}

/** Supplies the inputs that the server waits for: rulings, valid cards and valid bank details. */
async function resolveBlockedPayments(simulation) {
  const { closeReport, retryPayment } = MATCH_COMMANDS;
  for (const player of listActivePlayers(simulation)) {
    await runToCompletion(simulation, () => reinstatePlayer(simulation, player));
    await runToCompletion(simulation, () => setUpPayouts(simulation, player, IBANS.pays));
  }
  await runOnMatches(simulation, (match) => match.openReportId, closeReport);
  await runOnMatches(simulation, (match) => match.funding === 'capture_refused', settleCharge);
  await runOnMatches(simulation, (match) => match.attention === 'refund_failed', retryPayment);
}

export async function runRecovery(simulation) {
  const isDisputed = (match) => match.state === 'disputed' && match.priceCents > 0;
  simulation.faults.disable();
  simulation.trace.push('faults disabled');
  await drainBacklog(simulation);

  for (let dayIndex = 0; dayIndex < MAX_MATCH_DAYS; dayIndex++) {
    await advanceOneDay(simulation);
    await runOnMatches(simulation, isDisputed, MATCH_COMMANDS.resolveWithPayout);
  }
  await resolveBlockedPayments(simulation);
  await checkConvergence(simulation);
}
