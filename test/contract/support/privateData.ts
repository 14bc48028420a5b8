/** Detects another player's private data in a payload. */
import sql from 'sql-template-tag';
import { snapToGrid } from '../../../server/rules/grid';
import { IBANS } from '../../support/money';

/** Email addresses, phone numbers and payment provider ids. Nobody may read the IBAN. */
async function listSecrets(db) {
  const rows = await db.many(sql`
    select id::text as owner_id, unnest(array[email, right(phone, 9)]) as value from users
    union all
    select owner_id, id from dev.switch_records where id <> owner_id`);
  return [...rows.filter(({ value }) => value !== null), { ownerId: null, value: IBANS.pays }];
}

/** Returns `{axis, degrees}` for every number whose key ends in `lat` or `lng`, at any depth. */
function listCoordinates(payload) {
  if (typeof payload !== 'object' || payload === null) return [];
  return Object.entries(payload).flatMap(([key, value]) => {
    const axis = /(lat|lng)$/i.exec(key)?.[1].toLowerCase();
    return axis && typeof value === 'number' ? [{ axis, degrees: value }] : listCoordinates(value);
  });
}

/** Returns the secrets in `payload` that `readerId` does not own, and its off-grid coordinates. */
export async function findPrivateData(world, payload, readerId) {
  const json = JSON.stringify(payload);
  const secrets = (await listSecrets(world.db))
    .filter(({ ownerId, value }) => ownerId !== readerId && json.includes(value))
    .map(({ value }) => value);
  const coordinates = listCoordinates(payload)
    .filter(({ axis, degrees }) => snapToGrid({ [axis]: degrees })[axis] !== degrees)
    .map(({ degrees }) => degrees);
  return [...secrets, ...coordinates];
}
