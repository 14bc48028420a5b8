/** Two server instances. Each has its own connection pool, payment adapter and clock offset. */
import { DAY } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import { devConfig } from '../../../dev/server/launch';
import { SWITCH_KEYS } from '../../../dev/standIns/money/switch';
import { createHyperswitch } from '../../../server/adapters/hyperswitch';
import { connect } from '../../../server/database/connection';
import { createLog } from '../../../server/log';
import { Refusal } from '../../../server/rules/refusal';

const CLOCK_OFFSETS_MS = { A: 0, B: 1500 };

class InjectedError extends Error {}

/** Replaces each function in `methods` with one that calls `intercept(callOriginal)`. */
function interceptMethods(methods, intercept) {
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      (...parameters) => intercept(() => method(...parameters)),
    ]),
  );
}

function createInstance(simulation, name) {
  const { clock, databaseUrl, faults, paymentSwitch, plantedFault, scheduler } = simulation;

  async function callDatabase(callOriginal) {
    const { crashed } = await scheduler.suspendActivity();
    if (crashed || faults.shouldInject('databaseError')) throw new InjectedError('database error');
    const result = await callOriginal();
    if (faults.shouldInject('databaseReplyLost')) throw new InjectedError('database reply lost');
    return result;
  }

  const { pool, ...queries } = connect(databaseUrl, (error) => simulation.errors.push(error));
  // Timeouts are injected. A real one would depend on how long an activity stays suspended.
  const options = { url: paymentSwitch.unreliableUrl, ...SWITCH_KEYS, timeoutMs: DAY };
  const { readWebhook, ...adapter } = createHyperswitch(options);
  const calls = { ...adapter, ...plantedFault.overrideAdapter?.(adapter) };

  const ctx = {
    db: {
      pool,
      ...interceptMethods(queries, (call) => scheduler.trackIo(() => callDatabase(call))),
    },
    ports: { payments: { readWebhook, ...interceptMethods(calls, scheduler.trackIo) } },
    clock: { now: () => later(clock.now(), CLOCK_OFFSETS_MS[name]) },
    config: devConfig('127.0.0.1', 0),
    log: createLog('silent'),
  };
  return { name, ctx };
}

export function startCluster(simulation) {
  const { errors, random, scheduler, trace } = simulation;
  const instances = Object.keys(CLOCK_OFFSETS_MS).map((name) => createInstance(simulation, name));

  return {
    /**
     * Starts `work(ctx)` on a random instance. It may finish in a later step, and then calls
     * `onSuccess(result)` or `onFailure({ crashed })`.
     */
    startWork(description, work, { onSuccess, onFailure } = {}) {
      const instance = random.pickItem(instances);
      const activity = { instance, label: `${instance.name}: ${description}`, crashed: false };
      trace.push(`  start ${activity.label}`);

      return scheduler.startActivity(activity, async () => {
        try {
          const result = await work(instance.ctx);
          if (activity.crashed) throw new InjectedError('crashed');
          onSuccess?.(result);
        } catch (error) {
          trace.push(`  failed ${activity.label}: ${activity.crashed ? 'crashed' : error.message}`);
          if (!isExpectedError(error)) errors.push(error);
          onFailure?.(activity);
        }
      });
    },

    stop: () => Promise.all(instances.map(({ ctx }) => ctx.db.pool.end())),
  };
}

function isExpectedError(error) {
  const isInjectedSwitchError = /^The switch answered 50[24] /.test(error.message);
  return error instanceof Refusal || error instanceof InjectedError || isInjectedSwitchError;
}
