/** The invariants of any input: no 5xx, and a rejection has a known code and writes nothing. */
import { contract } from '@tamis/shared/api';
import { problems } from '@tamis/shared/problems';
import { expect } from 'vitest';
import { sendRawRequest } from './http';

/** By error code, the table that counts the failed attempt towards a rate limit. */
const ATTEMPT_COUNTER_TABLES = {
  wrong_code: 'sign_in_codes',
  code_tries_used: 'sign_in_codes',
  address_undeliverable: 'sign_in_codes',
  receipt_invalid: 'receipt_tries',
  too_many_receipts: 'receipt_tries',
};

/** Node's HTTP parser sends this with no body, when the URL and headers exceed 16 kB. */
const HEADERS_TOO_LARGE = 431;

function expectErrorBody(route, { status, body }) {
  if (status === HEADERS_TOO_LARGE) return;
  if (typeof body === 'string') {
    expect(contract[route].document, `status ${status} without JSON`).toBe('text/html');
    expect(body).toContain('<html');
  } else {
    expect(problems[body.code].status).toBe(status);
    expect(body.message).toMatch(/\w/);
  }
}

/** Returns the response, extended with the `writtenTables` of the audited `server`. */
export async function sendAndCheckInvariants(server, route, rawRequest) {
  const response = await sendRawRequest(server, rawRequest);
  const writtenTables = await server.drainWriteLog();

  expect(response.status, JSON.stringify(response.body)).toBeLessThan(500);
  if (response.status >= 400) {
    expectErrorBody(route, response);
    const counterTable = ATTEMPT_COUNTER_TABLES[response.body.code];
    expect(writtenTables.filter((table) => table !== counterTable)).toEqual([]);
  }
  return { ...response, writtenTables };
}
