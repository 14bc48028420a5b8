import { contract } from '@tamis/shared/api';
import { beforeAll, describe, expect, test } from 'vitest';
import { PARIS_15 } from '../support/players';
import { ROUTE_RULES } from './rules';
import { useAuditedServer } from './support/auditedServer';
import { useContractWorld } from './support/fixture';
import { sendRequest } from './support/http';
import { findPrivateData } from './support/privateData';

const world = useContractWorld();
const server = useAuditedServer(world);

/** These return the coordinates of towns, which are public and not on the grid. */
const GAZETTEER_ROUTES = ['GET /geo/resolve', 'GET /geo/around'];

function listMountedRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? listMountedRoutes(handle) : [];
  });
}

/** The denied callers go first, and send the same request as the first allowed caller. */
async function callAsEveryCaller({ route, buildRequest, allowedCallers, deniedCallers }) {
  const { callers } = world;
  const [firstAllowed, ...otherAllowed] = allowedCallers;
  const responses = {};

  const sharedRequest = await buildRequest(world, callers[firstAllowed]);
  await server.drainWriteLog();
  for (const name of deniedCallers)
    responses[name] = await sendRequest(server, route, sharedRequest, callers[name]);
  const deniedWrites = await server.drainWriteLog();
  responses[firstAllowed] = await sendRequest(server, route, sharedRequest, callers[firstAllowed]);

  for (const name of otherAllowed) {
    const request = await buildRequest(world, callers[name]);
    responses[name] = await sendRequest(server, route, request, callers[name]);
  }
  return { responses, deniedWrites };
}

describe('route coverage', () => {
  test('every route of the contract has one rule, with the same access', () => {
    const declared = Object.entries(contract).map(([route, { access }]) => `${route}: ${access}`);
    const covered = ROUTE_RULES.map(({ route, access }) => `${route}: ${access}`);
    expect(covered.sort()).toEqual(declared.sort());
  });

  test('the application mounts exactly the routes of the contract', () => {
    expect(listMountedRoutes(server.app.router).sort()).toEqual(Object.keys(contract).sort());
  });

  test.each(['GET /dev', 'GET /dev/logins', 'POST /dev/clock', 'GET /metrics'])(
    '%s is not served',
    async (route) => {
      expect((await sendRequest(server, route, {})).outcome).toBe('404 not_found');
    },
  );
});

describe('the detectors', () => {
  test('the write log names the table that a request updates', async () => {
    await sendRequest(server, 'PATCH /me', { body: { radiusKm: 7 } }, await world.player());
    expect(await server.drainWriteLog()).toContain('users');
  });

  test('findPrivateData reports another player’s email, phone number and payment id', async () => {
    const { challenger, slicer } = world.callers;
    const payload = [challenger.email, challenger.phone, world.disputedMatch.paymentIntentId];
    expect(await findPrivateData(world, payload, slicer.id)).toHaveLength(3);
  });

  test('findPrivateData reports a position finer than the grid', async () => {
    const found = await findPrivateData(world, { items: [{ pin: PARIS_15 }] });
    expect(found).toEqual([PARIS_15.lat, PARIS_15.lng]);
  });
});

describe.each(ROUTE_RULES)('$route', (rule) => {
  const responseSchema = contract[rule.route].response;
  let responses;
  let deniedWrites;

  beforeAll(async () => {
    ({ responses, deniedWrites } = await callAsEveryCaller(rule));
  });

  test('gives each kind of caller the outcome of its rule', () => {
    const outcomes = Object.entries(responses).map(([name, { outcome }]) => [name, outcome]);
    expect(Object.fromEntries(outcomes)).toEqual(rule.outcomes);
  });

  if (rule.deniedCallers.length > 0) {
    test('writes nothing for a denied caller', () => {
      expect(deniedWrites).toEqual([]);
    });
  }

  if (responseSchema) {
    test('returns only the fields of its response schema', () => {
      for (const name of rule.allowedCallers) {
        const { body } = responses[name];
        expect(body, name).toEqual(JSON.parse(JSON.stringify(responseSchema.parse(body))));
      }
    });
  }

  if (rule.access !== 'operator' && !GAZETTEER_ROUTES.includes(rule.route)) {
    test('returns no private data of another player', async () => {
      for (const [name, { body }] of Object.entries(responses)) {
        // The reader of a sign-in response is the user who has just signed in.
        const readerId = body.accessToken && body.user ? body.user.id : world.callers[name].id;
        expect(await findPrivateData(world, body, readerId), name).toEqual([]);
      }
    });
  }
});
