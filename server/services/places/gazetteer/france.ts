/** Every French commune, overseas included: official names and postcodes, on GeoNames' points. */
import type { Point } from '@tamis/shared/api/fields';
import type { NewRegion } from '../../../database/queries/gazetteer';
import { placeKey, withoutArticle } from '../../../rules/places/keys';
import { entryAt, otherNamesOf, type Entry } from './entry';
import { groupBy } from './groupBy';
import { spotLender } from './neighbours';
import {
  readLaterPoints,
  readCommunes,
  readDepartments,
  readRegions,
  type Commune,
  type Town,
} from './sources';

/** GeoNames lists these departments and territories as countries. */
const OVERSEAS: Record<string, string> = {
  GP: '971',
  MQ: '972',
  GF: '973',
  RE: '974',
  PM: '975',
  YT: '976',
  BL: '977',
  MF: '978',
  WF: '986',
  PF: '987',
  NC: '988',
};
const KNOWN_ABROAD_FROM = 50_000;
/** GeoNames has the places of 500 people and more, so a former commune that it lacks has fewer. */
const HAMLET_POPULATION = 200;

const bareKey = (name: string): string => withoutArticle(placeKey(name));

export function departmentOf({ country, divisions }: Town): string | undefined {
  return country === 'FR' ? divisions[1] : OVERSEAS[country];
}

/** Finds each commune's centre: the town of its name in its department, or its largest town. */
function findCentres(communes: readonly Commune[], towns: readonly Town[]): Map<Commune, Town> {
  const byCode = groupBy(towns, ({ divisions }) => divisions);
  const byName = groupBy(towns, (town) => [`${departmentOf(town)} ${bareKey(town.name)}`]);
  const centres = new Map<Commune, Town>();
  for (const commune of communes) {
    const { code, anciensCodes = [], departement, nom } = commune;
    const inside = [code, ...anciensCodes].flatMap((each) => byCode.get(each) ?? []);
    const named = byName.get(`${departement} ${bareKey(nom)}`) ?? [];
    const centre = named.find((town) => inside.includes(town)) ?? inside[0] ?? named[0];
    if (centre) centres.set(commune, centre);
  }
  return centres;
}

function factsOf(commune: Commune): Pick<Entry, 'label' | 'region' | 'population' | 'postcodes'> {
  return {
    label: commune.nom.replace(/ Arrondissement$/, ''),
    region: commune.departement,
    population: commune.population ?? HAMLET_POPULATION,
    postcodes: commune.codesPostaux ?? [],
  };
}

/** They take over their city's postcodes, and name the positions within it. */
function arrondissements(
  all: readonly Commune[],
  cities: Map<string, Entry>,
  pointOf: (commune: Commune) => Point | undefined,
): Entry[] {
  return all.flatMap((arrondissement) => {
    const city = cities.get(arrondissement.commune ?? '');
    const point = city && pointOf(arrondissement);
    if (!point) return [];
    Object.assign(city, { landmark: false, postcodes: [`${city.region}000`] });
    return entryAt({ ...city, ...point }, factsOf(arrondissement));
  });
}

export function frenchEntries(largestFirst: readonly Town[]): Entry[] {
  const all = readCommunes();
  const current = all.filter(({ type }) => type === 'commune-actuelle');
  const centres = findCentres(current, largestFirst);
  const borrowSpot = spotLender(centres);
  const laterPoints = readLaterPoints();
  const laterPoint = ({ departement, nom }: Commune): Point | undefined =>
    laterPoints.get(`${departement} ${placeKey(nom)}`);

  const communes = new Map<string, Entry>();
  for (const commune of current) {
    const centre = centres.get(commune);
    const spot =
      centre ??
      borrowSpot(commune) ??
      largestFirst.find((town) => departmentOf(town) === commune.departement);
    const known = centre && centre.population >= KNOWN_ABROAD_FROM;
    const aliases = centre ? [centre.name, ...(known ? otherNamesOf(centre) : [])] : [];
    const point = centre ?? laterPoint(commune);
    const facts = { ...factsOf(commune), aliases, approximate: !point };
    if (spot) communes.set(commune.code, entryAt({ ...spot, ...point }, facts));
  }
  for (const { zone, chefLieu, nom } of readDepartments())
    if (zone !== 'metro') communes.get(chefLieu)?.aliases.push(nom);

  const localities = largestFirst.map((town) =>
    entryAt(town, {
      label: town.name,
      region: departmentOf(town) ?? '',
      population: town.population,
      landmark: !town.section,
    }),
  );
  const formerCommunes = all.flatMap((former) => {
    const joined = communes.get(former.chefLieu ?? '');
    return joined ? entryAt(joined, { ...factsOf(former), postcodes: [], approximate: true }) : [];
  });

  const official = [...communes.values(), ...arrondissements(all, communes, laterPoint)];
  return [...official, ...notAmong(official, [...localities, ...formerCommunes])];
}

/** Those of `others` whose name is new to their department. */
function notAmong(official: readonly Entry[], others: readonly Entry[]): Entry[] {
  const taken = new Set(
    official.flatMap(({ region, label, aliases }) =>
      [label, ...aliases].map((name) => `${region} ${bareKey(name)}`),
    ),
  );
  return others.filter(({ region, label }) => {
    const name = `${region} ${bareKey(label)}`;
    return !taken.has(name) && taken.add(name);
  });
}

export function departmentRegions(): NewRegion[] {
  const regions = new Map(readRegions().map(({ code, nom }) => [code, nom]));
  return readDepartments().map(({ code, nom, region }) => {
    const postcodeStart = code.replace(/2[AB]/, '20');
    const described = [code, postcodeStart, nom, regions.get(region), 'France FR'].join(' ');
    return { code, departmentName: nom, words: [...new Set(placeKey(described).split(' '))] };
  });
}
