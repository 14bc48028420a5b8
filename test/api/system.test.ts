import { contract } from '@tamis/shared/api';
import { LEGAL_PAGES } from '@tamis/shared/constants/legalPages';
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

test('the OpenAPI document describes every route of the contract', async () => {
  const { paths } = await world.nobody.get('/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(described.sort()).toEqual(Object.keys(contract).sort());

  const { requestBody, responses } = paths['/matches'].post;
  for (const { content } of [requestBody, responses[200]]) {
    expect(content['application/json'].schema.properties.startAt).toMatchObject({
      type: 'string',
      format: 'date-time',
    });
  }
});

test.each(LEGAL_PAGES)(
  'the %s page is served in both languages, with the company’s details',
  async (name) => {
    for (const lang of ['en', 'fr']) {
      const page = await world.nobody.get(`/legal/${name}?lang=${lang}`);
      expect(page).toContain(`lang="${lang}"`);
      expect(page).toContain(`href="mailto:${world.ctx.config.company.supportEmail}"`);
      expect(page).not.toMatch(/undefined|\{\w+\}/);
    }
  },
);
