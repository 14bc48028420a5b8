/** The seeded generator behind every choice of a simulation. */
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export function createRandom(seed) {
  const generator = mersenne(seed);
  /** Both `min` and `max` are inclusive. */
  const drawInteger = (min, max) => uniformInt(generator, min, max);

  /** Returns one of `items`, with a probability proportional to `getWeight(item)`. */
  function pickWeighted(items, getWeight) {
    const weights = items.map(getWeight);
    let remainder = uniformFloat64(generator) * weights.reduce((sum, weight) => sum + weight, 0);
    return items.find((_item, index) => (remainder -= weights[index]) < 0);
  }

  return {
    drawInteger,
    drawBoolean: (probability) => uniformFloat64(generator) < probability,
    pickWeighted,
    pickItem: (items) => items[drawInteger(0, items.length - 1)],
    pickKey: (weights) => pickWeighted(Object.keys(weights), (key) => weights[key]),
    removeItem: (items) => items.splice(drawInteger(0, items.length - 1), 1)[0],
  };
}
