/** Defers a link that arrives before the player's screens are open, and opens it afterwards. */
import { addEventListener, getLinkingURL } from 'expo-linking';
import { useEffect, useRef, useState } from 'react';
import { isDetailLink, openLink } from '../utils/links';

/** While the player's screens are open, the router opens links by itself. */
export function useDeferredLink(playerScreens: 'open' | 'closed' | 'unknown'): void {
  const [initialUrl] = useState(getLinkingURL);
  const launchLink = useRef(isDetailLink(initialUrl) ? initialUrl : null);
  const deferredLink = useRef<string>(null);

  useEffect(() => {
    if (playerScreens === 'open') {
      if (deferredLink.current) openLink(deferredLink.current, { withAnchor: true });
      deferredLink.current = null;
      launchLink.current = null;
      return;
    }
    // The router keeps the launch link while the user loads, and drops it when a guard rejects it.
    if (playerScreens === 'closed') deferredLink.current ??= launchLink.current;
    const subscription = addEventListener('url', ({ url }) => {
      if (isDetailLink(url)) deferredLink.current = url;
    });
    return () => subscription.remove();
  }, [playerScreens]);
}
