/**
 * The production API and socket on a world's database, with triggers that log their committed
 * writes. The triggers filter on application_name, so set-up, jobs and webhooks are not logged.
 */
import { once } from 'node:events';
import { createServer } from 'node:http';
import sql from 'sql-template-tag';
import { afterAll, beforeAll } from 'vitest';
import { listen } from '../../../dev/network';
import { buildApp } from '../../../server/app';
import { connect } from '../../../server/database/connection';
import { startRealtime } from '../../../server/realtime';

const APPLICATION_NAME = 'audited_server';

// Authentication updates users.last_active_at before validation, so the comparison omits it.
const INSTALL_AUDIT_TRIGGERS = `
  create schema audit;
  create unlogged table audit.writes (table_name text);

  create function audit.log_write() returns trigger language plpgsql as $$ begin
    if to_jsonb(old) - 'last_active_at' is distinct from to_jsonb(new) - 'last_active_at' then
      insert into audit.writes values (tg_relid::regclass);
    end if;
    return null;
  end $$;

  do $$ declare table_name text; begin
    for table_name in select format('%I.%I', schemaname, tablename) from pg_tables
                      where schemaname not in ('pg_catalog', 'information_schema', 'audit') loop
      execute format(
        'create trigger log_write after insert or update or delete on %s for each row
         when (current_setting(%L) = %L) execute function audit.log_write()',
        table_name, 'application_name', '${APPLICATION_NAME}');
    end loop;
  end $$`;

async function startAuditedServer(world) {
  await world.db.pool.query(INSTALL_AUDIT_TRIGGERS);
  const databaseUrl = new URL(world.databaseUrl);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);

  const db = connect(databaseUrl.href, (err) => world.ctx.log.warn({ err }, 'connection lost'));
  const ctx = { ...world.ctx, db };
  const app = buildApp(ctx);
  const http = createServer(app);
  const stopRealtime = await startRealtime(ctx, http);

  return {
    app,
    url: `http://127.0.0.1:${await listen(http)}`,

    /** Returns the names of the tables written since the previous call, and clears the log. */
    async drainWriteLog() {
      const rows = await world.db.many(sql`delete from audit.writes returning table_name`);
      return [...new Set(rows.map((row) => row.tableName))];
    },

    async stop() {
      await stopRealtime();
      http.close().closeAllConnections();
      await once(http, 'close');
      await db.pool.end();
    },
  };
}

/** Registers the hooks that run one audited server for the test file. */
export function useAuditedServer(world) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startAuditedServer(world));
  });
  afterAll(() => server.stop?.());
  return server;
}
