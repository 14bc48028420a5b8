/** Lets the tests of one world stay out of each other's reach. */

let founded = 0;

/** Gives `world.player` for a town of its own. `km` puts a player that far north of its centre. */
export function newTown(world) {
  const rank = founded++ % 42;
  const [lat, lng] = [44 + Math.floor(rank / 6) * 0.9, -0.5 + (rank % 6)];
  return ({ km = 0, ...sketch } = {}) =>
    world.player({ home: { lat: lat + km / 111.2, lng, districtLabel: 'Bourg' }, ...sketch });
}
