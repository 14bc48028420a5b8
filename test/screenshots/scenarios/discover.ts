/** Discover, a player's profile and the challenge composer. */

const matchExactly = (text) => new RegExp(`^${text}$`);

export async function visitDiscover({ openApp, t, players }) {
  const { page, captureState, tapControl, closeDialog } = await openApp(players.camille);
  await captureState('list', 'Inès Benali');
  await tapControl(t('discover:header.chooseSport', { sport: 'Tennis' }));
  await captureState('sport-sheet', t('discover:header.editSports'));
  await closeDialog();
  await tapControl(matchExactly(t('discover:filters.level')));
  await tapControl(t('discover:filters.around'));
  await captureState('level-filter', t('discover:filters.around'));
  await tapControl(t('discover:filters.anyLevel'));
  await closeDialog();
  await tapControl(matchExactly(t('discover:filters.distance')));
  await captureState('distance-filter', t('discover:filters.editRadius'));
  await closeDialog();
  await tapControl(matchExactly(t('discover:filters.day')));
  await captureState('day-filter', t('discover:filters.anyDay'));
  await closeDialog();
  await tapControl(t('discover:views.suggestions'));
  await captureState('for-you', t('discover:suggestions.eyebrow'));

  await tapControl(t('discover:views.map'));
  const pin = page.locator('.map-placed button').first();
  await pin.waitFor();
  await captureState('map', t('discover:map.approximate'));
  await pin.dispatchEvent('click');
  await captureState('map-selection', /\skm/);
}

export async function visitChallenge({ openApp, t, players: { camille, ines, theo } }) {
  const {
    captureState,
    captureScrolledState,
    tapControl,
    closeDialog,
    openRoute,
    waitForDayPicker,
  } = await openApp(camille, `/player/${ines.id}`);
  const safetyMenuLabel = t('safety:menu', { name: ines.displayName });
  await captureState('profile', ines.displayName);
  await captureScrolledState('profile-week', t('players:week.shared'));
  await tapControl(safetyMenuLabel);
  await captureState('safety-sheet', t('safety:menuTitle'));
  await tapControl(t('safety:blockHelp'));
  await captureState('block-sheet', t('safety:effects.hidden'));
  await closeDialog();
  await tapControl(safetyMenuLabel);
  await tapControl(t('safety:reportHelp'));
  await tapControl(t('safety:reasons.unsafe'));
  await captureState('report-sheet', t('safety:reasonLabel'));
  await closeDialog();

  await tapControl(t('players:challenge'));
  await waitForDayPicker();
  await captureState('composer', t('composer:bothFree'));
  await tapControl(/\d\d:\d\d/);
  await captureScrolledState('composer-time', t('composer:duration'));
  await captureScrolledState('composer-venue', t('composer:booker'));
  await tapControl(t('composer:send'));
  await captureState('payment-sheet', t('payment:anotherCard'));
  await closeDialog();
  await openRoute(`/challenge/${theo.id}`);
  await captureState('composer-as-slicer', theo.displayName);
}
