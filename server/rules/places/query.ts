/** The ways to understand a typed place, likeliest first. */
import { placeKey } from './keys';

export interface Reading {
  /** A name, or a French postcode. */
  key: string;
  /** Words that must all describe the place's department or country. */
  within: string[];
  /** A postcode that the place must have. */
  postcode?: string;
  /** It leaves out words that could have named somewhere else. */
  doubtful?: boolean;
}

const POSTCODE = /\b(\d{2}) ?(\d{3})\b/;
const NO_PART_OF_A_NAME = /\bcedex\b(?: *\d{1,2}\b)?|\b(?:[a-z]{1,2}-)?\d{4}\b|\bf-(?=\d)/gi;
const LINKING_WORDS = new Set('a au d dans de des du en et in l la le les the'.split(' '));
const MAX_REGION_WORDS = 8;
const MAX_PARTS = 4;
const STREET_TYPE =
  /^(\d+ (bis |ter )?)?(rue|av|avenue|bd|boulevard|place|quai|allee|impasse|chemin|route|cours) /;
const MAX_TOWN_WORDS = 4;

function keysOfParts(text: string): string[] {
  return text
    .split(/[,;()\n]/)
    .map(placeKey)
    .filter(Boolean)
    .slice(-MAX_PARTS);
}

function reading(name: string[], region: string[]): Reading {
  const words = region.flatMap((part) => part.split(' '));
  return { key: name.join(' '), within: words.filter((word) => !LINKING_WORDS.has(word)) };
}

/** "Valence Espagne" is one name, or a name and its region: every cut is tried. */
function readName(parts: string[]): Reading[] {
  const words = placeKey(parts.join(' ')).split(' ');
  const cuts = words.map((_, dropped) => words.length - dropped).slice(0, MAX_REGION_WORDS + 1);
  return [
    ...(parts.length > 1 ? [reading(parts.slice(0, 1), parts.slice(1))] : []),
    ...cuts.map((cut) => reading(words.slice(0, cut), words.slice(cut))),
  ].filter(({ key }) => key !== '');
}

/** Returns the keys that may be the town of an address. The town follows the street. */
function listTownKeys(parts: string[]): string[] {
  if (parts.length > 1) return parts.toReversed();
  const [address = ''] = parts;
  if (!STREET_TYPE.test(address)) return [];
  const lastWords = address.replace(STREET_TYPE, '').split(' ').slice(1).slice(-MAX_TOWN_WORDS);
  return lastWords.map((_, index) => lastWords.slice(index).join(' '));
}

function departmentOf(postcode: string): string {
  return placeKey(postcode.slice(0, postcode >= '97' ? 3 : 2));
}

export function readPlaceQuery(typed: string): Reading[] {
  const text = typed.normalize('NFKC').replace(NO_PART_OF_A_NAME, ' ');
  const found = POSTCODE.exec(text);
  if (!found) {
    const parts = keysOfParts(text);
    const towns = listTownKeys(parts).map((key) => ({ key, within: [], doubtful: true }));
    return [...readName(parts), ...towns];
  }

  const postcode = found.slice(1).join('');
  const names = [text.slice(found.index + found[0].length), text.slice(0, found.index)].flatMap(
    (side) => readName(keysOfParts(side)),
  );
  return [
    ...names.map((name) => ({ ...name, postcode })),
    // A business's postcode belongs to no commune, but still tells the department.
    ...names.map(({ key, within }) => ({ key, within: [...within, departmentOf(postcode)] })),
    ...names.map((name) => ({ ...name, doubtful: true })),
    { key: postcode, within: [] },
  ];
}
