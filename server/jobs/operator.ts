/** Mails a player an operator's decision. */
import { DECISION_MAIL_TASK, mailDecision } from '../services/operator/announce';
import type { Work } from './work';

export const operatorWork: Work = { tasks: { [DECISION_MAIL_TASK]: mailDecision } };
