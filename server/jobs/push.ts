/** Delivers queued pushes. The queue backs off between tries. */
import { deliverPush, PUSH_TASK } from '../services/push';
import type { Work } from './work';

export const pushWork: Work = { tasks: { [PUSH_TASK]: deliverPush } };
