/** Store purchases, and the date on the user that follows from them. */
import type { Plan, StorePlatform } from '@tamis/shared/constants/plans';
import sql from 'sql-template-tag';
import type { Purchase, PurchaseState } from '../../ports/stores';
import type { Entitlement } from '../../rules/purchase';
import type { Db } from '../connection';

export interface PurchaseKey {
  platform: StorePlatform;
  id: string;
}

export interface PurchaseRow extends PurchaseKey {
  userId: string;
  plan: Plan;
  state: PurchaseState;
  expiresAt: Date | null;
  renews: boolean;
  readAt: Date;
}

const COLUMNS = sql`platform, id, user_id, plan, state, expires_at, renews, read_at`;

/** Makes claims on one purchase take turns, also before it has a row. */
export async function lockPurchase(tx: Db, { platform, id }: PurchaseKey): Promise<void> {
  await tx.run(sql`select pg_advisory_xact_lock(hashtextextended(${`${platform}:${id}`}, 0))`);
}

export function findPurchase(db: Db, key: PurchaseKey): Promise<PurchaseRow | undefined> {
  return db.maybe(sql`
    select ${COLUMNS} from purchases where platform = ${key.platform} and id = ${key.id}`);
}

/** Those that have been paid, the one whose access lasts longest first. */
export function listPurchases(db: Db, userId: string): Promise<PurchaseRow[]> {
  return db.many(sql`
    select ${COLUMNS} from purchases
    where user_id = ${userId} and access_until is not null order by access_until desc`);
}

export async function isReplaced(db: Db, { platform, id }: PurchaseKey): Promise<boolean> {
  const successors = sql`select from purchases where platform = ${platform} and replaces = ${id}`;
  return (await db.run(successors)) > 0;
}

export async function firstLivingUser(db: Db, userIds: string[]): Promise<string | undefined> {
  const user = await db.maybe<{ id: string }>(sql`
    select id from unnest(${userIds}::uuid[]) with ordinality as wanted (id, place)
    join users using (id) where deleted_at is null order by place limit 1`);
  return user?.id;
}

export async function savePurchase(
  tx: Db,
  row: Purchase & Entitlement & Pick<PurchaseRow, 'platform' | 'userId' | 'readAt'>,
): Promise<void> {
  await tx.run(sql`
    insert into purchases (${COLUMNS}, replaces, access_until, check_at)
    values (${row.platform}, ${row.id}, ${row.userId}, ${row.plan}, ${row.state}, ${row.expiresAt},
            ${row.renews}, ${row.readAt}, ${row.replaces}, ${row.accessUntil}, ${row.checkAt})
    on conflict (platform, id) do update set
      user_id = excluded.user_id, plan = excluded.plan, state = excluded.state,
      expires_at = excluded.expires_at, renews = excluded.renews, read_at = excluded.read_at,
      replaces = coalesce(excluded.replaces, purchases.replaces),
      access_until = excluded.access_until, check_at = excluded.check_at`);
}

export async function endPurchase(db: Db, { platform, id }: PurchaseKey, now: Date): Promise<void> {
  await db.run(sql`
    update purchases
    set state = 'ended', renews = false, access_until = least(access_until, ${now}), check_at = null
    where platform = ${platform} and id = ${id}`);
}

/** Stops asking about a purchase, once the access that it gave has run out. */
export async function stopChecking(db: Db, key: PurchaseKey, now: Date): Promise<void> {
  await db.run(sql`
    update purchases set check_at = null
    where platform = ${key.platform} and id = ${key.id} and (access_until > ${now}) is not true`);
}

export async function syncSubscribedUntil(tx: Db, userIds: string[]): Promise<void> {
  await tx.run(sql`
    update users set subscribed_until = due.until
    from (select id, (select max(access_until) from purchases where user_id = named.id) as until
          from unnest(${userIds}::uuid[]) as named (id)) due
    where users.id = due.id and subscribed_until is distinct from due.until`);
}

export async function nextPurchaseCheck(db: Db): Promise<Date | null> {
  return (await db.one<{ at: Date | null }>(sql`select min(check_at) as at from purchases`)).at;
}

/** Takes due purchases and puts them off, so that a failed check comes round again by itself. */
export function claimDuePurchases(
  db: Db,
  { now, retryAt, limit }: { now: Date; retryAt: Date; limit: number },
): Promise<PurchaseKey[]> {
  return db.many(sql`
    with due as materialized (
      select platform, id from purchases where check_at <= ${now}
      order by check_at limit ${limit} for update skip locked)
    update purchases p set check_at = ${retryAt} from due
    where p.platform = due.platform and p.id = due.id
    returning p.platform, p.id`);
}

/** Gives the receipts sent in the user's current period. A new period ends at `until`. */
export async function countReceiptTry(
  db: Db,
  userId: string,
  now: Date,
  until: Date,
): Promise<number> {
  const { tries } = await db.one<{ tries: number }>(sql`
    insert into receipt_tries as old (user_id, counted_until, tries) values (${userId}, ${until}, 1)
    on conflict (user_id) do update set
      tries = case when old.counted_until > ${now} then old.tries + 1 else 1 end,
      counted_until = case when old.counted_until > ${now} then old.counted_until else ${until} end
    returning tries`);
  return tries;
}

export async function deletePurchases(tx: Db, userId: string): Promise<void> {
  await tx.run(sql`delete from receipt_tries where user_id = ${userId}`);
  await tx.run(sql`delete from purchases where user_id = ${userId}`);
}
