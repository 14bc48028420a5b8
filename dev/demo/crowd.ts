/** A few hundred made-up players in and around Paris and Lyon, the same ones every time. */
import { DAY } from '@tamis/shared/constants/durations';
import { LADDERS, type Sport } from '@tamis/shared/constants/sports';
import { later } from '@tamis/shared/utils/time';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import sql from 'sql-template-tag';
import type { Db } from '../../server/database/connection';
import { HABITS } from './habits';
import { insertPlayer, type PlayerSketch } from './insertPlayer';

const SIZE = 360;

const FIRST_NAMES =
  `Adèle Alexandre Amine Anaïs Antoine Arthur Awa Baptiste Charlotte Chloé Clément Damien Élise
  Emma Étienne Fatou Gabriel Jeanne Julien Juliette Laure Louis Lucas Maëlle Manon Marc Margaux Mathilde Maxime
  Mehdi Nadia Nicolas Olivier Pauline Quentin Raphaël Romain Sarah Sofia Thomas Valentin Yanis Yasmine Zoé`.split(
    /\s+/,
  );
const LAST_NAMES =
  `Bernard Blanc Bonnet Chevalier Cohen Dubois Dumont Durand Faure Ferreira Fontaine Garnier
  Gauthier Girard Guérin Haddad Lambert Laurent Leroy Marchand Mercier Morel Perrin Petit Renard Robin Rossi
  Rousseau Roux Saïdi Simon Tran Traoré Vidal`.split(/\s+/);

const DISTRICTS: [string, number, number][] = [
  ['Paris 5e', 48.8448, 2.3471],
  ['Paris 7e', 48.8565, 2.312],
  ['Paris 9e', 48.8768, 2.3375],
  ['Paris 11e', 48.859, 2.379],
  ['Paris 12e', 48.8412, 2.3876],
  ['Paris 13e', 48.829, 2.3561],
  ['Paris 14e', 48.83, 2.3264],
  ['Paris 15e', 48.8412, 2.295],
  ['Paris 16e', 48.86, 2.272],
  ['Paris 17e', 48.887, 2.307],
  ['Paris 18e', 48.8925, 2.3444],
  ['Paris 20e', 48.8646, 2.3984],
  ['Boulogne-Billancourt', 48.8352, 2.2409],
  ['Issy-les-Moulineaux', 48.8225, 2.268],
  ['Levallois-Perret', 48.8939, 2.2886],
  ['Montreuil', 48.8638, 2.4485],
  ['Vincennes', 48.8486, 2.4377],
  ['Versailles', 48.8036, 2.1342],
  ['Sceaux', 48.7764, 2.2903],
  ['Lyon 2e', 45.7485, 4.8266],
  ['Lyon 3e', 45.756, 4.863],
  ['Lyon 6e', 45.7706, 4.852],
  ['Lyon 7e', 45.738, 4.839],
  ['Villeurbanne', 45.7667, 4.8803],
  ['Écully', 45.7744, 4.7775],
  ['Bron', 45.7333, 4.9167],
];

/** Repeats weigh the draw. */
const POPULAR_SPORTS: Sport[] = [
  'tennis',
  'tennis',
  'tennis',
  'padel',
  'padel',
  'badminton',
  'squash',
  'table_tennis',
];

const random = mersenne(15);
const between = (min: number, max: number): number => uniformInt(random, min, max);
const oneOf = <Item>(items: readonly Item[]): Item => items[between(0, items.length - 1)] as Item;
const someOf = <Item>(items: readonly Item[], draws: number): Item[] => [
  ...new Set(Array.from({ length: draws }, () => oneOf(items))),
];

/** Most players stand in the lower middle of a ladder. */
function likelyLevel(sport: Sport): string | undefined {
  const reach = Math.floor(LADDERS[sport].length * 0.4);
  return LADDERS[sport][between(0, reach) + between(0, reach)];
}

function inventPlayer(number: number, now: Date): PlayerSketch {
  const [districtLabel, lat, lng] = oneOf(DISTRICTS);
  const sports = someOf(POPULAR_SPORTS, between(1, 3));
  return {
    email: `player${number}@tamis.test`,
    displayName: `${oneOf(FIRST_NAMES)} ${oneOf(LAST_NAMES)}`,
    locale: 'fr',
    home: { districtLabel, lat: lat + between(-6, 6) / 1000, lng: lng + between(-9, 9) / 1000 },
    radiusKm: oneOf([5, 10, 10, 15, 20, 30]),
    levels: Object.fromEntries(sports.map((sport) => [sport, likelyLevel(sport)])),
    slots: someOf(Object.values(HABITS), between(2, 4)).flat(),
    ...(between(1, 40) === 1 && {
      subscribedUntil: later(now, 180 * DAY),
      prices: { [oneOf(sports)]: between(12, 24) * 100 },
    }),
  };
}

export async function insertCrowd(tx: Db, now: Date): Promise<void> {
  const ids: string[] = [];
  for (let number = 1; number <= SIZE; number++) {
    ids.push(await insertPlayer(tx, inventPlayer(number, now), later(now, -between(0, 12) * DAY)));
  }
  await tx.run(sql`
    insert into player_records (user_id, sport, played, late_cancels, level_as_stated, level_stronger)
    select user_id, sport, played, played / 17, played * 2 / 3, played / 9
    from unnest(${ids}::uuid[], ${ids.map(() => between(0, 24))}::int[]) as record (user_id, played)
    join sport_levels using (user_id)`);
}
