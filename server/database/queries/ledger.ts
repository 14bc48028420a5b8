/** The ledger, which can only be added to. */
import sql from 'sql-template-tag';
import type { Transfer } from '../../rules/money/facts';
import type { Db } from '../connection';

export interface NewTransfer extends Transfer {
  matchId: string;
  userId: string;
}

export async function appendTransfers(tx: Db, transfers: NewTransfer[], now: Date): Promise<void> {
  if (transfers.length === 0) return;
  await tx.run(sql`
    insert into ledger (match_id, user_id, from_account, to_account, amount_cents, at)
    select *, ${now} from json_to_recordset(${JSON.stringify(transfers)}) as transfer (
      "matchId" uuid, "userId" uuid, "from" ledger_account, "to" ledger_account, "amountCents" int)`);
}

export function listTransfers(db: Db, matchId: string): Promise<(Transfer & { at: Date })[]> {
  return db.many(sql`
    select from_account as "from", to_account as "to", amount_cents, at from ledger
    where match_id = ${matchId} order by id`);
}
