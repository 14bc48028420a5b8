/** Creates, revokes and lists operator accounts. */
import type { Db } from '../../database/connection';
import { insertOperator, markRevoked } from '../../database/queries/operators';
import { Refusal } from '../../rules/refusal';
import { hashSecret, newSecret } from '../../rules/secrets';

export { listOperators } from '../../database/queries/operators';

/** Returns the operator's token. Only its hash is stored. */
export async function addOperator(db: Db, name: string, now: Date): Promise<string> {
  const token = newSecret();
  if (!(await insertOperator(db, name, hashSecret(token), now)))
    throw new Refusal('operator_name_taken', { name });
  return token;
}

export async function revokeOperator(db: Db, name: string, now: Date): Promise<void> {
  if (!(await markRevoked(db, name, now))) throw new Refusal('operator_not_found', { name });
}
