import sql from 'sql-template-tag';
import { beforeAll, describe, expect, test } from 'vitest';
import { findWordsInDatabase } from '../support/databaseSearch';
import { fileWorld } from '../support/fileWorld';
import { uploadPhoto } from '../support/images';
import { challengeBody, matchIn, pair } from '../support/matches';
import { BANK_DETAILS, setUpPayouts, switchBooks } from '../support/money';
import { PARIS_15 } from '../support/players';
import { pushInbox } from '../support/pushes';
import { newEmail, signIn, signInWith } from '../support/signIn';
import { openSocket } from '../support/socket';
import { steerSale, subscribe, testReceipt } from '../support/subscription';

const world = fileWorld();

const NOTHING_IN_THE_WAY = { blocked: false, heldPayoutCents: 0, renewingStore: null };

describe('a player with a past', () => {
  const own = {
    email: 'zenaide@example.com',
    phone: '+33698765432',
    displayName: 'Zénaïde Kerbrat',
    districtLabel: 'Quartier des Raquettes',
    message: 'My door code is on the left',
    venueNote: 'The court behind my flat',
    statement: 'I waited for an hour',
    reportNote: 'He was rude to me',
    pushToken: 'token-of-her-phone',
    holder: BANK_DETAILS.holder,
    street: BANK_DETAILS.line1,
  };
  const words = Object.values(own);
  let her, partner, played, proposed, photoUrl, socket, viaApple;

  beforeAll(async () => {
    const { email, displayName, districtLabel, venueNote } = own;
    const players = await pair(world, { email, displayName, home: { ...PARIS_15, districtLabel } });
    const operator = await world.operator();
    ({ challenger: her, slicer: partner } = players);
    await world.db.run(sql`update users set phone = ${own.phone} where id = ${her.id}`);
    await pushInbox(world, her, { token: own.pushToken });
    await pushInbox(world, partner);

    photoUrl = await uploadPhoto(her);
    await setUpPayouts(her);
    await subscribe(her);
    await her.put('/me/prices/tennis', { amountCents: 2500 });
    await her.put('/me/join-alerts/tennis');

    const rude = await world.player();
    await her.post(`/players/${rude.id}/report`, {
      reason: 'other',
      note: own.reportNote,
      block: true,
    });
    const [report] = (await operator.get('/admin/reports')).items;
    await operator.post(`/admin/reports/${report.id}/close`, { verdict: 'upheld', note: 'Warned' });

    played = await matchIn(world, 'disputed', players, { venueNote });
    await her.post(`/matches/${played.id}/statement`, { statement: own.statement });
    await operator.post(`/admin/matches/${played.id}/resolve`, { outcome: 'pay', note: 'Played' });
    proposed = await matchIn(world, 'proposed', players, { venueNote });

    socket = await openSocket(world, her);
    await socket.say(played.id, own.message);
    viaApple = await signInWith(world, 'apple', { email });
    await world.nobody.post('/auth/sms/start', { phone: own.phone });
    await world.nobody.post('/auth/email/start', { email });
  });

  test('exports all that is theirs, with no secret and nothing private of a partner', async () => {
    const data = await her.get('/me/export');
    const file = JSON.stringify(data);
    expect(words.filter((word) => !file.includes(word))).toEqual([own.pushToken]);
    expect(data).toMatchObject({
      identities: [{ provider: 'apple' }],
      money: { card: { last4: '4242' } },
      subscription: { prices: [{ sport: 'tennis', amountCents: 2500 }] },
      matchmaking: { joinAlerts: ['tennis'] },
    });
    expect(data.matches.map(({ id }) => id).sort()).toEqual([played.id, proposed.id].sort());
    expect(file).not.toContain(partner.email);
    expect(file).not.toMatch(/token|hash/i);
  });

  describe('who deletes their account', () => {
    let tracesBefore, appleTokensBefore;

    beforeAll(async () => {
      tracesBefore = await findWordsInDatabase(world, [
        ...words,
        ...world.standIns.signIn.apple.refreshTokens,
      ]);
      appleTokensBefore = world.standIns.signIn.apple.refreshTokens.size;
      await her.delete('/me');
      await world.advance();
    });

    test('leaves no word of theirs in any column of any table', async () => {
      expect(Object.keys(tracesBefore).sort()).toEqual([...words].sort());
      expect(await findWordsInDatabase(world, words)).toEqual({});
    });

    test('leaves no home or photo, and their id only in shared history', async () => {
      const home = await world.db.one(
        sql`select home_lat, home_lng from users where id = ${her.id}`,
      );
      expect(home).toEqual({ homeLat: null, homeLng: null });
      expect((await world.nobody.try.get(photoUrl)).status).toBe(404);
      expect((await findWordsInDatabase(world, [her.id]))[her.id].sort()).toEqual([
        'ledger',
        'match_events',
        'matches',
        'messages',
        'payments',
        'player_records',
        'reports',
        'thread_members',
        'users',
      ]);
    });

    test('is signed out everywhere, and let go at Apple', async () => {
      await socket.closed;
      const { refreshToken } = viaApple;
      expect((await her.try.get('/me')).status).toBe(401);
      expect((await world.nobody.try.post('/auth/refresh', { refreshToken })).status).toBe(401);
      expect([appleTokensBefore, world.standIns.signIn.apple.refreshTokens.size]).toEqual([1, 0]);
    });

    test('has their open challenge cancelled, and its hold released', async () => {
      expect((await partner.get(`/matches/${proposed.id}`)).state).toBe('cancelled');
      expect((await switchBooks(world, proposed.id)).payments).toMatchObject([
        { status: 'cancelled' },
      ]);
    });

    test('shows as "Deleted player", and their partner keeps the money', async () => {
      expect(await partner.get(`/matches/${played.id}`)).toMatchObject({
        state: 'completed',
        partner: { displayName: 'Deleted player', photoUrl: null },
      });
      expect((await partner.try.get(`/players/${her.id}`)).status).toBe(404);
      expect((await partner.get('/wallet')).pendingCents).toBe(850);
    });

    test('comes back as someone new', async () => {
      const back = await signInWith(world, 'apple', { email: own.email });
      expect(back.id).not.toBe(her.id);
      expect(back.user).toMatchObject({ email: own.email, displayName: null, onboarded: false });
    });
  });
});

