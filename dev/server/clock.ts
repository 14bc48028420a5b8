/** A clock that can be pushed ahead. Its lead is kept in the database, for restarts and for other processes. */
import sql from 'sql-template-tag';
import type { Database } from '../../server/database/connection';
import type { Clock } from '../../server/ports/clock';

export interface DevClock extends Clock {
  /** Never moves back. */
  moveTo(instant: Date): Promise<void>;
  stop(): void;
}

const FOLLOW_INTERVAL_MS = 250;

/** With `frozenAt`, time passes only when it is moved. */
export async function startClock(db: Database, frozenAt?: Date): Promise<DevClock> {
  const base = (): number => frozenAt?.getTime() ?? Date.now();
  let lead = 0;

  async function follow(): Promise<void> {
    const { aheadMs } = await db.one<{ aheadMs: number }>(sql`select ahead_ms from dev.clock`);
    lead = Math.max(lead, aheadMs);
  }

  await follow();
  // A read that fails is made again at the next tick.
  const timer = setInterval(() => void follow().catch(() => undefined), FOLLOW_INTERVAL_MS);

  return {
    now: () => new Date(base() + lead),
    async moveTo(instant) {
      lead = Math.max(lead, instant.getTime() - base());
      await db.run(sql`update dev.clock set ahead_ms = greatest(ahead_ms, ${lead})`);
    },
    stop: () => clearInterval(timer),
  };
}
