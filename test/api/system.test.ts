import { expect, test } from 'vitest';
import { fileWorld } from '../support/fileWorld';

const world = fileWorld();

test('health answers with the server’s clock', async () => {
  const { now } = await world.nobody.post('/dev/clock', { advanceMinutes: 90 });
  const { status, headers } = await world.nobody.try.get('/health');
  expect(status).toBe(200);
  expect(now).toBe('2027-03-01T09:30:00.000Z');
  expect(new Date(headers.get('date'))).toEqual(new Date(now));
});

test('an unknown route is refused in the caller’s language', async () => {
  const answer = await world.nobody.try.get('/nowhere', undefined, { 'accept-language': 'fr-FR' });
  expect(answer).toMatchObject({
    status: 404,
    body: { code: 'not_found', message: 'Il n’y a rien ici.' },
  });
});
