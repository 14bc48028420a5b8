/** Advances the simulated clock. Work that falls due runs only when a later step picks it. */
import { DAY, HOUR, MINUTE, SECOND } from '@tamis/shared/constants/durations';
import { catchUp } from '../../../dev/standIns/money/switch';
import { lapseHold } from '../environment/processor';

export function createClock() {
  let time = Date.parse('2027-03-01T08:00:00Z');
  return { now: () => new Date(time), advanceBy: (durationMs) => void (time += durationMs) };
}

/** Half of the advances end exactly at a deadline, or one millisecond before it. */
function pickDuration({ clock, faults, matches, random }) {
  if (faults.shouldInject('downtime')) return random.drawInteger(2 * DAY, 9 * DAY);
  const timesToDeadlines = [...matches.values()]
    .flatMap((match) => [match.dueAt, match.moneyDueAt, match.startAt - DAY])
    .map((deadline) => deadline - clock.now())
    .filter((durationMs) => durationMs > 0 && durationMs <= DAY);
  if (timesToDeadlines.length > 0 && random.drawBoolean(0.5))
    return random.pickItem(timesToDeadlines) - random.drawInteger(0, 1);
  return random.drawInteger(SECOND, random.pickItem([MINUTE, HOUR, DAY]));
}

export async function advanceTime(simulation, durationMs = pickDuration(simulation)) {
  const { clock, faults, paymentSwitch, trace } = simulation;
  clock.advanceBy(durationMs);
  trace.push(`  clock: ${clock.now().toISOString()}`);
  await catchUp(paymentSwitch.standIn);
  if (faults.shouldInject('earlyHoldLapse')) await lapseHold(simulation);
}
