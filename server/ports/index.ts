/** Every outside service that the server talks to. */
import type { MoneyPorts } from './money';
import type { PushPorts } from './push';
import type { SignInPorts } from './signIn';
import type { StorePorts } from './stores';

export type Ports = SignInPorts & MoneyPorts & PushPorts & StorePorts;
