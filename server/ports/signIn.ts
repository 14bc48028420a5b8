/** Outside services for signing in: those that deliver codes, and those that vouch for a person. */
import type { Provider } from '@tamis/shared/constants/signIn';
import type { CountryCode } from 'libphonenumber-js';

export interface TextMessage {
  to: string;
  text: string;
}

export interface Mail extends TextMessage {
  subject: string;
  html?: string;
}

export type DeliveryOutcome = 'sent' | 'undeliverable';

export interface Delivery<Message> {
  /** Rejects when the service fails, as opposed to the address. */
  send(message: Message): Promise<DeliveryOutcome>;
}

/** The countries that are texted. A number typed without a prefix belongs to the first. */
export type SmsCountries = readonly CountryCode[];

export interface SmsDelivery extends Delivery<TextMessage> {
  countries: SmsCountries;
}

export interface Identity {
  subject: string;
  nonce: string;
  /** Present only when the provider vouches that the address is this person's. */
  email?: string;
}

export interface ProviderTokens {
  idToken: string;
  refreshToken?: string;
}

export interface IdentityProvider {
  authorizationUrl(step: { callbackUrl: string; state: string; nonce: string }): string;
  exchangeCode(code: string, callbackUrl: string): Promise<ProviderTokens>;
  /** Gives nothing for a token that is not valid, and rejects when the keys cannot be read. */
  verify(idToken: string): Promise<Identity | undefined>;
  /** Present where deleting an account must withdraw our access. */
  revoke?(refreshToken: string): Promise<void>;
}

export interface SignInPorts {
  mail: Delivery<Mail>;
  sms?: SmsDelivery;
  identityProviders: Partial<Record<Provider, IdentityProvider>>;
}
