/** Stores the pushes that the stand-in services deliver, and injects delivery faults. */
import sql from 'sql-template-tag';
import type { Db } from '../../../server/database/connection';

export interface DeliveredPush {
  token: string;
  title: string;
  body: string;
  data: unknown;
}

export type Fault = 'uninstalled' | 'bad_token' | 'expired_credentials' | 'throttled' | 'outage';

export interface Devices {
  /** Makes the next push to `token` fail with `fault`. */
  failNext(token: string, fault: Fault): void;
  deliver(push: DeliveredPush): Promise<Fault | undefined>;
}

export function createDevices(db: Db): Devices {
  const faults = new Map<string, Fault>();
  return {
    failNext: (token, fault) => void faults.set(token, fault),
    async deliver({ token, title, body, data }) {
      const fault = faults.get(token);
      if (faults.delete(token)) return fault;
      await db.run(sql`
        insert into dev.pushes (token, title, body, data)
        values (${token}, ${title}, ${body}, ${JSON.stringify(data)})`);
    },
  };
}

/** Newest first: all the pushes to `token`, or without it the latest 50. */
export function readPushes(db: Db, token?: string): Promise<DeliveredPush[]> {
  return db.many(
    token === undefined
      ? sql`select token, title, body, data from dev.pushes order by id desc limit 50`
      : sql`select token, title, body, data from dev.pushes where token = ${token} order by id desc`,
  );
}
