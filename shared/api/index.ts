/** The whole HTTP contract. The server validates by it; the app imports its types alone. */
import { accountApi } from './account';
import { chatApi } from './chat';
import { matchesApi } from './matches';
import { moneyApi } from './money';
import { operatorApi } from './operator';
import { placesApi } from './places';
import { playersApi } from './players';
import { profileApi } from './profile';
import { pushApi } from './push';
import { safetyApi } from './safety';
import { searchApi } from './search';
import { signInApi } from './signIn';
import { subscriptionApi } from './subscription';
import { systemApi } from './system';
import type { Wire } from './endpoint';

export const contract = {
  ...systemApi,
  ...signInApi,
  ...accountApi,
  ...profileApi,
  ...placesApi,
  ...searchApi,
  ...playersApi,
  ...matchesApi,
  ...moneyApi,
  ...chatApi,
  ...pushApi,
  ...subscriptionApi,
  ...safetyApi,
  ...operatorApi,
};

export type Contract = typeof contract;
export type Route = keyof Contract;

/** What a caller sends: those of `params`, `query` and `body` that the route declares. */
export type RouteInput<R extends Route> = {
  [Part in keyof Contract[R] & ('params' | 'query' | 'body')]: Wire<Contract[R][Part]>;
};

export type RouteOutput<R extends Route> = Contract[R] extends { response: infer Schema }
  ? Wire<Schema>
  : undefined;
