/** Screens without their data: empty, loading, failed, offline and suspended. */
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { BROWSER_EXPORT } from '../../../dev/expo';

/** No demo player lives within the radius. */
const REMOTE_HOME = { lat: 44.5181, lng: 3.5005, districtLabel: 'Mende' };

export async function visitEmptyStates({ openApp, t, world, players: { hugo } }) {
  const player = await world.player({ home: REMOTE_HOME, levels: { badminton: 'P12' } });
  const { captureState, tapControl, openRoute } = await openApp(player);
  await captureState('discover', t('discover:empty.title'));
  for (const [name, path, expectedText] of [
    ['matches', '/matches', t('matches:empty.upcoming.title')],
    ['inbox', '/chats', t('chat:inbox.empty')],
    ['wallet', '/wallet', t('wallet:empty')],
    ['saved-card', '/settings/card', t('payment:saved.none')],
    ['blocked', '/settings/blocked', t('safety:list.empty')],
    ['not-found', '/nowhere', t('errors.notFoundTitle')],
    ['composer', `/challenge/${hugo.id}`, t('composer:noSport.title')],
    ['profile', `/player/${hugo.id}`, t('players:noSharedSport')],
  ]) {
    await openRoute(path);
    await captureState(name, expectedText);
  }
  await tapControl(t('players:chat'));
  await captureState('chat', t('chat:staySafe'));
}

export async function visitErrorStates({ openApp, t, world, players }) {
  const { page, captureState, captureLoadingState, tapControl, openRoute } = await openApp(
    players.lea,
    '/chats',
  );
  const mockEndpoint = (path, handler) => page.route(world.url + path, handler);
  await tapControl('Camille Martin');
  await page.getByText(t('chat:staySafe')).waitFor();
  // A phone has the app's code installed, so its chunks must still load offline.
  await page.route('**/_expo/static/**', (route) =>
    route.fulfill({ path: join(BROWSER_EXPORT, new URL(route.request().url()).pathname) }),
  );
  await page.context().setOffline(true);
  await page.getByRole('textbox').fill('On my way!');
  await tapControl(new RegExp(`^${t('chat:send')}$`));
  await captureState('offline-chat', t('chat:queued'));
  await tapControl(t('back'));
  await captureState('offline-inbox', t('chat:inbox.waiting', { body: '' }));
  await tapControl(t('tabs.wallet'));
  await captureState('offline-uncached', t('connection.nothingSaved'));
  await page.context().setOffline(false);
  await page.getByText(t('wallet:earned')).waitFor();

  let releaseResponse;
  const responseGate = new Promise((resolve) => (releaseResponse = resolve));
  await mockEndpoint('/discover?*', async (route) => {
    await responseGate;
    await route.fulfill({ status: 500 });
  });
  await openRoute('/');
  await captureLoadingState('loading');
  releaseResponse();
  await captureState('server-error', t('errors.loadFailed'));
  await mockEndpoint('/**', (route) => route.abort());
  await tapControl(t('retry'));
  await captureState('server-unreachable', t('connection.trouble'));

  const suspendedPlayer = await world.player({ home: REMOTE_HOME });
  await world.db.run(
    sql`update users set suspended_at = created_at where id = ${suspendedPlayer.id}`,
  );
  const suspended = await openApp(suspendedPlayer);
  await suspended.captureState('suspended', t('account:suspended.title'));
  await suspended.tapControl(t('account:deletion.title'));
  await suspended.page.getByText(t('account:deletion.effects')).waitFor();
  await suspended.tapControl(t('account:deletion.start'));
  await suspended.captureState('delete-account-dialog', t('account:deletion.confirmTitle'));
}
