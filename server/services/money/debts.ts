/** Keeps a player whose charge was refused from starting another paid match. */
import type { Db } from '../../database/connection';
import { hasUnsettledCharge } from '../../database/queries/wallet';
import { Refusal } from '../../rules/refusal';

export async function assertMayPay(db: Db, userId: string): Promise<void> {
  if (await hasUnsettledCharge(db, userId)) throw new Refusal('payment_unsettled');
}
