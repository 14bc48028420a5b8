/** HTTP calls to the switch, and what its errors mean. */
import { z } from 'zod';

interface Connection {
  url: string;
  apiKey: string;
  timeoutMs: number;
}

export type Call = (
  route: `${'GET' | 'POST' | 'DELETE'} /${string}`,
  body?: object,
  headers?: Record<string, string>,
) => Promise<unknown>;

const ALREADY_EXISTS = 'HE_01';
export const NOT_FOUND = 'HE_02';
const BUSY = 'HE_00';

const failure = z.object({ error: z.object({ code: z.string() }) });

/** The switch's own message is left out, since it can quote the request. */
class SwitchError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`The switch answered ${status} ${code}.`);
  }
}

export function createCall({ url, apiKey, timeoutMs }: Connection): Call {
  return async (route, body, headers) => {
    const [method, path] = route.split(' ');
    const response = await fetch(`${url.replace(/\/$/, '')}${path}`, {
      method,
      headers: { 'api-key': apiKey, 'content-type': 'application/json', ...headers },
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.ok) return response.json();
    const answer: unknown = await response.json().catch(() => undefined);
    throw new SwitchError(response.status, failure.safeParse(answer).data?.error.code ?? BUSY);
  };
}

/** For `catch`: turns this one error of the switch into null. */
export function nullOn(code: string): (error: unknown) => null {
  return (error) => {
    if (error instanceof SwitchError && error.code === code) return null;
    throw error;
  };
}

/** The switch understood the request and will not carry it out, now or later. */
export function isRefusal(error: unknown): boolean {
  return (
    error instanceof SwitchError &&
    [400, 404, 422].includes(error.status) &&
    ![BUSY, ALREADY_EXISTS].includes(error.code)
  );
}

/**
 * A repeat is an error there, never a replay, so after any error the truth is read by id. Gives
 * null when the request was refused and left no record.
 */
export async function orReadBack<State>(
  request: Promise<State>,
  read: () => Promise<State | null>,
): Promise<State | null> {
  try {
    return await request;
  } catch (error) {
    const state = await read();
    if (state === null && !isRefusal(error)) throw error;
    return state;
  }
}
