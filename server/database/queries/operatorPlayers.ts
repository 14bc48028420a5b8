/** Accounts, as the operator looks them up and suspends them. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { playerSummary } from '@tamis/shared/api/operatorResponses';
import type { Locale } from '@tamis/shared/constants/locales';
import type { Sport } from '@tamis/shared/constants/sports';
import sql from 'sql-template-tag';
import type { Db } from '../connection';
import { latestMatches } from './operatorCases';
import { USER_LEVELS } from './profile';

const RECENT_MATCHES = 50;

interface AccountRow extends Omit<
  Held<typeof playerSummary>,
  'photoUrl' | 'levels' | 'levelChanges' | 'conduct'
> {
  photoId: string | null;
  levels: { sport: Sport; ladderIndex: number }[];
}

export function findAccount(db: Db, userId: string): Promise<AccountRow | undefined> {
  return db.maybe(sql`
    select id, display_name, email, phone, photo_id, district_label, created_at, last_active_at,
      suspended_at, deleted_at,
      ${USER_LEVELS} as levels,
      (select count(*) from ${latestMatches(userId, RECENT_MATCHES)} m where exists (
         select from match_events where match_id = m.id and to_state = 'disputed')) as recent_disputes,
      received.*,
      (select count(*) from reports where reporter_id = u.id) as reports_filed,
      (select count(*) from blocks where blocked_id = u.id) as blocked_by
    from users u, lateral (
      select count(*) as reports_received, count(*) filter (where verdict = 'upheld') as reports_upheld
      from reports where reported_id = u.id) received
    where id = ${userId}`);
}

export function findByContact(db: Db, email: string, phone?: string): Promise<{ id: string }[]> {
  return db.many(sql`select id from users where email = ${email} or phone = ${phone}`);
}

/** Nothing for a deleted account. */
export function findAddressee(
  db: Db,
  userId: string,
): Promise<{ email: string | null; locale: Locale } | undefined> {
  return db.maybe(sql`select email, locale from users where id = ${userId} and deleted_at is null`);
}

/** Null lifts the suspension. False when the account already stood that way. */
export async function setSuspension(tx: Db, userId: string, since: Date | null): Promise<boolean> {
  const changed = await tx.run(sql`
    update users set suspended_at = ${since}
    where id = ${userId} and (suspended_at is null) = ${since !== null}`);
  return changed > 0;
}
