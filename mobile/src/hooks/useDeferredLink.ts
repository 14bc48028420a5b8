/** Keeps a link that came before sign-in or onboarding, and follows it once the player is in. */
import { addEventListener, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { linkedScreen } from '../utils/links';

/** While the player's screens are open, the router follows links by itself. */
export function useDeferredLink(playerScreens: 'open' | 'closed' | 'unknown'): void {
  const [atLaunch] = useState(() => linkedScreen(getLinkingURL()));
  const link = useRef(atLaunch);
  const turnedAway = useRef(false);

  useEffect(() => {
    if (playerScreens === 'open') {
      if (turnedAway.current && link.current) router.navigate(link.current, { withAnchor: true });
      link.current = undefined;
      return;
    }
    turnedAway.current ||= playerScreens === 'closed';
    const links = addEventListener('url', ({ url }) => {
      link.current = linkedScreen(url) ?? link.current;
    });
    return () => links.remove();
  }, [playerScreens]);
}
