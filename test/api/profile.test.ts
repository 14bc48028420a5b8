import { expect, test } from 'vitest';
import { fileWorld } from '../support/fileWorld';
import { WEEKDAY_EVENINGS } from '../support/world';

const world = fileWorld();

test('a player reads their own profile', async () => {
  const lea = await world.player({ displayName: 'Léa', levels: { padel: '4', tennis: '15/5' } });
  expect(await lea.get('/me')).toMatchObject({
    id: lea.id,
    displayName: 'Léa',
    photoUrl: null,
    home: { lat: 48.84, lng: 2.3, districtLabel: 'Paris 15e' },
    levels: [
      { sport: 'tennis', ladderIndex: 8, label: '15/5' },
      { sport: 'padel', ladderIndex: 3, label: '4' },
    ],
    slots: WEEKDAY_EVENINGS,
    onboarded: true,
    subscriber: false,
  });
});
