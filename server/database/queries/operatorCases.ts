/** Matches, as the operator lists them. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { caseSummary } from '@tamis/shared/api/operatorResponses';
import sql, { empty, type Sql } from 'sql-template-tag';
import { PAGE_SIZE } from '../../rules/paging';
import type { Db } from '../connection';

export type CaseSummary = Held<typeof caseSummary>;

export function named(userId: Sql): Sql {
  return sql`(select json_build_object('id', id, 'displayName', display_name)
              from users where id = ${userId})`;
}

/** A subquery: a player's latest sent matches, on either side. */
export function latestMatches(userId: string, limit: number): Sql {
  const on = (side: Sql): Sql => sql`(
    select * from matches where ${side} = ${userId} and sent_at is not null
    order by listed_at desc limit ${limit})`;
  return sql`(${on(sql`challenger_id`)} union all ${on(sql`slicer_id`)}
              order by listed_at desc limit ${limit})`;
}

const SUMMARY = sql`
  id, sport, state, reason, state_since, start_at, duration_min, venue_note, price_cents,
  commission_cents, funding, ${named(sql`challenger_id`)} as challenger,
  ${named(sql`slicer_id`)} as slicer, challenger_result, slicer_result`;

export function findCase(db: Db, matchId: string): Promise<CaseSummary | undefined> {
  return db.maybe(sql`select ${SUMMARY} from matches where id = ${matchId}`);
}

export function pageOfDisputes(db: Db, after?: [since: Date, id: string]): Promise<CaseSummary[]> {
  return db.many(sql`
    select ${SUMMARY} from matches
    where state = 'disputed' ${after ? sql`and (state_since, id) > (${after[0]}, ${after[1]})` : empty}
    order by state_since, id limit ${PAGE_SIZE + 1}`);
}

export function latestCasesOf(db: Db, userId: string): Promise<CaseSummary[]> {
  return db.many(sql`
    select ${SUMMARY} from ${latestMatches(userId, PAGE_SIZE)} latest order by listed_at desc`);
}
