/** Five months in the life of the test logins, scene by scene, in the order of time. */
import type { Match } from '@tamis/shared/api/matches';
import type { Sport } from '@tamis/shared/constants/sports';
import type { Actor } from './actor';
import { LOGINS, type Login } from './logins';

export const STORY_DAYS = 150;
/** Matches from this day on leave "level as stated?" unanswered, so that it can be tried. */
const UNRATED_FROM_DAY = -14;

export interface Stage extends Record<Login, Actor> {
  /** A time in Paris, a number of days from today. */
  at: (day: number, hour: number) => Date;
  waitUntil: (day: number, hour: number) => Promise<void>;
}
type Scene = (stage: Stage) => Promise<unknown>;

const venueNote = 'Centre Suzanne-Lenglen, court 4';

async function agree(
  stage: Stage,
  from: Login,
  to: Login,
  day: number,
  sport?: Sport,
): Promise<Match> {
  await stage.waitUntil(day - 2, 12);
  const match = await stage[from].challenge(stage[to], stage.at(day, 19), { sport, venueNote });
  await stage[to].accept(match);
  return match;
}

function play(
  from: Login,
  to: Login,
  day: number,
  { sport, says = ['played', 'played'] }: { sport?: Sport; says?: string[] } = {},
): Scene {
  return async (stage) => {
    const match = await agree(stage, from, to, day, sport);
    await stage.waitUntil(day, 21);
    await stage[from].act(match, 'result', { result: says[0] });
    await stage[to].act(match, 'result', { result: says[1] });
    if (day >= UNRATED_FROM_DAY || says.includes('not_played')) return;
    for (const login of [from, to])
      await stage[login].act(match, 'level-answer', { answer: 'as_stated' });
  };
}

export const STORY: Scene[] = [
  async ({ camille, ines }) => {
    await camille.setUpPayouts(LOGINS.camille.displayName);
    await ines.setUpPayouts(LOGINS.ines.displayName);
  },
  play('theo', 'camille', -140),
  play('karim', 'camille', -112),
  play('camille', 'hugo', -98),
  play('theo', 'camille', -80),
  play('lea', 'camille', -74, { sport: 'badminton' }),
  async ({ ines }) => {
    await ines.call('POST', '/subscription/verify', {
      platform: 'ios',
      receipt: 'test:half:demo-ines',
    });
    await ines.call('PUT', '/me/prices/tennis', { amountCents: 2500 });
  },
  play('camille', 'ines', -60),
  play('lea', 'ines', -55),
  play('karim', 'camille', -48),
  play('theo', 'ines', -44),
  play('camille', 'hugo', -40, { says: ['not_played', 'not_played'] }),
  play('lea', 'ines', -35),
  play('hugo', 'camille', -30, { sport: 'padel' }),
  async ({ camille, ines, at }) => ines.act(await camille.challenge(ines, at(-26, 12)), 'decline'),
  play('karim', 'camille', -22),
  ({ camille, karim, at }) => camille.challenge(karim, at(-17, 19), { sport: 'squash' }),
  async (stage) => {
    const match = await agree(stage, 'theo', 'camille', -14);
    await stage.waitUntil(-14, 15);
    await stage.theo.say(match, 'Stuck at work, I’m really sorry. Next week?');
    await stage.theo.act(match, 'cancel', { expectedFeeCents: match.priceCents });
  },
  play('karim', 'camille', -9, { says: ['not_played', 'played'] }),
  play('theo', 'camille', -5),
  (stage) => agree(stage, 'lea', 'camille', -1, 'badminton'),
  async ({ camille, hugo, at, waitUntil }) => {
    await waitUntil(-1, 12.5);
    const match = await camille.challenge(hugo, at(3, 19), { venueNote });
    await hugo.accept(match);
    await hugo.say(match, 'Hi Camille! Happy to play again.');
    await waitUntil(-1, 12.7);
    await camille.say(match, 'Great, I’ve booked court 4. It’s covered, in case of rain.');
    await waitUntil(-1, 13);
    await hugo.say(match, 'Perfect. I’ll bring new balls.');
  },
  async ({ camille, hugo, ines, theo, lea, karim, at, waitUntil }) => {
    await waitUntil(-1, 22);
    await camille.challenge(ines, at(9, 10));
    await lea.challenge(camille, at(6, 10), { venueNote: 'Jardin du Luxembourg' });
    await karim.challenge(camille, at(7, 19), { sport: 'squash' });
    await theo.say(
      await theo.challenge(camille, at(5, 18.5), { venueNote }),
      'Rematch? I’ve been working on my backhand.',
    );
    const { matchId } = await theo.call<{ matchId: string }>('POST', `/players/${hugo.id}/chat`);
    await theo.say({ id: matchId }, 'Hello! Camille says you play on Thursdays?');
  },
];
