/** The players, and the commands on their accounts that affect matches and money. */
import { DAY } from '@tamis/shared/constants/durations';
import { LADDERS } from '@tamis/shared/constants/sports';
import { later } from '@tamis/shared/utils/time';
import sql from 'sql-template-tag';
import { issueLastingToken } from '../../../dev/demo/actor';
import { insertPlayer } from '../../../dev/demo/insertPlayer';
import { PARIS_15, WEEKDAY_EVENINGS } from '../../support/players';
import { pickIban, setUpPayouts } from './payments';
import { sendOperatorRequest, sendRequest } from './requests';

/** Gaps of 0 to 7 steps. The repeated level makes free matches common. */
export const LEVELS = ['15/5', '15/5', '15/5', '15/4', '15/4', '15/3', '15/1', '4/6'];

export async function addPlayer({ clock, db, players }, level) {
  const profile = {
    email: `player${players.size}@tamis.test`,
    displayName: `Player ${players.size}`,
    home: PARIS_15,
    radiusKm: 10,
    levels: { tennis: level },
    slots: WEEKDAY_EVENINGS,
  };
  const id = await db.transaction((tx) => insertPlayer(tx, profile, clock.now()));
  players.set(id, { id, level, token: await issueLastingToken({ db, clock }, id) });
}

export function listActivePlayers({ deletedPlayerIds, players }) {
  return [...players.values()].filter(({ id }) => !deletedPlayerIds.has(id));
}

export function pickTwoPlayers(simulation) {
  const players = listActivePlayers(simulation);
  return [simulation.random.removeItem(players), simulation.random.removeItem(players)];
}

export const ACCOUNT_COMMANDS = {
  setUpPayouts: (simulation, player) =>
    setUpPayouts(simulation, player, pickIban(simulation.random)),

  removeCard: (simulation, player) => sendRequest(simulation, player, 'DELETE /me/card'),

  /** The stores are not simulated: this writes the column that a verified receipt sets. */
  async startSubscription(simulation, player) {
    const { clock, db, random } = simulation;
    const until = later(clock.now(), random.drawInteger(DAY, 10 * DAY));
    await db.run(sql`update users set subscribed_until = ${until} where id = ${player.id}`);
    await sendRequest(simulation, player, 'PUT /me/prices/:sport', {
      params: { sport: 'tennis' },
      body: { amountCents: random.pickItem([0, 100, 700, 2500, 5000]) },
    });
  },

  changeLevel(simulation, player) {
    const ladderIndex = LADDERS.tennis.indexOf(simulation.random.pickItem(LEVELS));
    const body = { levels: [{ sport: 'tennis', ladderIndex }] };
    return sendRequest(simulation, player, 'PUT /me/levels', { body });
  },

  blockPlayer(simulation, player, other) {
    const params = { id: other.id };
    const unblock = () => sendRequest(simulation, player, 'DELETE /players/:id/block', { params });
    const onSuccess = () => simulation.followUps.push(unblock);
    return sendRequest(simulation, player, 'PUT /players/:id/block', { params, onSuccess });
  },

  suspendPlayer(simulation, player) {
    const onSuccess = () => simulation.followUps.push(() => reinstatePlayer(simulation, player));
    const route = 'POST /admin/players/:id/suspend';
    return sendOperatorRequest(simulation, route, player.id, {}, onSuccess);
  },

  reinstatePlayer,

  deleteAccount: (simulation, player) => sendRequest(simulation, player, 'DELETE /me'),
};

const COMMAND_WEIGHTS = {
  setUpPayouts: 6,
  removeCard: 2,
  startSubscription: 2,
  changeLevel: 1,
  blockPlayer: 0.5,
  suspendPlayer: 0.2,
  reinstatePlayer: 3,
  deleteAccount: 2,
};

export function reinstatePlayer(simulation, player) {
  return sendOperatorRequest(simulation, 'POST /admin/players/:id/reinstate', player.id);
}

export function sendAccountCommand(simulation) {
  const name = simulation.random.pickKey(COMMAND_WEIGHTS);
  return ACCOUNT_COMMANDS[name](simulation, ...pickTwoPlayers(simulation));
}

/** Keeps the number of active players constant. */
export async function replaceDeletedPlayers(simulation, deletedIds) {
  for (const id of deletedIds.filter((each) => !simulation.deletedPlayerIds.has(each))) {
    simulation.deletedPlayerIds.add(id);
    await addPlayer(simulation, simulation.players.get(id).level);
  }
}
