/** A program that prints the geocoder's tables: on each line a table's name, and rows as JSON. */
import type { GazetteerRows } from '../../../database/queries/gazetteer';
import { countryRegions, foreignEntries } from './abroad';
import { namesOf } from './entry';
import { departmentOf, departmentRegions, frenchEntries } from './france';
import { readTowns } from './sources';

const ROWS_PER_LINE = 500;

function print<Table extends keyof GazetteerRows>(
  table: Table,
  rows: GazetteerRows[Table][],
): void {
  for (let from = 0; from < rows.length; from += ROWS_PER_LINE)
    process.stdout.write(`${table}\t${JSON.stringify(rows.slice(from, from + ROWS_PER_LINE))}\n`);
}

const towns = await readTowns();
const foreign = foreignEntries(towns.filter((town) => departmentOf(town) === undefined));
const entries = [...frenchEntries(towns.filter(departmentOf)), ...foreign];

print('regions', [...departmentRegions(), ...countryRegions(foreign)]);
print(
  'places',
  entries.map(({ relevance, aliases, translations, postcodes, ...place }, id) => ({
    id,
    ...place,
  })),
);
// In the index's order, which keeps the index full and each prefix on few pages.
print(
  'names',
  entries.flatMap(namesOf).sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key)),
);
