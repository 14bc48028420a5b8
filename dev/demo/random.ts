/** Seeded random values, so that the demo data is the same on every run. */
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** `min` and `max` are inclusive. */
  pickInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Returns between 1 and `maxCount` distinct items. */
  pickItems: <Item>(items: readonly Item[], maxCount: number) => Item[];
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const pickInteger = (min: number, max: number): number => uniformInt(generator, min, max);
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[pickInteger(0, items.length - 1)] as Item;
  const pickItems = <Item>(items: readonly Item[], maxCount: number): Item[] => [
    ...new Set(Array.from({ length: maxCount }, () => pickItem(items))),
  ];
  return { pickInteger, pickItem, pickItems };
}
