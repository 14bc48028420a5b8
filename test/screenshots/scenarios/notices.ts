/** Warnings and outcomes. They change the player's account, so the players are new ones. */
import { chooseCard, openCardPage } from '../../e2e/support/money';
import { challenge } from '../../support/matches';
import { CARDS } from '../../support/money';

/** No demo player lives within the radius. */
const HOME = { lat: 44.9261, lng: 2.4406, districtLabel: 'Aurillac' };

export async function visitNotices({ openApp, t, world }) {
  const player = await world.player({ home: HOME });
  const partner = await world.player({
    home: HOME,
    displayName: 'Bruno',
    levels: { tennis: '15' },
  });
  const draft = await challenge(world, player, partner);
  await player.patch('/me', { paused: true });
  const { page, captureState, tapControl, closeDialog, openRoute } = await openApp(player);
  await captureState('paused', t('discover:paused.title'));

  await openRoute(`/match/${draft.id}`);
  await captureState('draft', t('matches:payment.draft'));
  await tapControl(t('matches:payment.giveCard'));
  await captureState('first-payment-sheet', t('payment:willBeSaved'));
  await chooseCard(await openCardPage(page), CARDS.refused);
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await captureState('card-declined', t('payment:title.hold'));
  await closeDialog();

  await openRoute(`/player/${partner.id}`);
  await page.getByText(t('players:week.title')).first().waitFor();
  await tapControl(t('safety:menu', { name: partner.displayName }));
  await tapControl(t('safety:reportHelp'));
  await tapControl(t('safety:reasons.unsafe'));
  await tapControl(t('safety:send'));
  await captureState('report-sent', t('safety:reported'));

  await page.evaluate(() => localStorage.setItem('tamis.dev.pushPermission', 'refused'));
  await page.goto('/settings/notifications');
  await captureState('push-refused', t('notifications:refused'));

  // Without this, a reload shows the previous response from the persisted cache.
  await page.addInitScript(() => localStorage.clear());
  const subscription = await player.get('/subscription');
  const mockSubscription = (overrides) =>
    page.route(`${world.url}/subscription`, (route) =>
      route.fulfill({ json: { ...subscription, plan: 'month', platform: 'ios', ...overrides } }),
    );
  await mockSubscription({ status: 'grace', expiresAt: world.in({ days: 3 }) });
  await openRoute('/subscription');
  await captureState('renewal-failed', t('subscription:grace.title'));
  await mockSubscription({ status: 'expired', expiresAt: world.in({ days: -3 }) });
  await page.reload();
  await captureState('subscription-expired', t('subscription:lapsed.text'));

  // A response without `savings` crashes the screen. The stub keeps that crash from failing the test.
  await page.addInitScript(() => (window.reportError = () => {}));
  await mockSubscription({ savings: null });
  await page.reload();
  await captureState('crash', t('errors.crashTitle'));
}
