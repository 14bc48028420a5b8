import { createServer } from 'node:net';
import { describe, expect, onTestFinished, test } from 'vitest';
import { listen } from '../../dev/network';
import { startMailServer } from '../../dev/standIns/signIn/mailServer';
import { startSmsGateway } from '../../dev/standIns/signIn/smsGateway';
import { createHttpSms } from '../../server/adapters/httpSms';
import { createSmtpMail } from '../../server/adapters/smtpMail';

async function silentPort() {
  const server = createServer((socket) => socket.resume());
  onTestFinished(() => void server.close());
  return listen(server);
}

describe('SMTP', () => {
  const mail = { to: 'lea@tamis.test', subject: 'Voilà', text: 'L’été à Orléans' };
  const refusing = (responseCode, words) => ({
    onRcptTo: (_address, _session, done) => done(Object.assign(new Error(words), { responseCode })),
  });

  async function connect(options, serverOptions) {
    const received = [];
    const { port, stop } = await startMailServer(
      async (each) => received.push(each),
      serverOptions,
    );
    onTestFinished(stop);
    const from = 'Tamis <hello@tamis.test>';
    const adapter = createSmtpMail({ host: '127.0.0.1', port, security: 'none', from, ...options });
    return { received, ...adapter };
  }

  test('logs in, and delivers accents intact', async () => {
    const server = {
      disabledCommands: ['STARTTLS'],
      onAuth: ({ username, password }, _session, done) =>
        password === 'right' ? done(null, { user: username }) : done(new Error('No')),
    };
    const right = await connect({ login: { user: 'tamis', password: 'right' } }, server);
    const wrong = await connect({ login: { user: 'tamis', password: 'wrong' } }, server);
    expect(await right.send(mail)).toBe('sent');
    expect(right.received).toEqual([{ ...mail, text: expect.stringContaining(mail.text) }]);
    await expect(wrong.send(mail)).rejects.toThrow('EAUTH');
  });

  test.each([
    ['does not encrypt', {}],
    ['has a certificate that nobody vouches for', { disabledCommands: ['AUTH'] }],
  ])('sends nothing to a server that %s', async (_, server) => {
    const { send, received } = await connect({ security: 'starttls' }, server);
    await expect(send(mail)).rejects.toThrow('SMTP failed');
    expect(received).toEqual([]);
  });

  test('never reads an address as a list', async () => {
    const { send, received } = await connect();
    await expect(send({ ...mail, to: 'a@tamis.test, b@tamis.test' })).rejects.toThrow();
    expect(received).toEqual([]);
  });

  test('blames the address for an unknown mailbox only, and never quotes it', async () => {
    const sendTo = async (server) => (await connect({}, server)).send(mail);
    expect(await sendTo(refusing(550, '5.1.1 Unknown'))).toBe('undeliverable');
    await expect(sendTo(refusing(451, '4.3.0 Later'))).rejects.toThrow('451');
    await expect(sendTo(refusing(554, `5.7.1 <${mail.to}> Relay denied`))).rejects.toThrow(
      /^SMTP failed: EENVELOPE RCPT TO 554$/,
    );
  });

  test('gives up on a server that says nothing', async () => {
    const { send } = await connect({ port: await silentPort(), timeOut: 50 });
    await expect(send(mail)).rejects.toThrow('ETIMEDOUT');
  });
});

describe('the SMS gateway', () => {
  const sms = { to: '+33612345678', text: 'Un "code" à 100% & {to}\n+1' };

  async function connect(options) {
    const received = [];
    const gateway = await startSmsGateway(async (each) => received.push(each));
    onTestFinished(gateway.stop);
    return { received, ...createHttpSms({ ...gateway.options, ...options }) };
  }

  test.each([
    ['json', '{"recipient": "{to}", "content": "{text}"}'],
    ['form', 'recipient={to}&content={text}'],
  ])('gets text as text in a %s body', async (format, template) => {
    const { send, received } = await connect({ format, template });
    expect(await send(sms)).toBe('sent');
    expect(received).toMatchObject([sms]);
  });

  test('fails by its status', async () => {
    const { send } = await connect({ headers: { Authorization: 'Bearer wrong' } });
    await expect(send(sms)).rejects.toThrow('The SMS gateway answered 401');
  });

  test('is given up on when it says nothing', async () => {
    const { send } = await connect({ url: `http://127.0.0.1:${await silentPort()}`, timeOut: 50 });
    await expect(send(sms)).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
