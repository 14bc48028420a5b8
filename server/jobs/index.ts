/** All the background work, by name. */
import type { TaskName } from '../database/queries/queue';
import { matchesWork } from './matches';
import { moneyWork } from './money';
import { operatorWork } from './operator';
import { playersWork } from './players';
import { pushWork } from './push';
import { searchWork } from './search';
import { signInWork } from './signIn';
import { subscriptionWork } from './subscription';
import type { Duty, Task } from './work';

const all = [
  matchesWork,
  moneyWork,
  operatorWork,
  playersWork,
  pushWork,
  searchWork,
  signInWork,
  subscriptionWork,
];

export const tasks = new Map(
  all.flatMap((work) => Object.entries(work.tasks ?? {}) as [TaskName, Task][]),
);
export const duties = new Map<string, Duty>(
  all.flatMap((work) => Object.entries(work.duties ?? {})),
);
