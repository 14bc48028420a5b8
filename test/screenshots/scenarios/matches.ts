/** Matches in every state, and their chats. */

export async function visitMatches({ openApp, t, players }) {
  const {
    captureState,
    captureScrolledState,
    tapControl,
    closeDialog,
    openRoute,
    waitForDayPicker,
  } = await openApp(players.camille, '/matches');
  await captureState('incoming', 'Théo Nguyen');
  await tapControl(t('matches:sections.past'));
  await captureState('past', t('matches:phase.completed'));
  await captureScrolledState('past-expired', t('matches:phase.expired'));
  await tapControl(new RegExp(`${t('matches:phase.completed')}.*Théo`));
  await captureState('completed', t('matches:level.help'));
  await tapControl(t('back'));
  await tapControl(t('matches:sections.upcoming'));
  await captureState('upcoming', 'Hugo Lefèvre');
  await tapControl('Hugo Lefèvre');
  await captureState('accepted', t('matches:preparation.calendar'));
  await captureScrolledState('accepted-bottom', t('matches:planChanges.report.help'));
  await tapControl(t('matches:planChanges.move.title'));
  await waitForDayPicker();
  await captureState('move-sheet', t('composer:bothFree'));
  await closeDialog();
  await tapControl(t('matches:planChanges.callOff.title'));
  await captureState('call-off-dialog', t('matches:change.callOffTitle'));
  await closeDialog();
  await tapControl(t('matches:planChanges.report.title'));
  await captureState('cancel-and-report-sheet', t('safety:reasonLabel'));
  await closeDialog();
  await openRoute('/chats');
  await captureState('inbox', 'Rematch?');
  await tapControl('Hugo Lefèvre');
  await captureState('chat', 'Happy to play again');
}

export async function visitMatchProblems({ openApp, t, players, matchIds }) {
  const marie = await openApp(players.marie, `/match/${matchIds.changeRequested}`);
  await marie.captureState('change-requested', t('matches:change.keep'));
  await marie.tapControl(new RegExp(`^${t('matches:cancel')}$`));
  await marie.captureState('late-cancel-dialog', t('matches:cancelling.match.title'));
  await marie.closeDialog();
  await marie.openRoute(`/match/${matchIds.disputed}`);
  await marie.captureState('disputed', t('matches:dispute.title'));
  await marie.captureScrolledState('dispute-statement', t('matches:dispute.mine'));
  await marie.tapControl(t('matches:dispute.concede'));
  await marie.captureState('concede-dialog', t('matches:dispute.concedeTitle'));
  await marie.closeDialog();
  await marie.openRoute(`/match/${matchIds.unsettled}`);
  await marie.captureState('unsettled', t('matches:payment.settle'));
  await marie.openRoute('/wallet');
  await marie.captureState('wallet-unsettled', t('wallet:unsettled.title'));
  await marie.tapControl(t('wallet:unsettled.action'));
  await marie.captureState('settle-sheet', t('payment:title.settle'));

  const jean = await openApp(players.jean, `/match/${matchIds.awaitingResult}`);
  await jean.captureState('awaiting-result', t('matches:result.played'));
  await jean.tapControl(t('matches:result.not_played'));
  await jean.captureState('open-dispute-dialog', t('matches:result.contradict.title'));
  await jean.closeDialog();
  await jean.tapControl(t('matches:planChanges.noShow.title'));
  await jean.captureState('no-show-dialog', t('matches:noShow.title'));
}

export async function visitLongNames({ openApp, t, players: { marie, jean }, matchIds }) {
  const { captureState, captureScrolledState, tapControl, openRoute, waitForDayPicker } =
    await openApp(marie);
  await captureState('list', jean.displayName);
  await captureScrolledState('list-bottom', t('discover:more.invite'));
  await tapControl(t('discover:filters.stakes.equal'));
  await captureState('no-filter-results', t('discover:filters.noMatch'));
  await tapControl(t('discover:views.suggestions'));
  await captureState('for-you', t('discover:suggestions.eyebrow'));
  await openRoute(`/challenge/${jean.id}`);
  await waitForDayPicker();
  await captureState('composer', t('composer:bothFree'));
  for (const [name, path, expectedText] of [
    ['incoming', '/matches', t('matches:phase.incoming')],
    ['match', `/match/${matchIds.incoming}`, t('matches:versus')],
    ['inbox', '/chats', /^15:00$/],
    ['chat', `/chat/${matchIds.changeRequested}`, t('common:days.today')],
    ['settings', '/settings', marie.email],
    ['area', '/settings/area', t('profile:area.radius')],
    ['profile', `/player/${jean.id}`, t('players:week.shared')],
    ['blocked', '/settings/blocked', t('safety:list.lead')],
  ]) {
    await openRoute(path);
    await captureState(name, expectedText);
  }
  await tapControl(t('safety:unblock'));
  await captureState('unblock-dialog', t('safety:unblockHelp'));
}
