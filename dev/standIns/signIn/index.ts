/** The real mail, SMS, Apple and Google adapters, each talking to a local server. */
import { createHttpSms } from '../../../server/adapters/httpSms';
import { createAppleIdentity } from '../../../server/adapters/identity/apple';
import { createGoogleIdentity } from '../../../server/adapters/identity/google';
import { createSmtpMail } from '../../../server/adapters/smtpMail';
import type { SignInPorts } from '../../../server/ports/signIn';
import type { StandIn, StandInOptions } from '../standIn';
import { APPLE, APPLE_CLIENT, GOOGLE, GOOGLE_CLIENT } from './identityDialects';
import { startIdentityServer, type IdentityServer } from './identityServer';
import { inboxRoutes, keepInInbox } from './inbox';
import { startMailServer } from './mailServer';
import { startSmsGateway } from './smsGateway';

interface SignInStandIns extends StandIn<SignInPorts> {
  apple: IdentityServer;
  google: IdentityServer;
}

export async function startSignInStandIns(around: StandInOptions): Promise<SignInStandIns> {
  const { db, clock } = around;
  const [mail, sms, apple, google] = await Promise.all([
    startMailServer((message) => keepInInbox(db, 'mail', message)),
    startSmsGateway((message) => keepInInbox(db, 'sms', message)),
    startIdentityServer(APPLE, around),
    startIdentityServer(GOOGLE, around),
  ]);

  return {
    apple,
    google,
    ports: {
      mail: createSmtpMail({
        host: '127.0.0.1',
        port: mail.port,
        security: 'none',
        from: 'Tamis <hello@tamis.test>',
      }),
      sms: createHttpSms(sms.options),
      identityProviders: {
        apple: createAppleIdentity({ ...APPLE_CLIENT, endpoints: apple.endpoints, clock }),
        google: createGoogleIdentity({ ...GOOGLE_CLIENT, endpoints: google.endpoints, clock }),
      },
    },
    routes: inboxRoutes(db),
    async stop() {
      for (const server of [sms, apple, google]) server.stop();
      await mail.stop();
    },
  };
}
