/** The connection pool, with rows in camelCase and every statement prepared once. */
import { SECOND } from '@tamis/shared/constants/durations';
import pg from 'pg';
import type { Sql } from 'sql-template-tag';
import { IdempotentReleasePool } from './pool';

/** Runs statements, on the pool or inside a transaction. */
export interface Db {
  many<Row>(query: Sql): Promise<Row[]>;
  maybe<Row>(query: Sql): Promise<Row | undefined>;
  one<Row>(query: Sql): Promise<Row>;
  /** Gives the number of rows changed. */
  run(query: Sql): Promise<number>;
}

export interface Database extends Db {
  /** `work` runs again after a deadlock, so it must call no outside service. */
  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
  pool: pg.Pool;
}

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;
/** Includes one LISTEN connection per job queue. */
const DEFAULT_POOL_SIZE = 12;

const SESSION_SETTINGS = [
  // Every statement is short: JIT compilation takes far longer than execution.
  'jit=off',
  // PostgreSQL releases the locks of an unreachable host after 30 s instead of two hours.
  'tcp_keepalives_idle=15',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=3',
];

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const statements = new Map<string, { name: string; keys?: string[] }>();

function camelCase(column: string): string {
  return column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

function runningOn(client: pg.Pool | pg.PoolClient): Db {
  async function execute<Row>({ text, values }: Sql): Promise<{ rows: Row[]; count: number }> {
    const statement = statements.get(text) ?? { name: `tamis_${statements.size}` };
    statements.set(text, statement);
    const result = await client.query<unknown[]>({
      name: statement.name,
      text,
      values,
      rowMode: 'array',
    });
    const keys = (statement.keys ??= result.fields.map((field) => camelCase(field.name)));
    const rows = result.rows.map((cells) => {
      const row: Record<string, unknown> = {};
      keys.forEach((key, column) => (row[key] = cells[column]));
      return row as Row;
    });
    return { rows, count: result.rowCount ?? 0 };
  }

  return {
    many: async <Row>(query: Sql) => (await execute<Row>(query)).rows,
    maybe: async <Row>(query: Sql) => (await execute<Row>(query)).rows[0],
    async one<Row>(query: Sql) {
      const [row] = (await execute<Row>(query)).rows;
      if (row === undefined) throw new Error(`No row came from: ${query.text}`);
      return row;
    },
    run: async (query) => (await execute(query)).count,
  };
}

export function connect(
  url: string,
  onLostConnection: (error: Error) => void,
  poolSize = DEFAULT_POOL_SIZE,
): Database {
  const pool = new IdempotentReleasePool({
    connectionString: url,
    types,
    max: poolSize,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  });
  pool.on('error', onLostConnection);
  pool.on('connect', (client) => client.on('error', onLostConnection));

  async function transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    let rollbackFailed = false;
    try {
      for (let tries = 1; ; tries++) {
        try {
          await client.query('begin');
          const result = await work(runningOn(client));
          await client.query('commit');
          return result;
        } catch (error) {
          await client.query('rollback').catch(() => (rollbackFailed = true));
          const deadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK;
          if (!deadlocked || tries === DEADLOCK_TRIES) throw error;
        }
      }
    } finally {
      // `release(true)` destroys the connection instead of returning it to the pool.
      client.release(rollbackFailed);
    }
  }

  return { ...runningOn(pool), transaction, pool };
}
