/** The reasons for a suggestion, and the pushes about a suggested or newly joined player. */
import type { Candidate } from '@tamis/shared/api/search';
import type { Reader } from '@tamis/shared/constants/locales';
import { formatPrice } from '@tamis/shared/utils/money';
import { levelName, sportName, type Level } from '@tamis/shared/utils/sports';
import { formatDayAndTime } from '@tamis/shared/utils/time';
import { DateTime } from 'luxon';

const en = {
  gap: {
    challenger: (steps: number) => `${steps} ${steps > 1 ? 'steps' : 'step'} above you`,
    slicer: (steps: number) => `${steps} ${steps > 1 ? 'steps' : 'step'} below you`,
    equal: () => 'Your level',
  },
  nextDoor: 'Under 1 km',
  morning: (day: string) => `${day} mornings`,
  afternoon: (day: string) => `${day} afternoons`,
  evening: (day: string) => `${day} evenings`,
  pay: (amount: string) => `You pay ${amount}.`,
  earn: (amount: string) => `You earn ${amount}.`,
  free: 'It’s free.',
  proposalTitle: (sport: string) => `${sport}: your match of the week`,
  proposalBody: (player: string, time: string) => `You and ${player} are both free on ${time}.`,
  arrivalTitle: (sport: string) => `${sport}: a new player near you`,
  arrivalBody: (player: string) => `${player} now plays in your area. Say hello!`,
};

const fr: typeof en = {
  gap: {
    challenger: (steps) => `${steps} ${steps > 1 ? 'échelons' : 'échelon'} au-dessus`,
    slicer: (steps) => `${steps} ${steps > 1 ? 'échelons' : 'échelon'} en dessous`,
    equal: () => 'Votre niveau',
  },
  nextDoor: 'Moins de 1 km',
  morning: (day) => `Le ${day} matin`,
  afternoon: (day) => `Le ${day} après-midi`,
  evening: (day) => `Le ${day} soir`,
  pay: (amount) => `Vous payez ${amount}.`,
  earn: (amount) => `Vous recevez ${amount}.`,
  free: 'C’est gratuit.',
  proposalTitle: (sport) => `${sport}\u00a0: votre match de la semaine`,
  proposalBody: (player, time) => `${player} et vous êtes libres le ${time}.`,
  arrivalTitle: (sport) => `${sport}\u00a0: du nouveau près de chez vous`,
  arrivalBody: (player) => `${player} joue désormais dans votre secteur. Dites-lui bonjour\u00a0!`,
};

const WORDS = { en, fr };

interface Proposed {
  player: Candidate;
  startAt: Date;
}

interface Named {
  displayName: string;
  level: Level;
}

interface Push {
  title: string;
  body: string;
}

export function formatSuggestionReasons({ player, startAt }: Proposed, reader: Reader): string[] {
  const words = WORDS[reader.locale];
  const start = DateTime.fromJSDate(startAt, { zone: reader.timeZone }).setLocale(reader.locale);
  const daytime = start.hour < 12 ? words.morning : words.afternoon;
  return [
    words.gap[player.myRole](player.steps),
    player.distanceKm === 0 ? words.nextDoor : `${player.distanceKm} km`,
    (start.hour < 17 ? daytime : words.evening)(start.weekdayLong ?? ''),
  ];
}

function formatNameWithLevel({ displayName, level }: Named, { locale }: Reader): string {
  return `${displayName} (${levelName(level.label, locale)})`;
}

function formatStake(
  { myRole, priceCents, commissionCents }: Candidate,
  { locale }: Reader,
): string {
  if (priceCents === 0) return WORDS[locale].free;
  return myRole === 'slicer'
    ? WORDS[locale].earn(formatPrice(priceCents - commissionCents, locale))
    : WORDS[locale].pay(formatPrice(priceCents, locale));
}

export function formatSuggestionPush({ player, startAt }: Proposed, reader: Reader): Push {
  const words = WORDS[reader.locale];
  const invitation = words.proposalBody(
    formatNameWithLevel(player, reader),
    formatDayAndTime(startAt, reader),
  );
  return {
    title: words.proposalTitle(sportName(player.level.sport, reader.locale)),
    body: `${invitation} ${formatStake(player, reader)}`,
  };
}

export function formatArrivalPush(player: Named, reader: Reader): Push {
  const words = WORDS[reader.locale];
  return {
    title: words.arrivalTitle(sportName(player.level.sport, reader.locale)),
    body: words.arrivalBody(formatNameWithLevel(player, reader)),
  };
}
