/** Calls the server by the contract's route names, with the bearer token and one shared refresh. */
import type { Contract, Route, RouteInput, RouteOutput } from '@tamis/shared/api';
import type { Tokens } from '@tamis/shared/api/signIn';
import { SECOND } from '@tamis/shared/constants/durations';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { currentLocale } from '../i18n';
import { createStore, type Store } from '../utils/store';
import { toApiError } from './errors';
import type { Session } from './session';

export const TIME_OUT = 15 * SECOND;
/** The Date header counts whole seconds, so a smaller change in the lead is noise. */
const CLOCK_TOLERANCE = 5 * SECOND;

export type Input<R extends Route> = RouteInput<R> &
  (Contract[R] extends { encoding: 'photo' } ? { body: FormData } : unknown);
export type Output<R extends Route> = Contract[R] extends { document: string }
  ? string
  : RouteOutput<R>;

export interface Client {
  /** Rejects with an `ApiError`. */
  call: <R extends Route>(route: R, input: Input<R>, signal?: AbortSignal) => Promise<Output<R>>;
  /** Replaces an access token that the server turned down, unless that is already done. */
  refresh: (refusedToken: string) => Promise<void>;
  /** Whether the last call got an answer of any kind. */
  reachable: Store<boolean>;
  /** How far the server's clock is ahead of the device's, in milliseconds. */
  clockLead: Store<number>;
}

function toRequest(
  route: Route,
  input: { params?: object; query?: object; body?: unknown },
): AxiosRequestConfig {
  const [method, path] = route.split(' ') as [string, string];
  const params = input.params as Record<string, string | number>;
  const url = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  return { method, url, params: input.query, data: input.body };
}

export function createClient(baseURL: string, session: Session): Client {
  const http = axios.create({ baseURL, timeout: TIME_OUT });
  const reachable = createStore(true);
  const clockLead = createStore(0);
  let refreshing: Promise<void> | undefined;

  function observe(response: AxiosResponse | undefined): void {
    reachable.set(response !== undefined);
    const lead = Date.parse(String(response?.headers.date)) - Date.now();
    if (Math.abs(lead - clockLead.get()) > CLOCK_TOLERANCE) clockLead.set(lead);
  }

  async function send<Answer>(request: AxiosRequestConfig, token?: string): Promise<Answer> {
    const headers = {
      'Accept-Language': currentLocale(),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(request.data instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
    };
    try {
      const response = await http.request<Answer>({ ...request, headers });
      observe(response);
      return response.data;
    } catch (error) {
      if (!isCancel(error) && isAxiosError(error)) observe(error.response);
      throw toApiError(error);
    }
  }

  async function rotate(old: Tokens): Promise<void> {
    const body = { refreshToken: old.refreshToken };
    try {
      const fresh = await send<Tokens>(toRequest('POST /auth/refresh', { body }));
      if (session.tokens.get() === old) await session.save(fresh);
    } catch (error) {
      // Only the server's own no ends a sign-in: a time-out or an outage does not.
      if (toApiError(error).status === 401 && session.tokens.get() === old) await session.end();
      throw error;
    }
  }

  async function refresh(refusedToken: string): Promise<void> {
    const tokens = session.tokens.get();
    if (tokens?.accessToken !== refusedToken) return;
    await (refreshing ??= rotate(tokens).finally(() => (refreshing = undefined)));
  }

  async function call<R extends Route>(
    route: R,
    input: Input<R>,
    signal?: AbortSignal,
  ): Promise<Output<R>> {
    const request = { ...toRequest(route, input), signal };
    const token = session.tokens.get()?.accessToken;
    try {
      return await send(request, token);
    } catch (error) {
      if (!token || toApiError(error).status !== 401) throw error;
      await refresh(token);
      return send(request, session.tokens.get()?.accessToken);
    }
  }

  return { call, refresh, reachable, clockLead };
}
