/** A server with the demo data on a fixed date, plus edge cases: long names and rare match states. */
import { DAY } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import { actAs } from '../../dev/demo/actor';
import { insertCrowd } from '../../dev/demo/crowd';
import { HABITS } from '../../dev/demo/habits';
import { LOGINS } from '../../dev/demo/logins';
import { insertPortraits } from '../../dev/demo/portraits/insert';
import { setStage } from '../../dev/demo/seed';
import { STORY, STORY_DAYS } from '../../dev/demo/story';
import { challenge } from '../support/matches';
import { CARDS, pay } from '../support/money';
import { startWorld } from '../support/world';

const TODAY = new Date('2027-06-07T12:00:00Z');

/** Outside the radius of every demo player, so these players stay out of the demo's lists. */
const LONG_NAME_HOME = {
  lat: 48.63,
  lng: 4.65,
  districtLabel: 'Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson',
};
const LONG_VENUE_NOTE =
  'Complexe sportif intercommunal du lac du Der-Chantecoq, terrain couvert nº 12';

async function createLongNamePlayers(world) {
  const createPlayer = (displayName, tennisLevel, overrides) =>
    world.player({
      displayName,
      home: LONG_NAME_HOME,
      slots: Object.values(HABITS).flat(),
      levels: { tennis: tennisLevel, table_tennis: '9' },
      ...overrides,
    });
  const marie = await createPlayer('Marie-Charlotte de Villeneuve', '30/2', {
    email: 'marie-charlotte.de-villeneuve@tamis.test',
  });
  const jean = await createPlayer('Jean-Baptiste Andrianampoinime', '15/1');
  await createPlayer('Anne-Sophie Beaumont-Delacroix', '-15', {
    subscribedUntil: later(TODAY, 90 * DAY),
    prices: { tennis: 5000 },
  });
  const blockedPlayer = await createPlayer('Maximilien Wolfeschlegelstein', '30');
  await marie.put(`/players/${blockedPlayer.id}/block`);
  return { marie, jean };
}

/** Returns the match ids, by state. */
async function createEdgeCaseMatches(world, { at, waitUntil }, { marie, jean }) {
  async function createAcceptedMatch(startAt, card = CARDS.holds) {
    const { id } = await challenge(world, marie, jean, { startAt, venueNote: LONG_VENUE_NOTE });
    await pay(marie, id, card);
    await jean.post(`/matches/${id}/accept`);
    return id;
  }
  const awaitingResult = await createAcceptedMatch(at(0, 8));
  const disputed = await createAcceptedMatch(at(0, 10));
  const unsettled = await createAcceptedMatch(at(0, 12), CARDS.refusedCapture);
  const changeRequested = await createAcceptedMatch(at(1, 12));

  await waitUntil(0, 15);
  const { id: incoming } = await challenge(world, jean, marie, {
    startAt: at(9, 18),
    venueNote: LONG_VENUE_NOTE,
  });
  await marie.post(`/matches/${awaitingResult}/result`, { result: 'played' });
  await jean.post(`/matches/${disputed}/no-show`);
  await jean.post(`/matches/${disputed}/statement`, {
    statement: 'J’ai attendu 40 minutes au club.',
  });
  await marie.post(`/matches/${unsettled}/result`, { result: 'played' });
  await jean.post(`/matches/${unsettled}/result`, { result: 'played' });
  await jean.post(`/matches/${changeRequested}/change`, { kind: 'reschedule', startAt: at(2, 18) });
  await (await actAs(world.ctx, jean.id)).say({ id: changeRequested }, LONG_VENUE_NOTE);
  await marie.post(`/matches/${changeRequested}/remind`);
  await world.advance();
  return { awaitingResult, disputed, unsettled, changeRequested, incoming };
}

export async function startDemoServer() {
  const world = await startWorld({ frozenAt: later(TODAY, -STORY_DAYS * DAY) });
  const players = {};
  for (const [name, login] of Object.entries(LOGINS)) players[name] = await world.player(login);
  await insertPortraits(world.db, Object.values(players));
  const seedContext = await setStage(world, TODAY);
  for (const runSeedStep of STORY) await runSeedStep(seedContext);

  Object.assign(players, await createLongNamePlayers(world));
  const matchIds = await createEdgeCaseMatches(world, seedContext, players);
  await world.db.transaction((tx) => insertCrowd(tx, world.clock.now()));
  return { world, players, matchIds };
}
