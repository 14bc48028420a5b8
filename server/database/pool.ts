/**
 * A pool whose `release` callback is idempotent. graphile-worker calls it twice when its LISTEN
 * statement fails during `stop()`, and pg's error for that would be an unhandled rejection.
 */
import pg from 'pg';

type ConnectCallback = Parameters<pg.Pool['connect']>[0];

export class IdempotentReleasePool extends pg.Pool {
  override connect(): Promise<pg.PoolClient>;
  override connect(callback: ConnectCallback): void;
  override connect(callback?: ConnectCallback): Promise<pg.PoolClient> | void {
    if (!callback) return super.connect();
    super.connect((error, client, release) => {
      let checkedOut = client !== undefined;
      callback(error, client, (destroy: unknown) => {
        if (checkedOut) release(destroy);
        checkedOut = false;
      });
    });
  }
}
