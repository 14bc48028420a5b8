import { describe, expect, test } from 'vitest';
import { fileWorld } from '../../support/fileWorld';
import { advanceToStart, challenge, challengeBody, matchIn, pair } from '../../support/matches';
import {
  CARDS,
  pay,
  postForm,
  setUpPayouts,
  switchStatuses,
  walletLines,
} from '../../support/money';
import { pushInbox } from '../../support/pushes';

const world = fileWorld();

async function draft(players, body) {
  const { challenger, slicer } = players ?? (await pair(world));
  const match = await challenge(world, challenger, slicer, body);
  const path = `/matches/${match.id}`;
  return {
    challenger,
    slicer,
    match,
    path,
    authorize: async (sent) => (await challenger.try.post(`${path}/authorize`, sent)).body,
    read: () => challenger.get(path),
    payments: async () => (await switchStatuses(world, match.id)).payments,
  };
}

async function accepted(card, days = 2) {
  const made = await draft(undefined, { startAt: world.in({ days }) });
  await pay(made.challenger, made.match.id, card);
  await made.slicer.post(`${made.path}/accept`);
  return made;
}

async function play({ challenger, slicer, match, path }) {
  await advanceToStart(world, match, { hours: 1 });
  for (const player of [challenger, slicer])
    await player.post(`${path}/result`, { result: 'played' });
  await world.advance();
}

/** The first answer is `pending` if the webhook for the previous page started the new hold. */
async function chooseCard(authorize, card) {
  await authorize({ card });
  return authorize();
}

describe('authorizing', () => {
  test('the card page serves the first match, and the saved card the next', async () => {
    const first = await draft();
    const page = await first.authorize();
    expect(page.status).toBe('requires_action');
    expect(await first.authorize()).toEqual(page);

    await postForm(page.url, { card: '4242 4242 4242 4242' });
    expect(await first.authorize()).toEqual({ status: 'authorized' });
    expect(await first.read()).toMatchObject({ state: 'proposed', funding: 'held' });
    expect(await walletLines(first.challenger)).toEqual(['charge 1000 pending held']);
    expect(await walletLines(first.slicer)).toEqual([]);

    expect(await (await draft(first)).authorize()).toEqual({ status: 'authorized' });
    expect(await first.challenger.get('/me/card')).toEqual({
      card: { brand: 'Visa', last4: '4242' },
      heldMatches: 2,
    });
  });

  test('a refused card is a 402 once, sends nothing, and leads to a new card page', async () => {
    const { challenger, path, authorize, read, payments } = await draft();
    await postForm((await authorize()).url, { card: CARDS.refused });
    expect(await challenger.try.post(`${path}/authorize`)).toMatchObject({
      status: 402,
      body: { message: 'Payment declined — try another card' },
    });
    expect((await read()).state).toBe('draft');

    await postForm((await authorize()).url, { card: CARDS.holds });
    expect(await authorize()).toEqual({ status: 'authorized' });
    expect(await payments()).toEqual(['failed', 'requires_capture']);
  });

  test('after the saved card fails the bank’s check, the card page follows', async () => {
    const { authorize } = await draft(await accepted(CARDS.bankCheck));
    await postForm((await authorize()).url, { answer: 'reject' });
    expect((await authorize()).code).toBe('payment_declined');
    expect((await authorize()).url).toContain('/card/');
  });

  test('choosing a card closes the page that was left open, and checking starts nothing', async () => {
    const { challenger, path, authorize, payments } = await draft(await accepted());
    expect(await challenger.post(`${path}/authorize/check`)).toEqual({ status: 'none' });
    const page = await authorize({ card: 'new' });
    expect(await chooseCard(authorize, 'saved')).toEqual({ status: 'authorized' });
    await postForm(page.url, { card: CARDS.holds });
    expect(await payments()).toEqual(['cancelled', 'requires_capture']);
  });

  test('the card page leads back to the app, and nowhere else', async () => {
    const { authorize } = await draft();
    expect((await authorize({ returnUrl: 'https://elsewhere.test' })).code).toBe(
      'foreign_return_url',
    );
    const { url } = await authorize({ returnUrl: 'tamis://back-to-app' });
    const ours = (await postForm(url, { card: CARDS.holds })).headers.get('location');
    expect((await world.nobody.try.get(ours)).headers.get('location')).toBe('tamis://back-to-app');
  });

  test('twenty calls at once place one hold', async () => {
    const { authorize, payments } = await draft(await accepted());
    const answers = await Promise.all(Array.from({ length: 20 }, () => authorize()));
    expect(answers).toEqual(Array(20).fill({ status: 'authorized' }));
    expect(await payments()).toEqual(['requires_capture']);
  });

  test('a match takes ten tries an hour', async () => {
    const { authorize } = await draft();
    for (let tries = 0; tries < 10; tries++)
      expect((await chooseCard(authorize, 'new')).url).toBeDefined();
    expect((await authorize({ card: 'new' })).code).toBe('too_many_card_tries');
  });

  test('only the Challenger of an open, paid match has something to authorize', async () => {
    const { challenger, slicer, path, authorize } = await accepted();
    const stranger = await world.player();
    const free = await challenge(world, challenger, stranger);
    const codeFor = async (player, at) => (await player.try.post(`${at}/authorize`)).body.code;

    expect(await codeFor(stranger, path)).toBe('match_not_found');
    expect(await codeFor(slicer, path)).toBe('nothing_to_pay');
    expect(await codeFor(challenger, `/matches/${free.id}`)).toBe('nothing_to_pay');
    await slicer.post(`${path}/cancel`);
    expect((await authorize()).code).toBe('payment_closed');
  });

  test('a card page left for 30 minutes can hold nothing afterwards', async () => {
    const { authorize, payments } = await draft();
    const { url } = await authorize();
    await world.advance({ minutes: 30 });
    await postForm(url, { card: CARDS.holds });
    expect(await payments()).toEqual(['cancelled']);
  });
});

