/** The cards that the provider keeps for a player. */
import sql from 'sql-template-tag';
import type { Card } from '../../ports/money';
import type { Db } from '../connection';

export function findSavedCard(db: Db, userId: string): Promise<Card | undefined> {
  return db.maybe(sql`
    select id, brand, last4 from cards where user_id = ${userId} order by use_order desc limit 1`);
}

/** Makes this the saved card, unless the player has been deleted meanwhile. */
export async function saveCard(tx: Db, userId: string, card: Card): Promise<void> {
  await tx.run(sql`
    insert into cards (id, user_id, brand, last4)
    select ${card.id}, id, ${card.brand}, ${card.last4} from users
    where id = ${userId} and deleted_at is null
    on conflict (id) do update set use_order = default`);
}

/** Gives their ids. */
export async function deleteCards(tx: Db, userId: string): Promise<string[]> {
  const rows = await tx.many<{ id: string }>(sql`
    delete from cards where user_id = ${userId} returning id`);
  return rows.map(({ id }) => id);
}

export async function countHeldMatches(db: Db, userId: string): Promise<number> {
  const { count } = await db.one<{ count: number }>(sql`
    select count(*) from payments where payer_id = ${userId} and charge_stage = 'held'`);
  return count;
}

/** `id` is the provider's id of a card or a bank account. */
export async function isPaymentMethodStored(db: Db, id: string): Promise<boolean> {
  const { isStored } = await db.one<{ isStored: boolean }>(sql`
    select exists (select from cards where id = ${id})
        or exists (select from payout_accounts where provider_account_id = ${id}) as is_stored`);
  return isStored;
}
