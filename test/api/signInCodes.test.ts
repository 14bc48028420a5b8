import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { sendCode } from '../../server/services/signIn/codes';
import { createClient } from '../support/client';
import { fileWorld } from '../support/fileWorld';
import { codeSentTo, newEmail, otherThan, signIn } from '../support/signIn';

const world = fileWorld();

const start = (email, headers) => world.nobody.try.post('/auth/email/start', { email }, headers);
const verify = (email, code) => world.nobody.try.post('/auth/email/verify', { email, code });
const outcome = ({ status, body }) => body.code ?? status;
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));

function tally(answers) {
  const counts = {};
  for (const each of answers.map(outcome)) counts[each] = (counts[each] ?? 0) + 1;
  return counts;
}

async function mailedCode(email = newEmail()) {
  await world.nobody.post('/auth/email/start', { email });
  return { email, code: await codeSentTo(world, email) };
}

afterEach(() => vi.restoreAllMocks());

describe('by email', () => {
  test('a code makes an account the first time, and opens it the next', async () => {
    const first = await signIn(world, 'lea@example.com');
    expect(first.user).toMatchObject({ email: 'lea@example.com', onboarded: false, locale: 'en' });
    expect(await first.get('/me')).toEqual(first.user);

    await start(' Lea@Example.COM ');
    const code = await codeSentTo(world, 'lea@example.com');
    const again = await verify('LEA@example.com\u200b', `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(again.body.user.id).toBe(first.id);
  });

  test('the mail and the new account take the language of the request', async () => {
    const { user } = await signIn(world, 'zoe+club@example.fr', { locale: 'fr-FR' });
    const [mail] = await world.nobody.get('/dev/mail');
    expect(user.locale).toBe('fr');
    expect(mail.to).toBe('zoe+club@example.fr');
    expect(mail.subject).toMatch(/^\d{6} est votre code Tamis$/);
    expect(mail.text).toContain('dans l’application');
    expect(await world.nobody.get('/dev/mail?to=zoe+club@example.fr')).toEqual([mail]);
  });

  test.each(['lea@example', 'a@tamis.test,b@tamis.test', 'a@tamis.test\r\nBcc: b@tamis.test'])(
    '%j is refused, and nobody is mailed',
    async (email) => {
      expect((await start(email)).body).toMatchObject({ code: 'invalid_email', field: 'email' });
      expect(await world.nobody.get('/dev/mail?to=b@tamis.test')).toEqual([]);
    },
  );

  test('a mailbox that does not exist is named as the cause', async () => {
    expect(outcome(await start('lea@example.invalid'))).toBe('address_undeliverable');
  });

  test('with mail down, the player is told, and keeps their code and their share', async () => {
    const { email, code } = await mailedCode();
    vi.spyOn(world.ctx.log, 'error').mockReturnValue();
    const down = vi.spyOn(world.ctx.ports.mail, 'send').mockRejectedValue(new Error('down'));
    for (let tries = 0; tries < 6; tries++)
      expect(await start(email)).toMatchObject({ status: 503, body: { code: 'code_not_sent' } });
    down.mockRestore();

    expect(outcome(await verify(email, code))).toBe(200);
    expect(outcome(await start(email))).toBe(204);
  });
});

describe('a code', () => {
  test('works once, and for its own address', async () => {
    const { email, code } = await mailedCode();
    expect(outcome(await verify(newEmail(), code))).toBe('code_expired');
    expect(outcome(await verify(email, code))).toBe(200);
    expect(outcome(await verify(email, code))).toBe('code_expired');
  });

  test('lasts ten minutes', async () => {
    const [early, late] = await times(2, () => mailedCode());
    await world.advance({ minutes: 10, ms: -1 });
    expect(outcome(await verify(early.email, early.code))).toBe(200);
    await world.advance({ ms: 1 });
    expect(outcome(await verify(late.email, late.code))).toBe('code_expired');
  });

  test('gives way to a newer one, also once that is used', async () => {
    const old = await mailedCode();
    const { email, code } = await mailedCode(old.email);
    expect(outcome(await verify(email, code))).toBe(200);
    expect(outcome(await verify(email, old.code))).toBe('code_expired');
  });

  test('works at the fifth try, and an incomplete one costs none', async () => {
    const { email, code } = await mailedCode();
    for (const answer of await times(4, () => verify(email, otherThan(code))))
      expect(answer).toMatchObject({ status: 400, body: { code: 'wrong_code' } });
    expect(outcome(await verify(email, '12345'))).toBe('incomplete_code');
    expect(outcome(await verify(email, code))).toBe(200);
  });
});

describe('by SMS', () => {
  const text = (phone) => world.nobody.try.post('/auth/sms/start', { phone });

  test('every way to write a number is one account', async () => {
    const ids = new Set();
    for (const phone of ['06 12 34 56 78', '+33 (0)6.12.34.56.78', '\u202a0033 6-12-34-56-78']) {
      await text(phone);
      const code = await codeSentTo(world, '+33612345678');
      const { user } = await world.nobody.post('/auth/sms/verify', { phone, code });
      expect(user).toMatchObject({ phone: '+33612345678', email: null });
      ids.add(user.id);
    }
    expect(ids.size).toBe(1);
  });

  test('a French text is one plain SMS', async () => {
    const phone = '+32470123456';
    await createClient(world.url, { locale: 'fr' }).post('/auth/sms/start', { phone });
    const [sms] = await world.nobody.get(`/dev/sms?to=${phone}`);
    expect(sms.text).toContain('votre code Tamis');
    expect(sms.text).toMatch(/^[\w ,.]{1,160}$/);
  });

  test.each([
    ['06 12 34', 'invalid_phone'],
    ['call me', 'invalid_phone'],
    ['01 42 34 56 78', 'invalid_phone'],
    ['08 99 12 34 56', 'invalid_phone'],
    ['+44 7400 123456', 'sms_country_not_served'],
  ])('%s is refused as %s', async (phone, code) => {
    expect((await text(phone)).body).toMatchObject({ code, field: 'phone' });
  });

  test('is offered only when it is set up, as are Apple and Google', async () => {
    const offered = async () => (await world.nobody.get('/auth/methods')).methods;
    expect(await offered()).toEqual(['email', 'sms', 'apple', 'google']);

    const { mail } = world.ctx.ports;
    vi.spyOn(world.ctx, 'ports', 'get').mockReturnValue({ mail, identityProviders: {} });
    const apple = await world.nobody.try.post('/auth/oauth', { provider: 'apple', idToken: 'x' });
    expect(await offered()).toEqual(['email']);
    expect(tally([apple, await text('0612345678')])).toEqual({ sign_in_method_not_offered: 2 });
  });
});

describe('limits', () => {
  const sendFrom = (ip, address) =>
    sendCode(world.ctx, { address, deliver: async () => 'sent' }, 'en', ip).then(
      () => ({ status: 204, body: {} }),
      (refusal) => ({ body: refusal }),
    );

  beforeEach(() => world.advance({ days: 1 }));

  test('5 codes in 15 minutes and 20 a day, for an address and an IP together', async () => {
    const email = newEmail();
    await times(5, () => start(email));
    await world.advance({ minutes: 3 });
    expect(await start(email, { 'x-forwarded-for': '203.0.113.9' })).toMatchObject({
      status: 429,
      body: { message: 'Too many codes were asked for. Try again in 12 minutes.' },
    });
    expect(outcome(await sendFrom('203.0.113.9', email))).toBe(204);

    for (const minutes of [12, 15, 15]) {
      await world.advance({ minutes });
      expect(tally(await times(6, () => start(email)))).toEqual({ 204: 5, too_many_codes: 1 });
    }
    await world.advance({ hours: 23, minutes: 14 });
    expect(outcome(await start(email))).toBe('too_many_codes');
    await world.advance({ minutes: 1 });
    expect(outcome(await start(email))).toBe(204);
  });

  test('100 a day for an address', async () => {
    const answers = await times(110, (index) => sendFrom(`203.0.113.${index}`, 'one@tamis.test'));
    expect(tally(answers)).toEqual({ 204: 100, too_many_codes: 10 });
  });

  test('200 an hour for an IP, which for IPv6 is a /64', async () => {
    const answers = await times(210, (index) => sendFrom(`2001:db8:0:7::${index}`, newEmail()));
    expect(tally(answers)).toEqual({ 204: 200, too_many_codes: 10 });
    expect(outcome(await sendFrom('2001:db8:0:8::1', newEmail()))).toBe(204);
    await world.advance({ hours: 1 });
    expect(outcome(await sendFrom('2001:db8:0:7::1', newEmail()))).toBe(204);
  });
});
