import fc from 'fast-check';
import sql from 'sql-template-tag';
import { beforeAll, describe, expect, test } from 'vitest';
import { fileWorld } from '../support/fileWorld';

const world = fileWorld();
let lea;
beforeAll(async () => void (lea = await world.player()));

const ask = (q) => lea.try.get(`/geo/resolve?${new URLSearchParams({ q })}`);
const resolve = async (q) => (await ask(q)).body;
const reverse = (lat, lng) => lea.get(`/geo/reverse?lat=${lat}&lng=${lng}`);
const offered = (found) => [found, ...found.alternatives];

describe('a typed place', () => {
  test.each([
    ['Orléans', ['orleans', ' ORLÉANS ', 'Orle\u0301ans', '45100']],
    ['Toulouse', ['TOULOUSE', 'Toulouze', 'Toulosue', 'Toulouse 31', '31076 Toulouse Cedex 3']],
    ['Saint-Étienne', ['St Etienne', 'st-étienne', 'St. Etienne (Loire)']],
    ['Sainte-Foy-lès-Lyon', ['ste foy les lyon']],
    ['Aix-en-Provence', ['aix en provence', 'aixenprovence', 'Aix 13']],
    ["Villeneuve-d'Ascq", ['Villeneuve-d’Ascq', 'villeneuve dascq']],
    ['Marcq-en-Barœul', ['Marcq en Baroeul', 'MARCQ-EN-BARŒUL']],
    ['Montpellier', ['Montpelier', 'Montpelier, France', 'Monpellier']],
    ['Lyon', ['Lyon, France', 'lyon france', 'Lyon 69', 'Lyon, Rhône, Auvergne-Rhône-Alpes']],
    ['Paris', ['Paris', 'paris 75', '75000', 'Paris, Île-de-France']],
    ['Paris 15e', ['Paris 15', 'paris 15eme', 'Paris XV', '75015', '75 015', 'Paris15']],
    ['Paris 15e', ['Paris XVe', 'Paris (15ᵉ)', '15ème arrondissement de Paris', 'Paris 15th']],
    ['Paris 15e', ['Paris 75015', '12 rue de Vaugirard, 75015 Paris, France', 'F-75015 Paris']],
    ['Paris 1er', ['Paris 1er', 'Paris Ier', 'paris 01']],
    ['Paris 16e', ['75116']],
    ['Paris 12e', ['3 rue de Lyon 75012']],
    ['Lyon 3e', ['69003 Lyon', 'Lyon III', 'Lyon 3ème, France']],
    ['Marseille 13e', ['Marseille 13', '13013']],
    ['Marseille', ['Marseille (13)', 'Marseilles']],
    ['Évry-Courcouronnes', ['Evry', '91000']],
    ['Annecy-le-Vieux', ['Annecy-le-Vieux', '74940 Annecy le Vieux']],
    ['Boulogne-sur-Mer', ['Boulogne s/ Mer', 'Boulogne 62']],
    ['Le Mans', ['le mans', 'Mans']],
    ["L'Haÿ-les-Roses", ['l hay les roses', 'Lhay les roses']],
    ['Cherbourg-en-Cotentin', ['Cherbourg']],
    ['Saint-Maur-des-Fossés', ['St Maur']],
    ['Ajaccio', ['Ajaccio 2A', '20000 Ajaccio', 'Ajaccio, Corse']],
    ['Nice', ['Nice 06', '06000']],
    ['Fort-de-France', ['Fort de France', 'Martinique']],
    ['Nouméa', ['noumea', '98800']],
    ['Papeete', ['Papeete']],
    ['Bruxelles', ['Bruxelles', '1000 Bruxelles', 'Bruxelles, Belgique']],
    ['Genève', ['Genève', 'geneve suisse', 'CH-1201 Genève']],
    ['Anvers', ['Anvers']],
    ['Bâle', ['bâle']],
    ['Londres', ['Londres']],
    ['London', ['London, UK']],
    ['Köln', ['Koln Deutschland']],
  ])('is %s: %j', async (districtLabel, spellings) => {
    for (const typed of spellings)
      expect.soft(await resolve(typed), typed).toMatchObject({ districtLabel, ambiguous: false });
  });

  test.each([
    ['Seine-Saint-Denis (93)', ['Saint-Denis (93)', '93200 St Denis', 'Montreuil']],
    ['La Réunion (974)', ['saint denis 974', 'Saint-Denis de la Réunion', 'St Denis, Réunion']],
    ['Finistère (29)', ['Brest']],
    ['Spain', ['Valence Espagne']],
  ])('among namesakes is the one in %s: %j', async (region, spellings) => {
    for (const typed of spellings)
      expect.soft(await resolve(typed), typed).toMatchObject({ region, ambiguous: false });
  });

  test.each([
    ['Saint-Denis', ['La Réunion (974)', 'Seine-Saint-Denis (93)']],
    ['Boulogne', ['Hauts-de-Seine (92)', 'Pas-de-Calais (62)']],
    ['Valence', ['Drôme (26)', 'Spain']],
    ['Bruges', ['Belgium', 'Gironde (33)']],
  ])('%s is ambiguous, with both offered first', async (typed, regions) => {
    const found = await resolve(typed);
    expect(found.ambiguous).toBe(true);
    expect([found.region, found.alternatives[0].region].sort()).toEqual(regions);
  });

  test.each([
    ['toulou', 'Toulouse'],
    ['Paris, Texas', 'Paris'],
    ['12 rue Victor Hugo, Nantes', 'Nantes'],
    ['rue oberkampf paris', 'Paris'],
    ['3 bis av jean jaures aix en provence', 'Aix-en-Provence'],
    ['montmartre', 'Montmartin'],
  ])('%s is only a guess at %s', async (typed, districtLabel) => {
    expect(await resolve(typed)).toMatchObject({ districtLabel, ambiguous: true });
  });

  test('a town that one source lacks takes its point from the other', async () => {
    expect(await resolve('L’Arbresle')).toMatchObject({ approximate: false });
  });

  test('a city offers its arrondissements', async () => {
    const labels = offered(await resolve('Paris')).map((place) => place.districtLabel);
    expect(labels.filter((label) => /^Paris \d/.test(label))).toHaveLength(20);
  });

  test.each([
    ['Rochefourchat', 44.6, 5.25],
    ['Y', 49.8, 2.99],
  ])('the village of %s borrows a point nearby', async (districtLabel, lat, lng) => {
    const found = await resolve(districtLabel);
    expect(found).toMatchObject({ districtLabel, approximate: true, ambiguous: false });
    expect(Math.hypot(found.lat - lat, found.lng - lng)).toBeLessThan(0.15);
  });

  test.each(['azertyuiop', '99999', '%', '____', "'; --", '🎾', '7'])(
    '%s is not found',
    async (typed) => {
      expect(await ask(typed)).toMatchObject({ status: 404, body: { code: 'place_not_found' } });
    },
  );

  test('blank, endless and unstorable text is refused', async () => {
    const answers = await Promise.all([' ', 'a'.repeat(201), 'Lyon\0'].map(resolve));
    expect(answers.map(({ code }) => code)).toEqual([
      'text_empty',
      'text_too_long',
      'unstorable_text',
    ]);
  });

  test('a country is named in the reader’s language', async () => {
    const found = await lea.get('/geo/resolve?q=Lausanne', undefined, { 'accept-language': 'fr' });
    expect(found.region).toBe('Suisse');
  });

  test('one French place in 300 is found by its name and department, typed without care', async () => {
    const sample = await world.db.many(sql`
      select label, region from places where region ~ '^[0-9]' and id % 300 = 0`);
    expect(sample.length).toBeGreaterThan(35_000 / 300);
    for (const { label, region } of sample) {
      const careless = label.normalize('NFD').replace(/\p{M}/gu, '').replace(/[-']/g, ' ');
      const found = await resolve(`${careless.toUpperCase().replace(/\bSAINT /, 'ST ')} ${region}`);
      expect(offered(found).map((place) => place.districtLabel)).toContain(label);
    }
  });

  test('no text breaks the search', async () => {
    const piece = fc.oneof(
      fc.constantFrom('Paris', 'st', '15e', '75015', ',', '(', 'cedex', 'France', '\\', '~', '%'),
      fc.string({ unit: 'binary', maxLength: 6 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(piece, { maxLength: 12 }), async (pieces) => {
        expect([200, 400, 404]).toContain((await ask(pieces.join(' '))).status);
      }),
      { seed: 15, numRuns: 60 },
    );
  });
});

describe('a position', () => {
  test.each([
    [48.8412, 2.3003, 'Paris 15e'],
    [43.7205, 7.2787, 'Nice'],
    [46.516, 6.6328, 'Lausanne'],
    [48.8867, 2.3431, 'Paris 18e'],
    [48.8932, 2.2879, 'Levallois-Perret'],
    [48.8474, 2.4392, 'Vincennes'],
    [45.7719, 4.8902, 'Villeurbanne'],
    [45.7606, 4.8593, 'Lyon 3e'],
    [43.57, 1.4, 'Toulouse'],
    [43.6345, 1.3975, 'Blagnac'],
    [44.8086, -0.5891, 'Talence'],
    [-20.89, 55.46, 'Saint-Denis'],
    [14.61, -61.07, 'Fort-de-France'],
  ])('at %f, %f is in %s', async (lat, lng, districtLabel) => {
    expect(await reverse(lat, lng)).toMatchObject({ districtLabel, approximate: false });
  });

  test('comes back on the grid, under each of the nearest names, and saves under any of them', async () => {
    const places = offered(await reverse(48.8412, 2.3003));
    expect(new Set(places.map((place) => place.districtLabel)).size).toBe(5);
    for (const home of places) {
      const expected = { lat: 48.84, lng: 2.3, districtLabel: home.districtLabel };
      expect(home).toMatchObject(expected);
      expect((await lea.patch('/me', { home })).home).toEqual(expected);
    }
  });

  test('in mid-ocean has no name', async () => {
    const answer = await lea.try.get('/geo/reverse?lat=-45&lng=-120');
    expect(answer).toMatchObject({ status: 404, body: { code: 'no_place_nearby' } });
  });

  test.each(['lat=&lng=', 'lat=91&lng=0', 'lat=north&lng=2', 'lat=48'])(
    '%s is refused',
    async (query) => {
      expect((await lea.try.get(`/geo/reverse?${query}`)).status).toBe(400);
    },
  );

  test('has the largest places around it listed first', async () => {
    const { items } = await lea.get('/geo/around?lat=47.22&lng=-1.55&radiusKm=10');
    expect(items.slice(0, 2).map((place) => place.districtLabel)).toEqual([
      'Nantes',
      'Saint-Herblain',
    ]);
  });
});
