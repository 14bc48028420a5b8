import { contract } from '@tamis/shared/api';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { writeCursor } from '../../server/rules/paging';
import { ROUTE_RULES } from './rules';
import { useAuditedServer } from './support/auditedServer';
import { applyMutation, assertForMutations, listRouteFields } from './support/fieldMutations';
import { createSubscriber, useContractWorld } from './support/fixture';
import { getFuzzOptions } from './support/fuzzOptions';
import { encodeRequest, sendRequest } from './support/http';
import { sendAndCheckInvariants } from './support/invariants';
import { REQUEST_CORRUPTIONS } from './support/requestCorruptions';

const world = useContractWorld();
const server = useAuditedServer(world);

const paginatedRules = ROUTE_RULES.filter(({ route }) => contract[route].query?.shape.cursor);

function modifiesCaller({ route, access }) {
  return ['account', 'member', 'player'].includes(access) && !route.startsWith('GET');
}

/** A route that modifies its caller gets a new one, so that tests stay independent. */
async function buildValidCall(rule) {
  // An accepted mutation such as `block: true` would prevent the pair's next match.
  await world.db.run(sql`delete from blocks`);
  const caller = modifiesCaller(rule)
    ? await createSubscriber(world)
    : world.callers[rule.allowedCallers[0]];
  return { caller, request: await rule.buildRequest(world, caller) };
}

/** The client throws if a stored value makes a later response fail or violate the contract. */
async function assertAccountIsReadable(player) {
  const { profile } = await player.get('/me/export');
  await player.get(`/suggestions?sport=${profile.levels[0].sport}`);
}

describe('a request with one mutated field causes no 5xx and no partial write', () => {
  const rules = ROUTE_RULES.filter(({ route }) => listRouteFields(route).length > 0);

  test.each(rules)('$route', async (rule) => {
    const options = { runsPerField: 3, seedOffset: rules.indexOf(rule) };
    let validCall;

    await assertForMutations(listRouteFields(rule.route), options, async (mutation) => {
      validCall ??= await buildValidCall(rule);
      const { caller, request } = validCall;
      const mutated = encodeRequest(
        rule.route,
        applyMutation(request, mutation, caller.id),
        caller,
      );
      const { writtenTables } = await sendAndCheckInvariants(server, rule.route, mutated);

      if (writtenTables.length > 0) {
        validCall = undefined;
        if (modifiesCaller(rule)) await assertAccountIsReadable(caller);
      }
    });
  });
});

describe('a request with a corrupt URL, header or body causes no 5xx and no partial write', () => {
  const corruptionNames = Object.keys(REQUEST_CORRUPTIONS);
  /** One route per encoding gets every corruption. The others get a random sample. */
  const EXHAUSTIVE_ROUTES = [
    'GET /players/:id/quote',
    'POST /matches/:id/statement',
    'POST /auth/oauth/callback',
    'POST /payments/webhook',
  ];

  test.each(ROUTE_RULES)('$route', async (rule) => {
    const { caller, request } = await buildValidCall(rule);
    const validRequest = encodeRequest(rule.route, request, caller);
    const examples = EXHAUSTIVE_ROUTES.includes(rule.route) ? corruptionNames : ['truncated body'];

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...corruptionNames), async (name) => {
        const corrupted = REQUEST_CORRUPTIONS[name](validRequest);
        const headers = { ...corrupted.headers, ...request.signBody?.(corrupted.body) };
        await sendAndCheckInvariants(server, rule.route, { ...corrupted, headers });
      }),
      getFuzzOptions({ runCount: 3, examples, seedOffset: ROUTE_RULES.indexOf(rule) }),
    );
  });
});

describe('a cursor with one mutated key is accepted, or rejected as invalid_cursor', () => {
  const UUID = { value: '00000000-0000-0000-0000-000000000001', schema: { format: 'uuid' } };
  const INSTANT = { value: '2027-03-01T08:00:00Z', schema: { format: 'date-time' } };
  const INTEGER = { value: 1, schema: { type: 'integer' } };
  const BOOLEAN = { value: true, schema: { type: 'boolean' } };
  const STRING = { value: 'a', schema: { type: 'string' } };
  const CURSOR_LAYOUTS = {
    'GET /discover': [BOOLEAN, INTEGER, UUID],
    'GET /matches': [INTEGER, INSTANT, UUID],
    'GET /matches/:id/messages': { after: INTEGER, before: INTEGER },
    'GET /chats': [INSTANT, UUID],
    'GET /me/blocks': [INSTANT, UUID],
    'GET /wallet/transactions': [INSTANT, STRING],
    'GET /admin/disputes': [INSTANT, UUID],
    'GET /admin/money': [INSTANT, UUID],
    'GET /admin/reports': [UUID],
    'GET /admin/actions': [INTEGER],
  };

  test.each(paginatedRules)('$route', async (rule) => {
    const layout = CURSOR_LAYOUTS[rule.route];
    expect(layout, 'the route needs an entry in CURSOR_LAYOUTS').toBeDefined();
    const validKeys = Array.isArray(layout) ? [] : {};
    const fields = [];
    for (const [key, { value, schema }] of Object.entries(layout)) {
      validKeys[key] = value;
      fields.push({ path: [key], schema });
    }

    const { caller, request } = await buildValidCall(rule);
    async function getOutcome(cursorKeys) {
      const query = { ...request.query, cursor: writeCursor(cursorKeys) };
      const rawRequest = encodeRequest(rule.route, { ...request, query }, caller);
      return (await sendAndCheckInvariants(server, rule.route, rawRequest)).outcome;
    }

    expect(await getOutcome(validKeys), 'the layout must match the route’s cursor').toBe('ok');
    await assertForMutations(fields, { runsPerField: 6 }, async (mutation) => {
      const outcome = await getOutcome(applyMutation(validKeys, mutation, caller.id));
      expect(outcome).toBeOneOf(['ok', '400 invalid_cursor']);
    });
  });
});

test.each(paginatedRules)('$route accepts an empty cursor as the first page', async (rule) => {
  const { caller, request } = await buildValidCall(rule);
  const query = { ...request.query, cursor: '' };
  expect((await sendRequest(server, rule.route, { ...request, query }, caller)).outcome).toBe('ok');
});

test('no job that the accepted requests enqueued has failed', async () => {
  await world.advance();
  const failedJobs = await world.db.many(sql`
    select task_identifier, last_error from queued_jobs where last_error is not null`);
  expect(failedJobs).toEqual([]);
});
