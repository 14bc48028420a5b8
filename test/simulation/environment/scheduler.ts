/**
 * Runs activities (requests, jobs and sweeps) as coroutines, one at a time. An activity suspends
 * before each database call and on both legs of each call to the switch, so the seed alone decides
 * how activities interleave and where an instance crashes.
 */
import { EventEmitter, once } from 'node:events';
import { setImmediate } from 'node:timers/promises';

export function createScheduler({ faults, trace }) {
  const suspensions = [];
  const events = new EventEmitter();
  let runningIoCount = 0;
  let currentActivity;

  function decrementIoCount() {
    runningIoCount -= 1;
    if (runningIoCount === 0) events.emit('idle');
  }

  /** Resolves when every activity has either finished or suspended. */
  async function waitUntilIdle() {
    do {
      if (runningIoCount > 0) await once(events, 'idle');
      await setImmediate();
    } while (runningIoCount > 0);
  }

  function resumeOnce(suspension) {
    suspensions.splice(suspensions.indexOf(suspension), 1);
    currentActivity = suspension.activity;
    runningIoCount += 1;
    suspension.resolve(suspension.activity);
    return waitUntilIdle();
  }

  /** All I/O of a crashed activity fails, so it unwinds without any effect. */
  async function crashInstance(instance) {
    const findSuspension = () => suspensions.find((each) => each.activity.instance === instance);
    for (let next = findSuspension(); next; next = findSuspension()) {
      next.activity.crashed = true;
      await resumeOnce(next);
    }
  }

  /** Runs `activity` until it finishes, is preempted or crashes. */
  async function runActivity(activity) {
    const findSuspension = () => suspensions.findLast((each) => each.activity === activity);
    for (let next = findSuspension(); next; next = findSuspension()) {
      if (faults.shouldInject('preemption')) return;
      if (faults.shouldInject('crash')) return crashInstance(activity.instance);
      await resumeOnce(next);
    }
  }

  return {
    suspensions,

    /** Every I/O operation of an activity must run inside this. */
    async trackIo(operation) {
      runningIoCount += 1;
      try {
        return await operation();
      } finally {
        decrementIoCount();
      }
    },

    /** Called inside `trackIo`. Resolves with the current activity when it is resumed. */
    suspendActivity() {
      return new Promise((resolve) => {
        suspensions.push({ activity: currentActivity, resolve });
        decrementIoCount();
      });
    },

    /** `work` must not reject. */
    async startActivity(activity, work) {
      currentActivity = activity;
      void work();
      await waitUntilIdle();
      await runActivity(activity);
    },

    async resumeActivity(suspension) {
      trace.push(`  resume ${suspension.activity.label}`);
      await resumeOnce(suspension);
      await runActivity(suspension.activity);
    },

    async abortActivities() {
      while (suspensions.length > 0) await crashInstance(suspensions[0].activity.instance);
    },
  };
}
