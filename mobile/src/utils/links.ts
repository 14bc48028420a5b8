/** Deep links, through expo-linking. A notification tap becomes a link and opens like any other. */
import type { PushTarget } from '@tamis/shared/constants/notifications';
import { createURL, parse } from 'expo-linking';
import { router } from 'expo-router';

const APP_SCHEME = 'tamis';
const DETAIL_PATHNAME = /^\/(match|chat|player)\/[\da-f-]{36}$/i;

function getPathname(url: string): string {
  const { scheme, hostname, path } = parse(url);
  // In tamis://match/ID, the first path segment is parsed as the hostname.
  const segments = scheme === APP_SCHEME ? [hostname, path] : [path];
  return `/${segments.filter(Boolean).join('/')}`;
}

/** Whether `url` links to a match, a chat or a profile. */
export function isDetailLink(url: string | null): url is string {
  return url ? DETAIL_PATHNAME.test(getPathname(url)) : false;
}

export function createTargetLink(target: PushTarget): string {
  switch (target.screen) {
    case 'match':
    case 'chat':
      return createURL(`${target.screen}/${target.matchId}`);
    case 'player':
      return createURL(`player/${target.playerId}`);
    case 'suggestions':
      return createURL('/', { queryParams: { view: 'suggestions', sport: target.sport } });
    case 'wallet':
    case 'settings':
      return createURL(target.screen);
  }
}

/** Pushes a detail screen over the tabs. Any other link selects a tab. */
export function openLink(url: string, options?: { withAnchor: boolean }): void {
  const pathname = getPathname(url);
  if (DETAIL_PATHNAME.test(pathname)) return router.navigate(pathname, options);
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname, params: parse(url).queryParams ?? {} });
}
