/** The real client of each outside service that the settings describe. */
import type { Ports } from '../ports';
import type { Clock } from '../ports/clock';
import type { PushPorts } from '../ports/push';
import type { SignInPorts } from '../ports/signIn';
import type { StorePorts } from '../ports/stores';
import type { Settings } from '../settings';
import { APNS_URLS, createApns } from './apns';
import { createAppStore } from './appStore';
import { createFcm, FCM_URL } from './fcm';
import { createHttpSms } from './httpSms';
import { createHyperswitch } from './hyperswitch';
import { APPLE_ENDPOINTS, createAppleIdentity } from './identity/apple';
import { createGoogleIdentity, GOOGLE_ENDPOINTS } from './identity/google';
import { createPlayStore } from './playStore';
import { createSmtpMail } from './smtpMail';

function signInPorts(
  { mail, mailLogin, sms, appleSignIn, googleSignIn }: Settings,
  clock: Clock,
): SignInPorts {
  return {
    mail: createSmtpMail({
      host: mail.SMTP_HOST,
      port: mail.SMTP_PORT,
      security: mail.SMTP_SECURITY,
      from: mail.MAIL_FROM,
      login: mailLogin && { user: mailLogin.SMTP_USER, password: mailLogin.SMTP_PASSWORD },
    }),
    sms:
      sms &&
      createHttpSms({
        url: sms.SMS_URL,
        headers: sms.SMS_HEADERS,
        format: sms.SMS_FORMAT,
        template: sms.SMS_TEMPLATE,
        countries: sms.SMS_COUNTRIES,
      }),
    identityProviders: {
      ...(appleSignIn && {
        apple: createAppleIdentity({
          clientId: appleSignIn.APPLE_SIGN_IN_CLIENT_ID,
          teamId: appleSignIn.APPLE_SIGN_IN_TEAM_ID,
          keyId: appleSignIn.APPLE_SIGN_IN_KEY_ID,
          privateKey: appleSignIn.APPLE_SIGN_IN_KEY_FILE,
          endpoints: APPLE_ENDPOINTS,
          clock,
        }),
      }),
      ...(googleSignIn && {
        google: createGoogleIdentity({
          clientId: googleSignIn.GOOGLE_SIGN_IN_CLIENT_ID,
          clientSecret: googleSignIn.GOOGLE_SIGN_IN_CLIENT_SECRET,
          endpoints: GOOGLE_ENDPOINTS,
          clock,
        }),
      }),
    },
  };
}

function pushGateways({ apns, fcm }: Settings): PushPorts['push'] {
  const account = fcm?.FCM_SERVICE_ACCOUNT_FILE;
  return {
    ios:
      apns &&
      createApns({
        url: APNS_URLS[apns.APNS_ENVIRONMENT],
        bundleId: apns.APNS_BUNDLE_ID,
        teamId: apns.APNS_TEAM_ID,
        keyId: apns.APNS_KEY_ID,
        privateKey: apns.APNS_KEY_FILE,
      }),
    android: account && createFcm({ url: FCM_URL, projectId: account.projectId, account }),
  };
}

function stores({ appStore, playStore }: Settings): StorePorts['stores'] {
  return {
    ios:
      appStore &&
      createAppStore({
        bundleId: appStore.APP_STORE_BUNDLE_ID,
        appAppleId: appStore.APP_STORE_APP_ID,
        issuerId: appStore.APP_STORE_ISSUER_ID,
        keyId: appStore.APP_STORE_KEY_ID,
        privateKey: appStore.APP_STORE_KEY_FILE,
        rootCertificates: appStore.APP_STORE_ROOT_FILES,
        acceptSandbox: appStore.APP_STORE_ACCEPT_SANDBOX,
      }),
    android:
      playStore &&
      createPlayStore({
        packageName: playStore.PLAY_PACKAGE_NAME,
        serviceAccount: playStore.PLAY_SERVICE_ACCOUNT_FILE,
      }),
  };
}

export function createPorts(settings: Settings, clock: Clock): Ports {
  const { payments } = settings;
  return {
    ...signInPorts(settings, clock),
    payments: createHyperswitch({
      url: payments.HYPERSWITCH_URL,
      apiKey: payments.HYPERSWITCH_API_KEY,
      webhookSecret: payments.HYPERSWITCH_WEBHOOK_SECRET,
      holdDays: payments.HOLD_DAYS,
    }),
    push: pushGateways(settings),
    stores: stores(settings),
  };
}
