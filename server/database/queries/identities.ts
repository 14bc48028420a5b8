/** Apple and Google accounts, and the grants that lead to them. */
import type { Provider } from '@tamis/shared/constants/signIn';
import sql from 'sql-template-tag';
import type { Db } from '../connection';

interface Grant {
  nonce: string;
  codeHash: Buffer;
  codeChallenge: string;
  sealedIdToken: string;
  sealedRefreshToken: string | null;
  expiresAt: Date;
}

export interface IdentityRow {
  provider: Provider;
  subject: string;
  userId: string;
  sealedRefreshToken: string | null;
  linkedAt: Date;
}

/** False if the browser step has a grant already. */
export async function insertGrant(db: Db, grant: Grant): Promise<boolean> {
  const added = await db.run(sql`
    insert into identity_grants (nonce, code_hash, code_challenge, sealed_id_token,
                                 sealed_refresh_token, expires_at)
    values (${grant.nonce}, ${grant.codeHash}, ${grant.codeChallenge}, ${grant.sealedIdToken},
            ${grant.sealedRefreshToken}, ${grant.expiresAt})
    on conflict do nothing`);
  return added === 1;
}

export function spendGrantCode(
  db: Db,
  { codeHash, codeChallenge }: Pick<Grant, 'codeHash' | 'codeChallenge'>,
  now: Date,
): Promise<Pick<Grant, 'sealedIdToken'> | undefined> {
  return db.maybe(sql`
    update identity_grants set code_hash = null
    where code_hash = ${codeHash} and code_challenge = ${codeChallenge} and expires_at > ${now}
    returning sealed_id_token`);
}

/** Only a grant whose code the app has spent can sign in, and only once. */
export function takeGrant(
  tx: Db,
  nonce: string,
  now: Date,
): Promise<Pick<Grant, 'sealedRefreshToken'> | undefined> {
  return tx.maybe(sql`
    delete from identity_grants where nonce = ${nonce} and code_hash is null and expires_at > ${now}
    returning sealed_refresh_token`);
}

/** Locks the identity, known or not, so that two first sign-ins make one user. */
export async function lockIdentity(
  tx: Db,
  provider: Provider,
  subject: string,
): Promise<{ userId: string } | undefined> {
  await tx.run(sql`select pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`);
  return tx.maybe(sql`
    select i.user_id from identities i join users u on u.id = i.user_id
    where i.provider = ${provider} and i.subject = ${subject} and u.deleted_at is null
    for no key update of u`);
}

export async function saveIdentity(tx: Db, identity: IdentityRow): Promise<void> {
  await tx.run(sql`
    insert into identities (provider, subject, user_id, sealed_refresh_token, linked_at)
    values (${identity.provider}, ${identity.subject}, ${identity.userId},
            ${identity.sealedRefreshToken}, ${identity.linkedAt})
    on conflict (provider, subject) do update set sealed_refresh_token =
      coalesce(excluded.sealed_refresh_token, identities.sealed_refresh_token)`);
}

export function listIdentitiesOf(
  db: Db,
  userId: string,
): Promise<Pick<IdentityRow, 'provider' | 'subject' | 'linkedAt'>[]> {
  return db.many(sql`
    select provider, subject, linked_at from identities where user_id = ${userId} order by linked_at`);
}

export function deleteIdentitiesOf(
  tx: Db,
  userId: string,
): Promise<Pick<IdentityRow, 'provider' | 'sealedRefreshToken'>[]> {
  return tx.many(sql`
    delete from identities where user_id = ${userId} returning provider, sealed_refresh_token`);
}
