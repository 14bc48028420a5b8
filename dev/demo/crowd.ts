/** A few hundred made-up players in and around Paris and Lyon, the same ones every time. */
import { DAY } from '@tamis/shared/constants/durations';
import { LADDERS, type Sport } from '@tamis/shared/constants/sports';
import { later } from '@tamis/shared/utils/time';
import sql from 'sql-template-tag';
import type { Db } from '../../server/database/connection';
import { HABITS } from './habits';
import { insertPlayer, type PlayerSketch } from './insertPlayer';
import type { Gender } from './portraits/draw';
import { insertPortraits, type PlayerPortrait } from './portraits/insert';
import { createRandom } from './random';

const SIZE = 360;
const PORTRAIT_PERCENT = 85;

const FIRST_NAMES: Record<Gender, string[]> = {
  female: `Adèle Anaïs Awa Charlotte Chloé Élise Emma Fatou Jeanne Juliette Laure Maëlle Manon
    Margaux Mathilde Nadia Pauline Sarah Sofia Yasmine Zoé`.split(/\s+/),
  male: `Alexandre Amine Antoine Arthur Baptiste Clément Damien Étienne Gabriel Julien Louis Lucas
    Marc Maxime Mehdi Nicolas Olivier Quentin Raphaël Romain Thomas Valentin Yanis`.split(/\s+/),
};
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

const { pickInteger, pickItem, pickItems } = createRandom(15);

/** Most players stand in the lower middle of a ladder. */
function likelyLevel(sport: Sport): string | undefined {
  const reach = Math.floor(LADDERS[sport].length * 0.4);
  return LADDERS[sport][pickInteger(0, reach) + pickInteger(0, reach)];
}

function pickUniqueName(gender: Gender, usedNames: ReadonlySet<string>): string {
  const name = `${pickItem(FIRST_NAMES[gender])} ${pickItem(LAST_NAMES)}`;
  return usedNames.has(name) ? pickUniqueName(gender, usedNames) : name;
}

/** "Élise Leroy" gives elise.leroy@tamis.test, so that every demo player has a login. */
function formatEmail(displayName: string): string {
  const asciiName = displayName.normalize('NFD').replace(/\p{M}/gu, '');
  return `${asciiName.toLowerCase().replace(' ', '.')}@tamis.test`;
}

function generatePlayer(displayName: string, now: Date): PlayerSketch {
  const [districtLabel, lat, lng] = pickItem(DISTRICTS);
  const sports = pickItems(POPULAR_SPORTS, pickInteger(1, 3));
  return {
    email: formatEmail(displayName),
    displayName,
    locale: 'fr',
    home: {
      districtLabel,
      lat: lat + pickInteger(-6, 6) / 1000,
      lng: lng + pickInteger(-9, 9) / 1000,
    },
    radiusKm: pickItem([5, 10, 10, 15, 20, 30]),
    levels: Object.fromEntries(sports.map((sport) => [sport, likelyLevel(sport)])),
    slots: pickItems(Object.values(HABITS), pickInteger(2, 4)).flat(),
    ...(pickInteger(1, 40) === 1 && {
      subscribedUntil: later(now, 180 * DAY),
      prices: { [pickItem(sports)]: pickInteger(12, 24) * 100 },
    }),
  };
}

export async function insertCrowd(tx: Db, now: Date): Promise<void> {
  const ids: string[] = [];
  const usedNames = new Set<string>();
  const portraits: PlayerPortrait[] = [];
  while (ids.length < SIZE) {
    const gender = pickItem<Gender>(['female', 'male']);
    const player = generatePlayer(pickUniqueName(gender, usedNames), now);
    const id = await insertPlayer(tx, player, later(now, -pickInteger(0, 12) * DAY));
    ids.push(id);
    usedNames.add(player.displayName);
    if (pickInteger(1, 100) <= PORTRAIT_PERCENT)
      portraits.push({ id, portrait: { gender, seed: pickInteger(0, 1e9) } });
  }
  await insertPortraits(tx, portraits);
  await tx.run(sql`
    insert into player_records (user_id, sport, played, late_cancels, level_as_stated, level_stronger)
    select user_id, sport, played, played / 17, played * 2 / 3, played / 9
    from unnest(${ids}::uuid[], ${ids.map(() => pickInteger(0, 24))}::int[]) as record (user_id, played)
    join sport_levels using (user_id)`);
}
