/** With one external service down or hanging, everything else keeps working. */
import sql from 'sql-template-tag';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { fileWorld } from '../support/fileWorld';
import { skipRetryDelays } from '../support/jobs';
import { challenge, pair } from '../support/matches';
import { pay, switchBooks } from '../support/money';
import { newEmail } from '../support/signIn';
import { chatting } from '../support/socket';

/** More than the workers of all queues together, and more than the pool's connections. */
const BACKLOG_SIZE = 17;
const POLL_OPTIONS = { timeout: 30_000 };

const world = fileWorld();

/** Each `prepare…Job` returns a request that enqueues one job, and a check of the job's effect. */
async function prepareMailJob() {
  const [operator, player] = [await world.operator(), await world.player()];
  return {
    enqueue: () => operator.post(`/admin/players/${player.id}/suspend`, { note: 'Spam.' }),
    isComplete: async () => (await world.nobody.get(`/dev/mail?to=${player.email}`)).length === 1,
  };
}

async function preparePushJob() {
  const [sender, receiver] = [await world.player(), await world.player()];
  const token = receiver.id;
  await receiver.post('/me/push-token', { token, platform: 'ios' });
  return {
    enqueue: () => challenge(world, sender, receiver),
    isComplete: async () => (await world.nobody.get(`/dev/pushes?token=${token}`)).length === 1,
  };
}

async function preparePaymentJob() {
  const { challenger, slicer } = await pair(world);
  const { id } = await challenge(world, challenger, slicer);
  await pay(challenger, id);
  return {
    enqueue: () => slicer.post(`/matches/${id}/decline`),
    isComplete: async () => (await switchBooks(world, id)).payments[0].status === 'cancelled',
  };
}

const SERVICES = {
  mail: { prepareJob: prepareMailJob, getPort: (ports) => ports.mail, methods: ['send'] },
  push: { prepareJob: preparePushJob, getPort: (ports) => ports.push.ios, methods: ['send'] },
  payments: {
    prepareJob: preparePaymentJob,
    getPort: (ports) => ports.payments,
    methods: ['placeHold', 'readHold', 'release'],
  },
};

/** Replaces the port's methods, so a `hanging` call has no timeout: it lasts until `end()`. */
function startOutage(serviceName, mode) {
  const { getPort, methods } = SERVICES[serviceName];
  let resolveEnded;
  const ended = new Promise((resolve) => (resolveEnded = resolve));
  const failCall = vi.fn(async () => {
    if (mode === 'hanging') await ended;
    throw new Error(`Injected failure: ${serviceName} is ${mode}`);
  });
  const spies = methods.map((method) =>
    vi.spyOn(getPort(world.ctx.ports), method).mockImplementation(failCall),
  );

  return {
    waitForCalls: (count) => vi.waitUntil(() => failCall.mock.calls.length >= count, POLL_OPTIONS),
    end() {
      for (const spy of spies) spy.mockRestore();
      resolveEnded();
    },
  };
}

describe.each([
  ['mail', 'down'],
  ['mail', 'hanging'],
  ['push', 'down'],
  ['push', 'hanging'],
  ['payments', 'down'],
  ['payments', 'hanging'],
])('with %s %s and a backlog of its jobs', (serviceName, mode) => {
  const otherServiceNames = Object.keys(SERVICES).filter((name) => name !== serviceName);
  let backlog;
  let outage;

  beforeAll(async () => {
    backlog = await Promise.all(
      Array.from({ length: BACKLOG_SIZE }, SERVICES[serviceName].prepareJob),
    );
    await world.advance();
    outage = startOutage(serviceName, mode);
    await Promise.all(backlog.map((job) => job.enqueue()));
    await outage.waitForCalls(1);
  });
  afterAll(() => outage.end());

  test.each(otherServiceNames)('a %s job completes', async (name) => {
    const job = await SERVICES[name].prepareJob();
    await job.enqueue();
    await expect.poll(job.isComplete, POLL_OPTIONS).toBe(true);
  });

  test('a chat message is delivered', async () => {
    const { a: sender, b: recipient, matchId } = await chatting(world);
    await sender.say(matchId, 'Hello');
    expect(await recipient.next({ type: 'message' })).toMatchObject({ body: 'Hello' });
  });

  test('the backlog completes after the outage', async () => {
    outage.end();
    await world.advance({ minutes: 1 });
    await skipRetryDelays(world.db);
    await world.advance();

    expect(await Promise.all(backlog.map((job) => job.isComplete()))).not.toContain(false);
    expect(await world.db.many(sql`select * from queued_jobs`)).toEqual([]);
  });
});

describe('requests that wait for a hanging service hold no database connection', () => {
  test('sign-in codes, which wait for mail', async () => {
    const player = await world.player();
    const errorLog = vi.spyOn(world.ctx.log, 'error').mockReturnValue(undefined);
    onTestFinished(() => errorLog.mockRestore());
    const outage = startOutage('mail', 'hanging');
    const blockedRequests = Array.from({ length: BACKLOG_SIZE }, () =>
      world.nobody.try.post('/auth/email/start', { email: newEmail() }),
    );
    onTestFinished(async () => {
      outage.end();
      await Promise.all(blockedRequests);
    });

    await outage.waitForCalls(BACKLOG_SIZE);

    expect((await player.try.get('/discover?sport=tennis')).status).toBe(200);
  });

  test('card authorizations, which wait for the switch', async () => {
    const { challenger, slicer } = await pair(world);
    const { id } = await challenge(world, challenger, slicer);
    await challenger.post(`/matches/${id}/authorize`);
    const outage = startOutage('payments', 'hanging');
    const blockedRequests = Array.from({ length: BACKLOG_SIZE }, () =>
      challenger.try.post(`/matches/${id}/authorize`),
    );
    onTestFinished(async () => {
      outage.end();
      await Promise.all(blockedRequests);
    });

    await outage.waitForCalls(BACKLOG_SIZE);

    expect((await challenger.try.get('/wallet')).status).toBe(200);
  });
});
