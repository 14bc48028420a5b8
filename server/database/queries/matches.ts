/** Matches: reading, locking and writing them. */
import sql, { type Sql } from 'sql-template-tag';
import type { MatchRecord } from '../../rules/match/record';
import type { Db } from '../connection';
import { hasBlockBetween } from './blocks';
import { currentHoldId } from './holds';

/** Selects `MatchRecord`s from `matches m`. */
export const SELECT_RECORDS = sql`
  select m.id, m.sport, m.challenger_id, m.slicer_id, m.proposer_id, m.challenger_level,
         m.slicer_level, m.start_at, m.duration_min, m.venue_note, m.court_booker_id,
         m.price_cents, m.commission_cents, m.state, m.money_goal, m.funding,
         m.challenger_result, m.slicer_result, m.challenger_statement, m.slicer_statement,
         m.challenger_level_answer, m.slicer_level_answer, m.change_by, m.change_start_at,
         m.challenger_changes, m.slicer_changes, m.last_reminder_at, m.created_at, m.sent_at,
         m.reason, m.reason_by, m.state_since, m.updated_at,
         ${currentHoldId(sql`m.id`)} as payment_intent_id,
         c.display_name as challenger_name, c.photo_id as challenger_photo_id,
         s.display_name as slicer_name, s.photo_id as slicer_photo_id,
         coalesce(c.suspended_at, c.deleted_at, s.suspended_at, s.deleted_at) is not null
           or ${hasBlockBetween(sql`m.challenger_id`, sql`m.slicer_id`)} as cut_off
  from matches m join users c on c.id = m.challenger_id join users s on s.id = m.slicer_id`;

/** The condition of the indexes that hold only the matches with something left to settle. */
export const IS_LIVE = sql`(funding = 'capture_refused'
  or state in ('draft', 'proposed', 'equal_level', 'accepted', 'awaiting_result', 'disputed'))`;

/** A condition on `matches`: the match was sent, and has not reached a final state. */
export const IS_IN_PROGRESS = sql`
  state in ('proposed', 'equal_level', 'accepted', 'awaiting_result', 'disputed')`;

/** A player's live matches, to select from. The player is an id or a column. */
export function liveMatchesOf(userId: Sql | string): Sql {
  return sql`(
    select * from matches where challenger_id = ${userId} and ${IS_LIVE}
    union all
    select * from matches where slicer_id = ${userId} and ${IS_LIVE}) live`;
}

export function findMatch(db: Db, id: string): Promise<MatchRecord | undefined> {
  return db.maybe(sql`${SELECT_RECORDS} where m.id = ${id}`);
}

export function findByClientId(
  db: Db,
  proposerId: string,
  clientId: string,
): Promise<MatchRecord | undefined> {
  return db.maybe(sql`
    ${SELECT_RECORDS} where m.proposer_id = ${proposerId} and m.client_id = ${clientId}`);
}

/** As `lockUsers`, for the two players of a match. */
export async function lockPlayersOf(tx: Db, matchId: string): Promise<void> {
  await tx.run(sql`
    select from users
    where id = any((select array[challenger_id, slicer_id] from matches where id = ${matchId})::uuid[])
    order by id for no key update`);
}

export function lockRecord(tx: Db, id: string): Promise<MatchRecord | undefined> {
  return tx.maybe(sql`${SELECT_RECORDS} where m.id = ${id} for no key update of m`);
}

export function lockLiveRecords(tx: Db, userId: string, otherId = userId): Promise<MatchRecord[]> {
  return tx.many(sql`
    ${SELECT_RECORDS}
    where m.id = any(array(
      select id from ${liveMatchesOf(userId)} where ${otherId} in (challenger_id, slicer_id)))
    order by m.id for no key update of m`);
}

/** Leaves out those that another process is working on. */
export function lockDueRecords(tx: Db, now: Date, limit: number): Promise<MatchRecord[]> {
  return tx.many(sql`
    ${SELECT_RECORDS} where m.due_at <= ${now}
    order by m.due_at limit ${limit} for no key update of m skip locked`);
}

export async function firstDueAt(db: Db): Promise<Date | null> {
  const first = await db.one<{ at: Date | null }>(sql`select min(due_at) as at from matches`);
  return first.at;
}

export type Draft = { clientId: string } & Pick<
  MatchRecord,
  | 'sport'
  | 'challengerId'
  | 'slicerId'
  | 'proposerId'
  | 'challengerLevel'
  | 'slicerLevel'
  | 'startAt'
  | 'durationMin'
  | 'venueNote'
  | 'courtBookerId'
  | 'priceCents'
  | 'commissionCents'
  | 'moneyGoal'
  | 'createdAt'
