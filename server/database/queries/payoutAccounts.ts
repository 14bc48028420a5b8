/** Where a player is paid, and the one-time links at which they say so. */
import type { Locale } from '@tamis/shared/constants/locales';
import sql from 'sql-template-tag';
import type { AccountHolder } from '../../ports/money';
import type { Db } from '../connection';

export interface PayoutAccount {
  providerAccountId: string;
  last4: string;
  holder: AccountHolder;
}

export interface PayoutLink {
  userId: string;
  locale: Locale;
  returnUrl: string | null;
}

export function findPayoutAccount(db: Db, userId: string): Promise<PayoutAccount | undefined> {
  return db.maybe(sql`
    select provider_account_id, last4, holder from payout_accounts where user_id = ${userId}`);
}

export async function insertPayoutAccount(
  tx: Db,
  userId: string,
  account: PayoutAccount,
): Promise<void> {
  await tx.run(sql`
    insert into payout_accounts (user_id, provider_account_id, last4, holder)
    values (${userId}, ${account.providerAccountId}, ${account.last4}, ${account.holder})`);
}

/** Gives the provider's id for it, in a list that is empty if there was none. */
export async function deletePayoutAccount(tx: Db, userId: string): Promise<string[]> {
  const rows = await tx.many<{ id: string }>(sql`
    delete from payout_accounts where user_id = ${userId} returning provider_account_id as id`);
  return rows.map(({ id }) => id);
}

/** Replaces the player's earlier link. */
export async function savePayoutLink(
  db: Db,
  link: PayoutLink,
  hash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await db.run(sql`
    insert into payout_links (user_id, hash, locale, return_url, expires_at)
    values (${link.userId}, ${hash}, ${link.locale}, ${link.returnUrl}, ${expiresAt})
    on conflict (user_id) do update set
      hash = excluded.hash, locale = excluded.locale, return_url = excluded.return_url,
      expires_at = excluded.expires_at`);
}

export function findPayoutLink(db: Db, hash: Buffer, now: Date): Promise<PayoutLink | undefined> {
  return db.maybe(sql`
    select user_id, link.locale, return_url from payout_links link join users on users.id = user_id
    where hash = ${hash} and expires_at > ${now} and deleted_at is null and suspended_at is null`);
}

export async function deletePayoutLink(tx: Db, userId: string): Promise<void> {
  await tx.run(sql`delete from payout_links where user_id = ${userId}`);
}
