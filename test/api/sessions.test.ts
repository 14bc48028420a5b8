import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createClient } from '../support/client';
import { fileWorld } from '../support/fileWorld';
import { completeOAuthFlow, newEmail, signIn } from '../support/signIn';
import { openSocket } from '../support/socket';

const world = fileWorld();

const refresh = ({ refreshToken }) => world.nobody.try.post('/auth/refresh', { refreshToken });
const signOut = ({ refreshToken }) => world.nobody.post('/auth/sign-out', { refreshToken });
const opens = async (token) =>
  (await createClient(world.url, { token }).try.get('/me')).status === 200;

test('an access token lasts 15 minutes, and a refresh gives a new pair', async () => {
  const lea = await signIn(world);
  await world.advance({ minutes: 15, ms: -1 });
  expect(await opens(lea.token)).toBe(true);
  await world.advance({ ms: 1 });
  expect((await lea.try.get('/me')).status).toBe(401);

  const { body: fresh } = await refresh(lea);
  expect(fresh.refreshToken).not.toBe(lea.refreshToken);
  expect(await opens(fresh.accessToken)).toBe(true);
});

test('a refresh token lasts 60 days from its own issue', async () => {
  const [regular, absent] = [await signIn(world), await signIn(world)];
  await world.advance({ days: 60, ms: -1 });
  const { body: fresh } = await refresh(regular);
  await world.advance({ ms: 1 });
  expect((await refresh(absent)).status).toBe(401);
  await world.advance({ days: 59 });
  expect((await refresh(fresh)).status).toBe(200);
});

test('a lost reply can be asked for again within a minute', async () => {
  const lea = await signIn(world);
  const { body: lost } = await refresh(lea);
  await world.advance({ minutes: 1, ms: -1 });
  const { body: again } = await refresh(lea);
  expect(again.refreshToken).toBe(lost.refreshToken);
  expect(await opens(again.accessToken)).toBe(true);
});

test('reuse after the grace ends that sign-in, and no other', async () => {
  const phone = await signIn(world);
  const tablet = await signIn(world, phone.email);
  const { body: fresh } = await refresh(phone);
  await world.advance({ minutes: 1 });

  expect(await refresh(phone)).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  expect((await refresh(fresh)).status).toBe(401);
  expect(await opens(fresh.accessToken)).toBe(false);
  expect(await opens(tablet.token)).toBe(true);
});

test('there is no grace once the successor has been used', async () => {
  const lea = await signIn(world);
  const { body: third } = await refresh((await refresh(lea)).body);
  expect((await refresh(lea)).status).toBe(401);
  expect(await opens(third.accessToken)).toBe(false);
});

test('neither kind of token stands for the other, and a made-up one is 401', async () => {
  const lea = await signIn(world);
  expect(await opens(lea.refreshToken)).toBe(false);
  for (const refreshToken of [lea.token, '', '.', 'a.b'])
    expect((await refresh({ refreshToken })).status).toBe(401);
  expect(await opens(lea.token)).toBe(true);
});

test('signing out ends one sign-in and closes its socket, and is harmless twice', async () => {
  const phone = await signIn(world, (await world.player()).email);
  const tablet = await signIn(world, phone.email);
  const [ofPhone, ofTablet] = [await openSocket(world, phone), await openSocket(world, tablet)];

  await Promise.all([ofPhone.closed, signOut(phone)]);
  await signOut(phone);
  expect(await opens(phone.token)).toBe(false);
  expect((await refresh(phone)).status).toBe(401);
  expect(await opens(tablet.token)).toBe(true);
  expect(ofTablet.raw.readyState).toBe(ofTablet.raw.OPEN);
  await ofTablet.close();
});

test('what has expired is cleared within the hour', async () => {
  const { id } = await signIn(world);
  await completeOAuthFlow(world, 'apple', { email: newEmail() });
  const left = () =>
    world.db.one(sql`
      select exists (table sign_in_codes) as code, exists (table identity_grants) as grant,
             exists (select from sessions where user_id = ${id}) as session,
             exists (select from access_tokens join sessions s on s.id = session_id
                     where user_id = ${id}) as access`);

  expect(await left()).toEqual({ code: true, grant: true, session: true, access: true });
  await world.advance({ hours: 1, minutes: 15 });
  expect(await left()).toEqual({ code: true, grant: false, session: true, access: false });
  await world.advance({ days: 60 });
  expect(await left()).toEqual({ code: false, grant: false, session: false, access: false });
});
