/** Reports, as players file them. */
import { URGENT_REASONS, type ReportReason } from '@tamis/shared/constants/reports';
import sql from 'sql-template-tag';
import type { Db } from '../connection';

export interface NewReport {
  reporterId: string;
  reportedId: string;
  matchId: string | null;
  reason: ReportReason;
  note: string;
  holdsPayout: boolean;
}

export async function isMatchBetween(db: Db, matchId: string, pair: string[]): Promise<boolean> {
  const match = sql`
    select from matches
    where id = ${matchId} and challenger_id = any(${pair}) and slicer_id = any(${pair})
      and sent_at is not null`;
  return (await db.run(match)) > 0;
}

/** Whether the very same report already waits, as after a lost reply. */
export async function isAlreadyFiled(
  db: Db,
  report: Omit<NewReport, 'holdsPayout'>,
): Promise<boolean> {
  const same = sql`
    select from reports
    where reporter_id = ${report.reporterId} and reported_id = ${report.reportedId}
      and match_id is not distinct from ${report.matchId} and reason = ${report.reason}
      and note = ${report.note} and closed_at is null`;
  return (await db.run(same)) > 0;
}

/** Returns the most urgent open report by `reporterId` about `reportedId`. */
export function findOpenReport(
  db: Db,
  { reporterId, reportedId }: Pick<NewReport, 'reporterId' | 'reportedId'>,
): Promise<Pick<NewReport, 'reason' | 'note'> | undefined> {
  return db.maybe(sql`
    select reason, note from reports
    where reporter_id = ${reporterId} and reported_id = ${reportedId} and closed_at is null
    order by priority, seq desc limit 1`);
}

export async function holdsFee(db: Db, reporterId: string, matchId: string): Promise<boolean> {
  const holding = sql`
    select from reports
    where match_id = ${matchId} and reporter_id = ${reporterId} and holds_payout and closed_at is null`;
  return (await db.run(holding)) > 0;
}

export async function countReportsSince(db: Db, userId: string, since: Date): Promise<number> {
  const { count } = await db.one<{ count: number }>(sql`
    select count(*) from reports where reporter_id = ${userId} and created_at > ${since}`);
  return count;
}

export async function insertReport(tx: Db, report: NewReport, now: Date): Promise<void> {
  const priority = URGENT_REASONS.includes(report.reason) ? 0 : 1;
  await tx.run(sql`
    insert into reports (reporter_id, reported_id, match_id, reason, priority, note, holds_payout,
                         created_at)
    values (${report.reporterId}, ${report.reportedId}, ${report.matchId}, ${report.reason},
            ${priority}, ${report.note}, ${report.holdsPayout}, ${now})`);
}

export function listReportsBy(
  db: Db,
  userId: string,
): Promise<{ playerId: string; reason: ReportReason; note: string; createdAt: Date }[]> {
  return db.many(sql`
    select reported_id as player_id, reason, note, created_at from reports
    where reporter_id = ${userId} order by seq`);
}

export async function eraseClosedReportNotes(tx: Db, userId: string): Promise<void> {
  await tx.run(sql`
    update reports set note = ''
    where (reporter_id = ${userId} or reported_id = ${userId}) and closed_at is not null`);
}
