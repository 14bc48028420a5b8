/** Holds on cards. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { matchMoney } from '@tamis/shared/api/money';
import sql, { type Sql } from 'sql-template-tag';
import type { Hold, HoldStatus } from '../../rules/money/facts';
import type { Db } from '../connection';

export interface NewHold extends Pick<Hold, 'id' | 'source' | 'cardId'> {
  matchId: string;
  returnUrl?: string;
}

/** A card that was removed meanwhile is left out. */
export async function insertHolds(tx: Db, holds: NewHold[], now: Date): Promise<void> {
  if (holds.length === 0) return;
  await tx.run(sql`
    insert into holds (id, match_id, source, status, card_id, return_url, created_at)
    select id, "matchId", source, 'requested',
           (select cards.id from cards where cards.id = "cardId" for key share), "returnUrl", ${now}
    from json_to_recordset(${JSON.stringify(holds)})
      as hold (id uuid, "matchId" uuid, source text, "cardId" text, "returnUrl" text)`);
}

export async function setHoldStatus(
  tx: Db,
  ids: string[],
  status: HoldStatus,
  actionUrl: string | null = null,
): Promise<void> {
  if (ids.length === 0) return;
  await tx.run(sql`
    update holds set status = ${status}, action_url = ${actionUrl} where id = any(${ids})`);
}

export async function setHoldTerm(
  tx: Db,
  id: string,
  term: { cardId: string | null; heldAt: Date; expiresAt: Date },
): Promise<void> {
  await tx.run(sql`
    update holds
    set held_at = ${term.heldAt}, expires_at = ${term.expiresAt},
        card_id = (select cards.id from cards where cards.id = ${term.cardId} for key share)
    where id = ${id}`);
}

export function findHold(
  db: Db,
  id: string,
): Promise<{ matchId: string; returnUrl: string | null } | undefined> {
  return db.maybe(sql`select match_id, return_url from holds where id = ${id}`);
}

/** An expression: the provider's id for the latest payment that was held for a match. */
export function currentHoldId(matchId: Sql): Sql {
  return sql`(
    select holds.id from holds where holds.match_id = ${matchId} and held_at is not null
    order by holds.seq desc limit 1)`;
}

export function listHolds(db: Db, matchId: string): Promise<Held<typeof matchMoney>['holds']> {
  return db.many(sql`
    select id, source, status, created_at, expires_at from holds
    where match_id = ${matchId} order by seq`);
}
