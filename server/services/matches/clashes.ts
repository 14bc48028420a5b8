/** Nobody plays two matches at once. */
import type { Db } from '../../database/connection';
import { acceptedTimes } from '../../database/queries/matches';
import { getEndTime, playersOf, type MatchRecord } from '../../rules/match/record';
import { Refusal } from '../../rules/refusal';

/** Both players must be locked, so that two clashing matches cannot be accepted together. */
export async function assertNoClash(tx: Db, match: MatchRecord, userId: string): Promise<void> {
  const clashes = (await acceptedTimes(tx, playersOf(match))).filter(
    (other) =>
      other.matchId !== match.id &&
      other.startAt < getEndTime(match) &&
      match.startAt < other.endAt,
  );
  if (clashes.some((clash) => clash.userId === userId)) throw new Refusal('own_time_taken');
  if (clashes.length > 0) throw new Refusal('partner_time_taken');
}
