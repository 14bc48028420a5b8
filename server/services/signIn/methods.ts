/** A way to sign in is offered only when its service is set up. */
import type { SignInMethods } from '@tamis/shared/api/signIn';
import { CODE_CHANNELS, PROVIDERS, type Provider } from '@tamis/shared/constants/signIn';
import type { IdentityProvider } from '../../ports/signIn';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';

export function listMethods({ ports }: Context): SignInMethods {
  const services = { email: ports.mail, sms: ports.sms, ...ports.identityProviders };
  return { methods: [...CODE_CHANNELS, ...PROVIDERS].filter((method) => services[method]) };
}

export function identityProvider({ ports }: Context, name: Provider): IdentityProvider {
  const provider = ports.identityProviders[name];
  if (!provider) throw new Refusal('sign_in_method_not_offered');
  return provider;
}