>;

export async function insertDraft(tx: Db, draft: Draft): Promise<MatchRecord> {
  const { id } = await tx.one<{ id: string }>(sql`
    insert into matches (client_id, sport, challenger_id, slicer_id, proposer_id, challenger_level,
                         slicer_level, start_at, duration_min, venue_note, court_booker_id,
                         price_cents, commission_cents, state, money_goal, created_at, state_since,
                         updated_at)
    values (${draft.clientId}, ${draft.sport}, ${draft.challengerId}, ${draft.slicerId},
            ${draft.proposerId}, ${draft.challengerLevel}, ${draft.slicerLevel}, ${draft.startAt},
            ${draft.durationMin}, ${draft.venueNote}, ${draft.courtBookerId}, ${draft.priceCents},
            ${draft.commissionCents}, 'draft', ${draft.moneyGoal}, ${draft.createdAt},
            ${draft.createdAt}, ${draft.createdAt})
    returning id`);
  return tx.one(sql`${SELECT_RECORDS} where m.id = ${id}`);
}

export async function updateRecords(
  tx: Db,
  records: readonly (MatchRecord & { dueAt: Date | null })[],
): Promise<void> {
  await tx.run(sql`
    update matches m set
      start_at = r."startAt", court_booker_id = r."courtBookerId",
      commission_cents = r."commissionCents", state = r.state, money_goal = r."moneyGoal",
      funding = r.funding, challenger_result = r."challengerResult",
      slicer_result = r."slicerResult", challenger_statement = r."challengerStatement",
      slicer_statement = r."slicerStatement", challenger_level_answer = r."challengerLevelAnswer",
      slicer_level_answer = r."slicerLevelAnswer", change_by = r."changeBy",
      change_start_at = r."changeStartAt", challenger_changes = r."challengerChanges",
      slicer_changes = r."slicerChanges", last_reminder_at = r."lastReminderAt",
      sent_at = r."sentAt", reason = r.reason, reason_by = r."reasonBy",
      state_since = r."stateSince", updated_at = r."updatedAt", due_at = r."dueAt"
    from json_to_recordset(${JSON.stringify(records)}) as r (
      id uuid, "startAt" timestamptz, "courtBookerId" uuid, "commissionCents" integer, state text,
      "moneyGoal" text, funding text, "challengerResult" text, "slicerResult" text,
      "challengerStatement" text, "slicerStatement" text, "challengerLevelAnswer" text,
      "slicerLevelAnswer" text, "changeBy" uuid, "changeStartAt" timestamptz,
      "challengerChanges" smallint, "slicerChanges" smallint, "lastReminderAt" timestamptz,
      "sentAt" timestamptz, reason text, "reasonBy" uuid, "stateSince" timestamptz,
      "updatedAt" timestamptz, "dueAt" timestamptz)
    where m.id = r.id and m.id = any(${records.map(({ id }) => id)})`);
}

export interface AcceptedTime {
  userId: string;
  matchId: string;
  startAt: Date;
  endAt: Date;
}

export function acceptedTimes(db: Db, userIds: readonly string[]): Promise<AcceptedTime[]> {
  return db.many(sql`
    select user_id, id as match_id, start_at, start_at + duration_min * interval '1 minute' as end_at
    from unnest(${userIds}::uuid[]) user_id, lateral ${liveMatchesOf(sql`user_id`)}
    where state = 'accepted'`);
}

/** `activeCount` excludes the drafts that ended without being sent. */
export function countChallenges(
  db: Db,
  proposerId: string,
  since: Date,
): Promise<{ totalCount: number; activeCount: number }> {
  return db.one(sql`
    select count(*) as total_count,
           count(*) filter (where sent_at is not null or state = 'draft') as active_count
    from matches where proposer_id = ${proposerId} and created_at > ${since}`);
}

export function readSlicerSubscription(
  db: Db,
  match: MatchRecord,
  now: Date,
): Promise<{ subscriber: boolean }> {
  return db.one(sql`
    select (subscribed_until > ${now}) is true as subscriber from users where id = ${match.slicerId}`);
}

export async function eraseMatchTexts(tx: Db, userId: string): Promise<void> {
  await tx.run(sql`
    update matches set
      venue_note = case when proposer_id <> ${userId} then venue_note end,
      challenger_statement = case when challenger_id <> ${userId} then challenger_statement end,
      slicer_statement = case when slicer_id <> ${userId} then slicer_statement end
    where (challenger_id = ${userId} or slicer_id = ${userId})
      and coalesce(venue_note, challenger_statement, slicer_statement) is not null`);
}
