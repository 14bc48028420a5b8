/** Factories of `buildRequest` functions that several groups of rules share. */

export function targetDisputedMatch(body) {
  return (world) => ({ params: { id: world.disputedMatch.id }, body });
}

export function targetNewPlayer(body) {
  return async (world) => ({ params: { id: (await world.player()).id }, body });
}
