/** One handler for each route of the contract. */
import type { Contract } from '@tamis/shared/api';
import type { Handlers } from './handler';
import { accountRoutes } from './account';
import { chatRoutes } from './chat';
import { matchesRoutes } from './matches';
import { moneyRoutes } from './money';
import { operatorRoutes } from './operator';
import { placesRoutes } from './places';
import { playersRoutes } from './players';
import { profileRoutes } from './profile';
import { pushRoutes } from './push';
import { safetyRoutes } from './safety';
import { searchRoutes } from './search';
import { signInRoutes } from './signIn';
import { subscriptionRoutes } from './subscription';
import { systemRoutes } from './system';

export const handlers: Handlers<Contract> = {
  ...systemRoutes,
  ...signInRoutes,
  ...accountRoutes,
  ...profileRoutes,
  ...placesRoutes,
  ...searchRoutes,
  ...playersRoutes,
  ...matchesRoutes,
  ...moneyRoutes,
  ...chatRoutes,
  ...pushRoutes,
  ...subscriptionRoutes,
  ...safetyRoutes,
  ...operatorRoutes,
};
