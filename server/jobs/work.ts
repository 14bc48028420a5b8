/** The two kinds of work that happen with nobody calling. */
import type { TaskName } from '../database/queries/queue';
import type { Context } from '../services/context';

/** Handles a queued job. When it throws, the queue tries again later. */
export type Task = (ctx: Context, payload: never) => Promise<void>;

/** Work that falls due by the clock. Several processes may run one duty at the same time. */
export interface Duty {
  /** When the earliest piece falls due. It is asked every few seconds, so it reads an index. */
  nextDue: (ctx: Context) => Promise<Date | null>;
  /** Does a bounded share of what is due now, which moves `nextDue` on. */
  run: (ctx: Context) => Promise<void>;
}

export interface Work {
  tasks?: Partial<Record<TaskName, Task>>;
  duties?: Record<string, Duty>;
}