test.each(['accepted', 'awaiting_result', 'disputed'])(
  'a match that is %s keeps both players from deleting',
  async (state) => {
    const players = await pair(world);
    await matchIn(world, state, players);
    for (const player of Object.values(players)) {
      expect((await player.get('/me/deletion')).blocked).toBe(true);
      expect(await player.try.delete('/me')).toMatchObject({
        status: 409,
        body: { code: 'deletion_blocked' },
      });
      expect((await player.get('/me')).displayName).toBe(player.displayName);
    }
  },
);

test('a held payout and store billing are warned of, and block nothing', async () => {
  const { challenger, slicer } = await pair(world);
  await matchIn(world, 'completed', { challenger, slicer });
  const bought = testReceipt();
  await subscribe(slicer, bought);
  await steerSale(world, bought, 'renews');
  await world.advance();
  expect(await challenger.get('/me/deletion')).toEqual(NOTHING_IN_THE_WAY);
  expect(await slicer.get('/me/deletion')).toEqual({
    blocked: false,
    heldPayoutCents: 850,
    renewingStore: 'ios',
  });
  expect(await slicer.delete('/me')).toMatchObject({ id: slicer.id, deleted: true });
});

test('the suspended, and those not yet onboarded, can export and delete', async () => {
  const suspended = await world.player();
  await world.db.run(sql`update users set suspended_at = created_at where id = ${suspended.id}`);
  for (const user of [suspended, await signIn(world)]) {
    expect((await user.get('/me/export')).profile.email).toBe(user.email);
    expect(await user.get('/me/deletion')).toEqual(NOTHING_IN_THE_WAY);
    expect(await user.delete('/me')).toMatchObject({ id: user.id, deleted: true });
  }
});

describe('deletion at the same moment as', () => {
  const tenTimes = (race) => Promise.all(Array.from({ length: 10 }, (_, round) => race(round)));
  /** Who sets off first changes with each round. */
  const together = async (round, ...acts) =>
    round % 2
      ? Promise.all(acts.map((act) => act()))
      : (await Promise.all(acts.reverse().map((act) => act()))).reverse();

  test('a challenge leaves none open', () =>
    tenTimes(async (round) => {
      const [leaver, other] = [await world.player(), await world.player()];
      const body = await challengeBody(world, leaver, other);
      await together(
        round,
        () => leaver.delete('/me'),
        () => leaver.try.post('/matches', body),
      );
      const { items } = await other.get('/matches');
      expect(items.filter(({ state }) => state !== 'cancelled')).toEqual([]);
    }));

  test('the player’s own writes keeps none of them', async () => {
    const email = newEmail();
    await tenTimes(async (round) => {
      const [leaver, other] = [await world.player({ email: round + email }), await world.player()];
      const { matchId } = await leaver.post(`/players/${other.id}/chat`);
      const socket = await openSocket(world, leaver);
      await together(
        round,
        () => leaver.delete('/me'),
        () => leaver.try.patch('/me', { displayName: 'Last Minute' }),
        () => socket.send({ type: 'message', matchId, body: 'One last word' }),
      );
      await socket.closed;
    });
    await world.advance();
    expect(await findWordsInDatabase(world, [email, 'Last Minute', 'One last word'])).toEqual({});
  });
});
