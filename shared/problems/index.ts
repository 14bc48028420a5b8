/** Every refusal that the server can give, by code. */
import { accountProblems } from './account';
import { chatProblems } from './chat';
import { generalProblems } from './general';
import { matchesProblems } from './matches';
import { moneyProblems } from './money';
import { operatorProblems } from './operator';
import { placesProblems } from './places';
import { playersProblems } from './players';
import { profileProblems } from './profile';
import { safetyProblems } from './safety';
import { searchProblems } from './search';
import { signInProblems } from './signIn';
import { subscriptionProblems } from './subscription';

export const problems = {
  ...generalProblems,
  ...signInProblems,
  ...accountProblems,
  ...profileProblems,
  ...placesProblems,
  ...searchProblems,
  ...playersProblems,
  ...matchesProblems,
  ...moneyProblems,
  ...chatProblems,
  ...subscriptionProblems,
  ...safetyProblems,
  ...operatorProblems,
};

export type ProblemCode = keyof typeof problems;