describe('a hold’s life', () => {
  test.each(['declined', 'cancelled', 'expired', 'refunded'])(
    'a match that is %s was never charged',
    async (state) => {
      const players = await pair(world);
      const { id, funding } = await matchIn(world, state, players, {
        startAt: world.in({ hours: 3 }),
      });
      expect(funding).toBe('released');
      expect(await switchStatuses(world, id)).toEqual({
        payments: ['cancelled'],
        payouts: [],
        refunds: [],
      });
      expect(await walletLines(players.challenger)).toEqual(['charge 1000 failed released']);
    },
  );

  test('a match 30 days ahead has one live hold throughout, and one capture', async () => {
    const made = await accepted(CARDS.holds, 30);
    for (let week = 0; week < 4; week++) {
      await world.advance({ days: 7 });
      expect((await made.payments()).filter((status) => status !== 'cancelled')).toEqual([
        'requires_capture',
      ]);
    }
    await play(made);
    expect(await made.payments()).toEqual([...Array(10).fill('cancelled'), 'succeeded']);
    expect(await walletLines(made.challenger)).toEqual(['charge 1000 succeeded charged']);
  });

  test('a refused renewal tells both players once, and a new card replaces the hold', async () => {
    const { challenger, slicer, authorize, read, payments } = await accepted(
      CARDS.refusedRenewal,
      10,
    );
    const inboxes = [await pushInbox(world, challenger), await pushInbox(world, slicer)];
    await world.advance({ days: 3 });
    expect((await read()).funding).toBe('renewal_refused');
    await world.advance({ days: 1 });
    expect((await read()).funding).toBe('lapsed');
    expect(await walletLines(challenger)).toEqual(['charge 1000 pending card_needed']);
    for (const inbox of inboxes)
      expect((await inbox()).filter(({ title }) => /card/.test(title))).toHaveLength(1);

    await postForm((await authorize()).url, { card: CARDS.holds });
    expect(await authorize()).toEqual({ status: 'authorized' });
    expect(await payments()).toEqual(['cancelled', 'failed', 'requires_capture']);
  });

  test('a removed card is never used again, and a match left without a hold is cancelled', async () => {
    const { challenger, match, read, payments } = await accepted(CARDS.holds, 10);
    await challenger.delete('/me/card');
    expect(await challenger.get('/me/card')).toEqual({ card: null, heldMatches: 0 });
    await advanceToStart(world, match, { hours: -2 });
    expect(await read()).toMatchObject({ state: 'cancelled', funding: 'released' });
    expect(await payments()).toEqual(['expired']);
  });

  test('a refused capture pays nothing out and bars paid matches, until it is settled', async () => {
    const made = await accepted(CARDS.refusedCapture);
    const { challenger, slicer, match, authorize, read } = made;
    await setUpPayouts(slicer);
    const pushes = await pushInbox(world, challenger);
    await play(made);

    expect(await read()).toMatchObject({ state: 'completed', funding: 'capture_refused' });
    expect((await pushes())[0].title).toBe('Your payment was refused');
    expect(await walletLines(challenger)).toEqual(['charge 1000 failed card_refused']);
    expect(await walletLines(slicer)).toEqual([
      'payout 850 pending awaiting_charge',
      'commission 150 pending awaiting_charge',
    ]);
    expect((await challenger.get('/wallet')).unsettledMatchId).toBe(match.id);
    const { items } = await (await world.operator()).get('/admin/money');
    expect(items).toContainEqual(
      expect.objectContaining({ matchId: match.id, reason: 'capture_refused' }),
    );
    const another = await challengeBody(world, challenger, slicer);
    expect((await challenger.try.post('/matches', another)).body.code).toBe('payment_unsettled');

    expect((await authorize({ card: 'saved' })).code).toBe('payment_declined');
    await pay(challenger, match.id);
    expect(await switchStatuses(world, match.id)).toMatchObject({
      payments: ['failed', 'failed', 'succeeded'],
      payouts: ['success'],
    });
    expect((await challenger.post('/matches', another)).state).toBe('draft');
  });
});
