/** A real SMTP server that hands over each mail and relays none. */
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { listen } from '../../network';
import type { Received } from './inbox';

export interface MailServer {
  port: number;
  stop: () => Promise<void>;
}

/** A mailbox under `.invalid` does not exist. */
export async function startMailServer(
  receive: (mail: Received) => Promise<void>,
  options?: SMTPServerOptions,
): Promise<MailServer> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      if (!address.endsWith('.invalid')) return done();
      done(Object.assign(new Error('5.1.1 No such mailbox'), { responseCode: 550 }));
    },
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then(async (raw) => {
          const { subject = '', text = '' } = await PostalMime.parse(raw);
          for (const { address } of envelope.rcptTo) await receive({ to: address, subject, text });
        })
        .then(() => done(), done);
    },
    ...options,
  });
  // A sender that hangs up half way is its own concern.
  smtp.on('error', () => undefined);

  return {
    port: await listen(smtp.server),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
