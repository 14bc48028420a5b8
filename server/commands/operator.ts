/** `npm run operator`: gives an operator a token, takes it back, or lists them all. */
import { tidyLine } from '@tamis/shared/utils/text';
import { connect, type Db } from '../database/connection';
import { Refusal } from '../rules/refusal';
import { addOperator, listOperators, revokeOperator } from '../services/operator/accounts';
import { readDatabaseUrl } from '../settings';

const USAGE = 'Usage: npm run operator -- add <name> | revoke <name> | list';
const UNDEFINED_TABLE = '42P01';

function day(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

async function add(db: Db, name: string): Promise<void> {
  const token = await addOperator(db, name, new Date());
  console.error(`The token of ${name}. It is shown only this once:`);
  console.log(token);
}

async function revoke(db: Db, name: string): Promise<void> {
  await revokeOperator(db, name, new Date());
  console.log(`The token of ${name} no longer works.`);
}

async function list(db: Db): Promise<void> {
  const lines = (await listOperators(db)).map(
    ({ name, createdAt, revokedAt }) =>
      `${name}\tadded ${day(createdAt)}\t${revokedAt ? `revoked ${day(revokedAt)}` : 'active'}`,
  );
  console.log(lines.join('\n') || 'There is no operator yet.');
}

async function main([verb, ...words]: string[]): Promise<void> {
  const name = tidyLine(words.join(' '));
  const command = Object.entries(name ? { add, revoke } : { list }).find(
    ([key]) => key === verb,
  )?.[1];
  if (!command || name.startsWith('-')) throw new Error(USAGE);

  const db = connect(readDatabaseUrl(), () => undefined);
  await command(db, name).finally(() => db.pool.end());
}

function explain(error: NodeJS.ErrnoException): string {
  if (error instanceof Refusal) return error.explain('en').message;
  if (error.code === UNDEFINED_TABLE)
    return 'This database has no tables yet. Start the server once first.';
  if (error.code === 'ECONNREFUSED') return 'PostgreSQL is not answering at DATABASE_URL.';
  return error.message;
}

await main(process.argv.slice(2)).catch((error: Error) => {
  console.error(explain(error));
  process.exitCode = 1;
});
