/** Keeps the player's socket open for as long as their screens are. */
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { createMessenger, type Messenger } from '../chat/messenger';
import { useMe } from './MeContext';
import { useRuntime } from './RuntimeContext';

const MessengerContext = createContext<Messenger | null>(null);

export function MessengerProvider({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const { id } = useMe();
  const [messenger] = useState(() => createMessenger(runtime, id));
  useEffect(() => messenger.start(), [messenger]);
  return <MessengerContext value={messenger}>{children}</MessengerContext>;
}

export function useMessenger(): Messenger {
  const messenger = use(MessengerContext);
  if (!messenger) throw new Error('useMessenger needs a MessengerProvider above it');
  return messenger;
}
