/** One world for all the tests of a file. */
import { afterAll, beforeAll } from 'vitest';
import { startWorld } from './world';

export function fileWorld(options) {
  const world = {};
  beforeAll(async () => void Object.assign(world, await startWorld(options)));
  afterAll(() => world.stop?.());
  return world;
}
