/** Where the sign-in code went. It is no route parameter, so that it stays out of links and reports. */
import type { CodeChannel } from '@tamis/shared/constants/signIn';
import { createContext } from 'react';

export interface Recipient {
  channel: CodeChannel;
  address: string;
}

export const RecipientContext = createContext<[Recipient | undefined, (to: Recipient) => void]>([
  undefined,
  () => undefined,
]);
