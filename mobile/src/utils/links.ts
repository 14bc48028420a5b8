/** Where a push or a link leads. */
import type { PushTarget } from '@tamis/shared/constants/notifications';
import { router } from 'expo-router';

const LINKED_SCREEN = /\/(match|chat|player)\/[\da-f-]{36}/i;

/** The match, chat or profile that an address names, whatever its scheme and host. */
export function linkedScreen(url: string | null): string | undefined {
  return url?.match(LINKED_SCREEN)?.[0];
}

function openTab(path: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

export function openTarget(target: PushTarget): void {
  switch (target.screen) {
    case 'match':
    case 'chat':
      return router.navigate(`/${target.screen}/${target.matchId}`);
    case 'player':
      return router.navigate(`/player/${target.playerId}`);
    case 'suggestions':
      return openTab(`/?view=suggestions&sport=${target.sport}`);
    case 'wallet':
    case 'settings':
      return openTab(`/${target.screen}`);
  }
}
