/** The Wallet, the subscription and Settings. */

export async function visitWallet({ openApp, t, players }) {
  const camille = await openApp(players.camille, '/wallet');
  await camille.captureState('wallet', t('wallet:chart.title'));
  await camille.captureScrolledState('transactions', t('wallet:types.commission'));
  await camille.tapControl(t('wallet:statement.open'));
  await camille.captureState('statement-sheet', t('wallet:statement.title'));
  await camille.closeDialog();
  await camille.openRoute('/settings/card');
  await camille.captureState('saved-card', t('payment:saved.keeper'));
  await camille.tapControl(t('payment:saved.remove'));
  await camille.captureState('remove-card-dialog', t('payment:saved.removeTitle'));
  await camille.closeDialog();
  await camille.openRoute('/subscription');
  await camille.captureState('offer', t('subscription:offer.title'));
  await camille.captureScrolledState('plans', t('subscription:plans.half'));

  const ines = await openApp(players.ines, '/subscription');
  await ines.captureState('subscriber', t('subscription:active.title'));
  await ines.tapControl('Tennis');
  await ines.captureState('price-sheet', t('subscription:prices.label'));
}

export async function visitSettings({ openApp, t, players }) {
  const { page, captureState, captureScrolledState, tapControl, closeDialog, openRoute } =
    await openApp(players.camille, '/settings');
  await captureState('settings', t('settings:preview'));
  await captureScrolledState('settings-bottom', t('settings:placeCredit'));
  await tapControl(t('settings:signOut.action'));
  await captureState('sign-out-dialog', t('settings:signOut.question'));
  await closeDialog();
  for (const [name, expectedText] of [
    ['levels', t('settings:levelsLead')],
    ['availability', t('profile:week.why')],
    ['notifications', t('notifications:tellMe')],
    ['language', t('settings:languageLead')],
    ['delete-account', t('account:deletion.blockedTitle')],
    ['profile', t('profile:identity.why')],
  ]) {
    await openRoute(`/settings/${name}`);
    await captureState(name, expectedText);
  }
  await page.getByLabel(t('profile:identity.name')).fill('Camille M.');
  await tapControl(t('back'));
  await captureState('discard-dialog', t('discard.title'));
}
