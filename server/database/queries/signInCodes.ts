/** The sign-in codes of the last day. */
import sql from 'sql-template-tag';
import type { EarlierCode } from '../../rules/signInCodes';
import type { Db } from '../connection';

export interface Asker {
  addressHash: Buffer;
  networkHash: Buffer;
}

interface Code {
  codeHash: Buffer;
  triesLeft: number;
  sentAt: Date;
}

/** Makes requests that share an address or a network take turns, so that each count is exact. */
export async function lockAsker(tx: Db, { addressHash, networkHash }: Asker): Promise<void> {
  await tx.run(sql`
    select pg_advisory_xact_lock(${addressHash.readBigInt64BE()}),
           pg_advisory_xact_lock(${networkHash.readBigInt64BE()})`);
}

export function listEarlierCodes(
  db: Db,
  { addressHash, networkHash }: Asker,
  networkSince: Date,
): Promise<EarlierCode[]> {
  return db.many(sql`
    select sent_at, (address_hash = ${addressHash}) is true as same_address,
           network_hash = ${networkHash} as same_network
    from sign_in_codes
    where address_hash = ${addressHash}
       or (network_hash = ${networkHash} and sent_at > ${networkSince})
    order by sent_at desc`);
}

export function insertCode(
  tx: Db,
  code: Asker & Code & { keptUntil: Date },
): Promise<{ id: number }> {
  return tx.one(sql`
    insert into sign_in_codes (address_hash, network_hash, code_hash, tries_left, sent_at, kept_until)
    values (${code.addressHash}, ${code.networkHash}, ${code.codeHash}, ${code.triesLeft},
            ${code.sentAt}, ${code.keptUntil})
    returning id`);
}

/** It then counts against its network only, and the code before it is the latest again. */
export async function markCodeUnsent(db: Db, id: number): Promise<void> {
  await db.run(sql`update sign_in_codes set address_hash = null where id = ${id}`);
}

export function lockLatestCode(
  tx: Db,
  addressHash: Buffer,
): Promise<(Code & { id: number }) | undefined> {
  return tx.maybe(sql`
    select id, code_hash, tries_left, sent_at from sign_in_codes
    where address_hash = ${addressHash} order by id desc limit 1 for update`);
}

export async function setTriesLeft(tx: Db, id: number, triesLeft: number): Promise<void> {
  await tx.run(sql`update sign_in_codes set tries_left = ${triesLeft} where id = ${id}`);
}
